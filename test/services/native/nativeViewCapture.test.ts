import { captureRef } from 'react-native-view-shot';

import { nativeViewCapture } from '../../../src/services/native/nativeViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const view = {};
const options = { format: 'jpg', widthPx: 800, heightPx: 400 } as const;

it('requests the size in pixels, whatever the screen density', async () => {
  await nativeViewCapture.captureView(view, options);

  expect(captureRef).toHaveBeenLastCalledWith(
    view,
    expect.objectContaining({ width: 800, height: 400, sizeUnit: 'px' }),
  );
});

it('resolves to base64 content in the requested format', async () => {
  jest.mocked(captureRef).mockResolvedValueOnce('/9j/4AAQ');

  expect(await nativeViewCapture.captureView(view, options)).toBe('/9j/4AAQ');
  expect(captureRef).toHaveBeenLastCalledWith(
    view,
    expect.objectContaining({ format: 'jpg', result: 'base64' }),
  );
});

it('requests the highest JPEG quality', async () => {
  await nativeViewCapture.captureView(view, options);

  expect(captureRef).toHaveBeenLastCalledWith(view, expect.objectContaining({ quality: 1 }));
});

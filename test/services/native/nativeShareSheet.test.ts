import Share from 'react-native-share';

import { nativeShareSheet } from '../../../src/services/native/nativeShareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it.each([
  ['/cache/IT-00042.png', 'file:///cache/IT-00042.png'],
  ['/cache/50% #1?.png', 'file:///cache/50%25%20%231%3F.png'],
  ['/cache/BÜRO-01.png', 'file:///cache/B%C3%9CRO-01.png'],
])('shares %s as a file URL', async (filePath, expectedUrl) => {
  await nativeShareSheet.shareFile({ filePath, mimeType: 'image/png' });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: expectedUrl, type: 'image/png' }),
  );
});

it('disables the rejection on cancel', async () => {
  await nativeShareSheet.shareFile({ filePath: '/cache/labels.pdf', mimeType: 'application/pdf' });

  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ failOnCancel: false }));
});

it('rejects when the share sheet cannot open', async () => {
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('not_available'));

  const result = nativeShareSheet.shareFile({ filePath: '/cache/A-1.png', mimeType: 'image/png' });

  await expect(result).rejects.toThrow('not_available');
});

import { Camera as VisionCamera } from 'react-native-vision-camera';

import { nativeCamera } from '../../../src/services/native/nativeCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: { getCameraPermissionStatus: jest.fn(), requestCameraPermission: jest.fn() },
}));

it.each([
  ['granted', true],
  ['not-determined', false],
  ['denied', false],
  ['restricted', false],
] as const)('reads the status %s as hasPermission = %s', (status, expected) => {
  jest.mocked(VisionCamera.getCameraPermissionStatus).mockReturnValue(status);

  expect(nativeCamera.hasPermission()).toBe(expected);
});

it.each([
  ['granted', true],
  ['denied', false],
] as const)('prompts despite a denied status and resolves %s to %s', async (result, expected) => {
  jest.mocked(VisionCamera.getCameraPermissionStatus).mockReturnValue('denied');
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(result);

  expect(await nativeCamera.requestPermission()).toBe(expected);
});

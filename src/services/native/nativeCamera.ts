import { Camera as VisionCamera } from 'react-native-vision-camera';

import type { Camera } from '../device/Camera';
import { NativeCameraView } from './NativeCameraView';

export const nativeCamera: Camera = {
  hasPermission: () => VisionCamera.getCameraPermissionStatus() === 'granted',

  // Android reports "denied" before the first prompt, so the status cannot rule a request out.
  requestPermission: async () => (await VisionCamera.requestCameraPermission()) === 'granted',

  View: NativeCameraView,
};

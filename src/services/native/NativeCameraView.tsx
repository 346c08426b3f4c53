import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera as VisionCamera,
  type CameraRuntimeError,
  type CodeType,
  type DeviceFilter,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../device/Camera';
import { selectCentralValue } from './selectCentralValue';

const CODE_TYPES: CodeType[] = [
  'qr',
  'code-128',
  'code-39',
  'ean-13',
  'ean-8',
  'upc-a',
  'data-matrix',
];

/**
 * The main lens of an iPhone Pro cannot focus on a label held close. Given both lenses, iOS
 * switches to the ultra-wide one at that distance.
 */
const IOS_DEVICE_FILTER: DeviceFilter = {
  physicalDevices: ['ultra-wide-angle-camera', 'wide-angle-camera'],
};

/** Android lists no cameras until CameraX has initialised. */
const DEVICE_DISCOVERY_TIMEOUT_MS = 2000;

export function NativeCameraView({
  isActive,
  isTorchOn,
  onDecode,
  onReady,
  onFailure,
}: CameraViewProps): ReactElement | null {
  const device = useCameraDevice('back', Platform.OS === 'ios' ? IOS_DEVICE_FILTER : undefined);
  const [isRunning, setIsRunning] = useState(false);

  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    onCodeScanned(codes, imageSize) {
      const value = selectCentralValue(codes, imageSize);
      if (value !== null) {
        onDecode(value);
      }
    },
  });

  const reportMissingDevice = useEffectEvent(() => onFailure('missing'));

  useEffect(() => {
    if (device) {
      return;
    }
    const timer = setTimeout(() => reportMissingDevice(), DEVICE_DISCOVERY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device]);

  function handleError(error: CameraRuntimeError): void {
    console.warn(`Camera session failed with code "${error.code}"`, error);
    onFailure('failed');
  }

  if (!device) {
    return null;
  }

  // Android drops a torch request that it receives before the session is running.
  const canUseTorch = device.hasTorch && isActive && isRunning;

  return (
    <VisionCamera
      style={StyleSheet.absoluteFill}
      device={device}
      zoom={device.neutralZoom}
      isActive={isActive}
      torch={isTorchOn && canUseTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      // The default SurfaceView ignores the opacity and clipping of screen transitions.
      androidPreviewViewType="texture-view"
      onInitialized={() => onReady({ hasTorch: device.hasTorch })}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
}

import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { createDecodeFilter } from '../../domain/scanning';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import type { CameraViewProps } from '../../services/device/Camera';
import { FRAME_CENTRE_RATIO } from './Viewfinder';

interface Props extends Pick<CameraViewProps, 'isTorchOn' | 'onReady' | 'onFailure'> {
  /** Ignores decodes but keeps the picture, which would flicker if the camera stopped. */
  isPaused: boolean;
  onScan: (value: string) => void;
}

/** Runs the camera while the screen is visible, and reports each symbol once. */
export function CameraFeed({ isPaused, isTorchOn, onScan, ...viewProps }: Props): ReactElement {
  const { camera } = useDependencies();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [acceptDecode] = useState(createDecodeFilter);
  const isActive = isFocused && isInForeground;

  function handleDecode(value: string): void {
    if (acceptDecode({ value, timeMs: Date.now(), isPaused: isPaused || !isActive })) {
      onScan(value);
    }
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.picture]}>
      <camera.View
        isActive={isActive}
        isTorchOn={isTorchOn && isActive}
        onDecode={handleDecode}
        {...viewProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Centres the picture on the frame, because the camera reports the most central symbol.
  picture: { top: `${100 * (2 * FRAME_CENTRE_RATIO - 1)}%` },
});

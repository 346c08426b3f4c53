import type { ReactElement } from 'react';
import { ActivityIndicator, Animated, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ThemedText } from '../../components/ui/ThemedText';
import { useOscillation } from '../../hooks/useOscillation';
import { radii, spacing } from '../../theme/metrics';
import { accentColors, fixedColors } from '../../theme/palette';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { type Frame, FrameMask } from './FrameMask';

const MAX_FRAME_WIDTH = 300;
const MAX_FRAME_HEIGHT = 240;
/** The height that the controls above and below the frame need. */
const CONTROLS_HEIGHT = 430;
export const FRAME_CENTRE_RATIO = 0.43;
const SWEEP_PERIOD_MS = 3200;

const HINTS = {
  scanning: 'Point at a barcode or QR code',
  lookingUp: 'Looking it up…',
  paused: 'Scanning is paused',
  offline: 'Reconnect to carry on scanning',
  awaitingPermission: 'Allow camera access to scan',
};

export type ViewfinderStatus = keyof typeof HINTS;

interface Props {
  status: ViewfinderStatus;
}

export function Viewfinder({ status }: Props): ReactElement {
  const frame = useFrame();

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <FrameMask frame={frame} />
      <View style={[styles.frame, frame]}>
        {status === 'scanning' && <SweepLine frameHeight={frame.height} />}
        {status === 'lookingUp' && (
          <View style={styles.spinner}>
            <ActivityIndicator aria-hidden size="large" color={fixedColors.onDark} />
          </View>
        )}
      </View>
      <ThemedText
        variant="bodyStrong"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.hint, { marginTop: frame.top + frame.height + spacing.lg }]}
      >
        {HINTS[status]}
      </ThemedText>
    </View>
  );
}

function useFrame(): Frame {
  const screen = useWindowDimensions();
  const width = Math.min(MAX_FRAME_WIDTH, screen.width - 2 * spacing.xxl);
  const height = Math.min(MAX_FRAME_HEIGHT, Math.max(screen.height - CONTROLS_HEIGHT, width / 3));

  return {
    left: (screen.width - width) / 2,
    top: screen.height * FRAME_CENTRE_RATIO - height / 2,
    width,
    height,
  };
}

function SweepLine({ frameHeight }: { frameHeight: number }): ReactElement {
  const amplitude = frameHeight / 2 - radii.sheet;
  const translateY = useOscillation({ from: -amplitude, to: amplitude, periodMs: SWEEP_PERIOD_MS });

  return <Animated.View style={[styles.sweepLine, { transform: [{ translateY }] }]} />;
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  frame: { position: 'absolute', justifyContent: 'center' },
  sweepLine: {
    height: 2,
    marginHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: accentColors.red,
    boxShadow: `0 0 10px 1px ${accentColors.red}`,
  },
  spinner: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.backdrop,
  },
  hint: { color: fixedColors.onDark, textAlign: 'center' },
});

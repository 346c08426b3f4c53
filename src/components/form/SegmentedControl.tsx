import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { fixedColors, type Palette } from '../../theme/palette';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { ThemedText } from '../ui/ThemedText';
import { Choice } from './Choice';

const TRACK_PADDING = 3;

interface SegmentColors {
  track: string;
  text: string;
  selectedFill: string;
  selectedText: string;
}

const CAMERA_COLORS: SegmentColors = {
  track: fixedColors.backdrop,
  text: fixedColors.onDark,
  selectedFill: fixedColors.onDark,
  selectedText: fixedColors.headerStart,
};

function getThemeColors(palette: Palette): SegmentColors {
  return {
    track: palette.inset,
    text: palette.textSecondary,
    selectedFill: palette.card,
    selectedText: palette.tones.red.text,
  };
}

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isOverCamera?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isOverCamera = false,
}: Props<Value>): ReactElement {
  const palette = usePalette();
  const colors = isOverCamera ? CAMERA_COLORS : getThemeColors(palette);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Choice
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.selectedFill }]}>
              <ThemedText
                variant="label"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={{ color: isSelected ? colors.selectedText : colors.text }}
              >
                {option.label}
              </ThemedText>
            </View>
          </Choice>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control },
  target: { flex: 1, padding: TRACK_PADDING },
  segment: {
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
});

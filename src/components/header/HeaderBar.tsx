import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palette';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  action?: ReactNode;
}

/** The header's content, without a background. */
export function HeaderBar({ title, subtitle, leading, action }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };

  return (
    <View style={[styles.bar, { marginTop: top }]}>
      <View style={styles.slot}>{leading}</View>
      <View style={styles.titles}>
        <ThemedText role="heading" variant="title" style={styles.title} {...lineProps}>
          {title}
        </ThemedText>
        {subtitle !== undefined && (
          <ThemedText variant="overline" style={styles.subtitle} {...lineProps}>
            {subtitle}
          </ThemedText>
        )}
      </View>
      <View style={styles.slot}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  slot: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  titles: { flex: 1, gap: 1 },
  title: { color: fixedColors.onDark, textAlign: 'center' },
  subtitle: { color: fixedColors.onDarkMuted, textAlign: 'center' },
});

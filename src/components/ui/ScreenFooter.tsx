import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { contentColumn, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';

/** Holds a stacked screen's main action below its scrolling content. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useThemedStyles(createStyles);
  const paddingBottom = Math.max(useBottomInset(), spacing.md);

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    footer: {
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: palette.divider,
      backgroundColor: palette.card,
    },
    content: { ...contentColumn, gap: spacing.md, paddingHorizontal: spacing.lg },
  });

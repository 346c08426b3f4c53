import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { contentColumn, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';

/** Holds the main action, below the scrolling content, of a screen without a tab bar. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible()
    ? spacing.md
    : Math.max(bottom + spacing.xs, spacing.md);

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

import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { contentColumn, spacing } from '../../theme/metrics';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A scrolling column of cards with the page's margins. */
export function ScreenScrollView({ contentContainerStyle, ...scrollProps }: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.md, padding: spacing.lg },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { contentColumn, radii, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { IconButton } from './IconButton';
import { Overlay, type OverlayState } from './Overlay';
import { ThemedText } from './ThemedText';

interface Props extends OverlayState, PropsWithChildren {
  title: string;
}

/** A bottom sheet on the page colour, so that cards and rows look as they do on a screen. */
export function Sheet({ title, children, ...overlayState }: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;

  return (
    <Overlay {...overlayState} label={title} position="bottom" style={styles.sheet}>
      <View style={styles.header}>
        <ThemedText role="heading" variant="title" numberOfLines={3} style={styles.title}>
          {title}
        </ThemedText>
        <IconButton icon="close" label="Close" onPress={overlayState.onRequestClose} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Overlay>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    sheet: {
      ...contentColumn,
      maxHeight: '88%',
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: palette.page,
      boxShadow: `0 -1px 0 ${palette.outline}`,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.sm,
      paddingLeft: spacing.lg,
    },
    title: { flex: 1, paddingVertical: spacing.sm },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  });

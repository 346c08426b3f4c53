import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { shadows, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import type { IconName } from '../../types/icon';
import { BottomSpacer } from '../ui/BottomSpacer';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';

interface Props extends PropsWithChildren, Pick<ScrollViewProps, 'refreshControl'> {
  icon: IconName;
  title: string;
  description: string;
}

/** Fills a screen that has no content to show. `children` are the buttons for the next action. */
export function StateMessage({
  icon,
  title,
  description,
  refreshControl,
  children,
}: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  useAnnouncement(title);

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      <View style={styles.tile}>
        <Icon name={icon} size={36} />
      </View>
      <ThemedText role="heading" variant="title" style={styles.title}>
        {title}
      </ThemedText>
      <ThemedText variant="paragraph" color="textSecondary" style={styles.description}>
        {description}
      </ThemedText>
      {children && <View style={styles.actions}>{children}</View>}
      <BottomSpacer />
    </ScrollView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      width: '100%',
      maxWidth: 420,
      alignSelf: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xxl,
      paddingVertical: spacing.lg,
    },
    tile: {
      width: 76,
      height: 76,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 24,
      backgroundColor: palette.card,
      boxShadow: shadows.card,
    },
    title: { marginTop: spacing.lg, textAlign: 'center' },
    description: { marginTop: spacing.sm, textAlign: 'center' },
    actions: { gap: 10, marginTop: spacing.xl },
  });

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import type { IconName } from '../../types/icon';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Overlay, type OverlayState } from './Overlay';
import { ThemedText } from './ThemedText';

interface Props extends OverlayState {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
}

export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  ...overlayState
}: Props): ReactElement {
  const styles = useThemedStyles(createStyles);

  return (
    <Overlay {...overlayState} label={title} position="center" style={styles.dialog}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <IconTile icon={icon} tone="red" size={52} />
        <ThemedText role="heading" variant="title" style={styles.title}>
          {title}
        </ThemedText>
        <ThemedText variant="paragraph" color="textSecondary" style={styles.message}>
          {message}
        </ThemedText>
        <Button label={confirmLabel} onPress={onConfirm} style={styles.button} />
        <Button
          variant="secondary"
          label={cancelLabel}
          onPress={overlayState.onRequestClose}
          style={styles.button}
        />
      </ScrollView>
    </Overlay>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    dialog: {
      width: '86%',
      maxWidth: 360,
      maxHeight: '86%',
      borderRadius: radii.sheet,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.outline,
      backgroundColor: palette.card,
    },
    content: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
    title: { marginTop: spacing.sm, textAlign: 'center' },
    message: { marginBottom: spacing.md, textAlign: 'center' },
    button: { alignSelf: 'stretch' },
  });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  message: string;
}

export function FieldError({ message }: Props): ReactElement {
  const color = usePalette().tones.red.text;
  useAnnouncement(message);

  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={16} color={color} />
      <ThemedText role="alert" variant="label" style={[styles.message, { color }]}>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palette';
import { Card } from './Card';
import { ThemedText } from './ThemedText';

interface Props extends PropsWithChildren {
  title: string;
}

export function TitledCard({ title, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <View style={styles.marker} />
        <ThemedText role="heading" variant="heading" style={styles.title}>
          {title}
        </ThemedText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  marker: { width: 4, height: 16, borderRadius: radii.pill, backgroundColor: fixedColors.brand },
  title: { flexShrink: 1 },
});

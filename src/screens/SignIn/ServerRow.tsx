import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { TextButton } from '../../components/ui/TextButton';
import { ThemedText } from '../../components/ui/ThemedText';
import { formatServerAddress } from '../../domain/serverAddress';

interface Props {
  serverUrl: string;
  onChange: () => void;
}

export function ServerRow({ serverUrl, onChange }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="shield-lock-outline" size={16} />
      <ThemedText variant="caption" color="textMuted" numberOfLines={1} style={styles.address}>
        {formatServerAddress(serverUrl)}
      </ThemedText>
      <TextButton label="Change" onPress={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  address: { flexShrink: 1, marginLeft: 6 },
});

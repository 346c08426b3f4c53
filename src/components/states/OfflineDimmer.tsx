import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';

/** Dims server data while it cannot be refreshed. Fills its parent unless given a `style`. */
export function OfflineDimmer({ style = styles.fill, children }: ViewProps): ReactElement {
  const isOnline = useIsOnline();

  // Not collapsable: a change of opacity would otherwise re-parent the native scroll view.
  return (
    <View testID="offline-dimmer" collapsable={false} style={[style, !isOnline && styles.dimmed]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dimmed: { opacity: 0.55 },
});

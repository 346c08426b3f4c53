import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Palette } from '../../theme/palette';
import { OfflineBanner } from '../states/OfflineBanner';

interface Props extends PropsWithChildren {
  header: ReactElement;
}

export function Screen({ header, children }: Props): ReactElement {
  const styles = useThemedStyles(createStyles);

  // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <OfflineBanner />
      <View style={styles.body}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.page },
    body: { flex: 1 },
  });

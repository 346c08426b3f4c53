import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors } from '../../theme/palette';
import { IconButton } from '../ui/IconButton';
import { Logo } from '../ui/Logo';
import { BarcodeBackdrop } from './BarcodeBackdrop';
import { HeaderBar } from './HeaderBar';

interface Props {
  title: string;
  subtitle?: string;
  /** Replaces the logo with a back button. */
  onBack?: () => void;
  action?: ReactNode;
}

export function ScreenHeader({ onBack, ...barProps }: Props): ReactElement {
  const leading = onBack ? (
    <IconButton icon="arrow-left" label="Back" color={fixedColors.onDark} onPress={onBack} />
  ) : (
    <Logo size={36} />
  );

  return (
    <View style={styles.header}>
      <BarcodeBackdrop />
      <HeaderBar {...barProps} leading={leading} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 3,
    borderBottomColor: fixedColors.brand,
    backgroundColor: fixedColors.headerStart,
  },
});

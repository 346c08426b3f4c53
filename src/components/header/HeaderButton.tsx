import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '../../theme/metrics';
import { fixedColors } from '../../theme/palette';
import type { IconName } from '../../types/icon';
import { IconButton } from '../ui/IconButton';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function HeaderButton(props: Props): ReactElement {
  return <IconButton {...props} color={fixedColors.onDark} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: fixedColors.onDarkOutline,
    backgroundColor: fixedColors.onDarkFill,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/ThemeContext';
import type { Tone } from '../../theme/palette';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';

const ICON_RATIO = 0.56;
const RADIUS_RATIO = 0.28;

interface Props {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 32 }: Props): ReactElement {
  const colors = usePalette().tones[tone];
  const shape = { width: size, height: size, borderRadius: size * RADIUS_RATIO };

  return (
    <View style={[styles.tile, shape, { backgroundColor: colors.tint }]}>
      <Icon name={icon} size={Math.round(size * ICON_RATIO)} color={colors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

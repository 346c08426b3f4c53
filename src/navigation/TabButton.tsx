import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../components/ui/Icon';
import { ThemedText } from '../components/ui/ThemedText';
import { Touchable } from '../components/ui/Touchable';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { fixedColors, type Palette } from '../theme/palette';
import type { IconName } from '../types/icon';

// VoiceOver has no trait for the tab role, and would not announce a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const NARROW_WINDOW_WIDTH = 360;

const TAB_ICONS: Record<string, { regular: IconName; selected: IconName }> = {
  Dashboard: { regular: 'view-dashboard-outline', selected: 'view-dashboard' },
  Search: { regular: 'magnify', selected: 'magnify' },
  Scan: { regular: 'line-scan', selected: 'line-scan' },
  Labels: { regular: 'tag-text-outline', selected: 'tag-text' },
  Profile: { regular: 'account-circle-outline', selected: 'account-circle' },
};

interface Props {
  name: string;
  isSelected: boolean;
  palette: Palette;
  onPress: () => void;
}

export function TabButton({ name, isSelected, palette, onPress }: Props): ReactElement {
  const icon = TAB_ICONS[name]?.[isSelected ? 'selected' : 'regular'];
  const fontSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 9 : 10;
  const isScanTab = name === 'Scan';
  const pillTextColor = isSelected ? palette.tones.red.text : palette.textMuted;
  const color = isScanTab ? fixedColors.onDark : pillTextColor;
  const shapeStyle = isScanTab
    ? [styles.scanTile, isSelected && [styles.scanRing, { outlineColor: palette.text }]]
    : [styles.pill, isSelected && { backgroundColor: palette.tones.red.tint }];

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.content, shapeStyle]}>
        {icon && <Icon name={icon} size={22} color={color} />}
        <ThemedText
          variant="small"
          numberOfLines={1}
          allowFontScaling={false}
          style={{ color, fontSize }}
        >
          {name}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, minWidth: MIN_TOUCH_SIZE },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  pill: { borderRadius: radii.pill },
  scanTile: {
    width: 50,
    alignSelf: 'center',
    marginVertical: 3,
    borderRadius: radii.row,
    backgroundColor: fixedColors.brand,
  },
  scanRing: { outlineStyle: 'solid', outlineWidth: 1.5, outlineOffset: 1.5 },
});

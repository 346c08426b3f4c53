import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '../components/ui/Icon';
import { ThemedText } from '../components/ui/ThemedText';
import { Touchable } from '../components/ui/Touchable';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { fixedColors, type Palette } from '../theme/palette';
import type { IconName } from '../types/icon';

// VoiceOver has no trait for the tab role, and would not announce a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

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
  const isScanTab = name === 'Scan';
  const pillTextColor = isSelected ? palette.tones.red.text : palette.textMuted;
  const color = isScanTab ? fixedColors.onDark : pillTextColor;
  const shapeStyle = isScanTab
    ? [styles.scanTile, isSelected && { borderColor: palette.text }]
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
          style={[styles.label, { color }]}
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
    width: 54,
    alignSelf: 'center',
    marginVertical: 1,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: fixedColors.brand,
    backgroundColor: fixedColors.brand,
  },
  label: { fontSize: 10, letterSpacing: -0.1 },
});

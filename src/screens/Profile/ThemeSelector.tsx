import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice } from '../../components/form/Choice';
import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { TitledCard } from '../../components/ui/TitledCard';
import { useSettings } from '../../context/SettingsContext';
import { usePalette } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import type { ThemePreference } from '../../types/settings';
import { ThemeThumbnail } from './ThemeThumbnail';

export function ThemeSelector(): ReactElement {
  return (
    <TitledCard title="Theme">
      <View role="radiogroup" aria-label="Theme" style={styles.options}>
        <ThemeOption theme="system" label="System" />
        <ThemeOption theme="light" label="Light" />
        <ThemeOption theme="dark" label="Dark" />
      </View>
    </TitledCard>
  );
}

interface OptionProps {
  theme: ThemePreference;
  label: string;
}

function ThemeOption({ theme, label }: OptionProps): ReactElement {
  const { settings, updateSettings } = useSettings();
  const selectedColor = usePalette().tones.red.text;
  const isSelected = settings.theme === theme;

  return (
    <Choice
      role="radio"
      label={label}
      isSelected={isSelected}
      onPress={() => updateSettings({ theme })}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && { borderColor: selectedColor }]}>
        <ThemeThumbnail theme={theme} />
      </View>
      <View style={styles.caption}>
        {isSelected && <Icon name="check-circle" size={15} color={selectedColor} />}
        <ThemedText variant="label" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {label}
        </ThemedText>
      </View>
    </Choice>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.xs, marginHorizontal: -spacing.xs },
  option: { flex: 1, gap: spacing.xs },
  ring: { padding: 2, borderRadius: radii.card, borderWidth: 2, borderColor: 'transparent' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});

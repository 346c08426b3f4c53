import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/form/Chip';
import { SEARCH_FIELD_LABELS, SEARCH_FIELDS } from '../../constants/searchFields';
import { useSettings } from '../../context/SettingsContext';
import { contentColumn, spacing } from '../../theme/metrics';

export function FieldChips(): ReactElement {
  const { settings, updateSettings } = useSettings();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Search in"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {SEARCH_FIELDS.map(field => (
        <Chip
          key={field}
          role="radio"
          label={SEARCH_FIELD_LABELS[field]}
          isSelected={field === settings.lastFieldFilter}
          onPress={() => updateSettings({ lastFieldFilter: field })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A scroll view flexes by default, and would share the height with the results.
  scrollView: { ...contentColumn, flexGrow: 0, flexShrink: 0, marginTop: 6 },
  chips: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});

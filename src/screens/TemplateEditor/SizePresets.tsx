import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/form/Chip';
import { SIZE_PRESETS } from '../../domain/paper/paperCatalogue';
import { spacing } from '../../theme/metrics';
import type { TemplateForm } from './useTemplateForm';

interface Props {
  form: TemplateForm;
}

export function SizePresets({ form: { draft, updateDraft } }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Roll and sheet sizes"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {SIZE_PRESETS.map(preset => {
        const widthMm = String(preset.widthMm);
        const heightMm = String(preset.heightMm);

        return (
          <Chip
            key={preset.name}
            role="radio"
            label={`${widthMm} × ${heightMm} · ${preset.name}`}
            isSelected={draft.widthMm === widthMm && draft.heightMm === heightMm}
            onPress={() => updateDraft({ widthMm, heightMm })}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  content: { gap: 6, paddingHorizontal: spacing.lg },
});

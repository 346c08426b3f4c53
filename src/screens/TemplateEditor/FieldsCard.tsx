import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/form/Chip';
import { FieldError } from '../../components/form/FieldError';
import { Stepper } from '../../components/form/Stepper';
import { TextFitNotice } from '../../components/labels/LabelNotices';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { ThemedText } from '../../components/ui/ThemedText';
import type { LabelLayout } from '../../domain/labels/labelLayout';
import {
  LABEL_FIELD_NAMES,
  LABEL_FIELDS,
  type LabelField,
} from '../../domain/templates/labelTemplate';
import { FONT_SCALE_RANGE, MAX_FIELD_COUNT } from '../../domain/templates/templateSchema';
import { spacing } from '../../theme/metrics';
import type { TemplateForm } from './useTemplateForm';

const FONT_SCALE_STEP = 0.1;

interface Props {
  form: TemplateForm;
  layout: LabelLayout;
}

export function FieldsCard({ form: { draft, errors, updateDraft }, layout }: Props): ReactElement {
  const { fields } = draft;

  function toggleField(field: LabelField): void {
    updateDraft({
      fields: fields.includes(field) ? fields.filter(other => other !== field) : [...fields, field],
    });
  }

  function getChipLabel(field: LabelField): string {
    const name = LABEL_FIELD_NAMES[field];
    return fields.includes(field) ? `${fields.indexOf(field) + 1} · ${name}` : name;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <ThemedText role="heading" variant="label">
          Fields, in print order
        </ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {fields.length} of {MAX_FIELD_COUNT}
        </ThemedText>
      </View>

      <View role="group" aria-label="Fields" style={styles.chips}>
        {LABEL_FIELDS.map(field => (
          <Chip
            key={field}
            role="checkbox"
            label={getChipLabel(field)}
            isSelected={fields.includes(field)}
            onPress={() => toggleField(field)}
          />
        ))}
      </View>
      {errors.fields !== undefined && <FieldError message={errors.fields} />}

      <Divider />
      <Stepper
        label="Font scale"
        value={draft.fontScale}
        {...FONT_SCALE_RANGE}
        step={FONT_SCALE_STEP}
        formatValue={fontScale => `${Math.round(fontScale * 100)}%`}
        onChange={fontScale => updateDraft({ fontScale })}
      />
      <TextFitNotice layout={layout} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: -spacing.xs },
});

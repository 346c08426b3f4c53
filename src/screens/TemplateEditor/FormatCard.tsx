import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { SegmentedControl } from '../../components/form/SegmentedControl';
import { TextField } from '../../components/form/TextField';
import { ScannabilityNotices } from '../../components/labels/LabelNotices';
import { Card } from '../../components/ui/Card';
import { ThemedText } from '../../components/ui/ThemedText';
import { DEFAULT_MARGINS } from '../../domain/labels/geometry';
import { checkScannability } from '../../domain/labels/scannability';
import { CODE_TYPE_NAMES, CODE_TYPES } from '../../domain/templates/labelTemplate';
import { spacing } from '../../theme/metrics';
import { SizeFields } from './SizeFields';
import { SizePresets } from './SizePresets';
import type { TemplateForm } from './useTemplateForm';

const CODE_TYPE_OPTIONS = CODE_TYPES.map(value => ({ value, label: CODE_TYPE_NAMES[value] }));

interface Props {
  form: TemplateForm;
  sampleCode: string;
}

export function FormatCard({ form, sampleCode }: Props): ReactElement {
  const { draft, errors, lastValidDesign, updateDraft } = form;
  const widthInputRef = useRef<TextInput>(null);
  const design = { ...lastValidDesign, codeType: draft.codeType };

  return (
    <Card style={styles.card}>
      <TextField
        label="Name"
        placeholder="e.g. Laptop lid"
        value={draft.name}
        error={errors.name}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={name => updateDraft({ name })}
        onSubmitEditing={() => widthInputRef.current?.focus()}
      />

      <View style={styles.group}>
        <SizeFields form={form} widthInputRef={widthInputRef} />
        <SizePresets form={form} />
      </View>

      <View style={styles.group}>
        <ThemedText aria-hidden variant="label">
          Code type
        </ThemedText>
        <SegmentedControl
          label="Code type"
          options={CODE_TYPE_OPTIONS}
          value={draft.codeType}
          onChange={codeType => updateDraft({ codeType })}
        />
        <ScannabilityNotices
          report={checkScannability(design, [sampleCode], DEFAULT_MARGINS)}
          codeType={draft.codeType}
          onUseQr={() => updateDraft({ codeType: 'qr' })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  group: { gap: spacing.sm },
});

import { type ComponentProps, type ReactElement, type Ref, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { FieldError } from '../../components/form/FieldError';
import { TextField } from '../../components/form/TextField';
import { ThemedText } from '../../components/ui/ThemedText';
import { spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import type { TemplateForm } from './useTemplateForm';

interface Props {
  form: TemplateForm;
  widthInputRef: Ref<TextInput>;
}

function MillimetreField(props: ComponentProps<typeof TextField>): ReactElement {
  const unit = (
    <ThemedText
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.unit}
    >
      mm
    </ThemedText>
  );

  return (
    <View style={styles.field}>
      <TextField selectTextOnFocus inputMode="numeric" accessory={unit} {...props} />
    </View>
  );
}

export function SizeFields({ form, widthInputRef }: Props): ReactElement {
  const { draft, errors, updateDraft } = form;
  const heightInputRef = useRef<TextInput>(null);

  return (
    <>
      <View style={styles.row}>
        <MillimetreField
          ref={widthInputRef}
          label="Width"
          value={draft.widthMm}
          isInvalid={errors.widthMm !== undefined}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={widthMm => updateDraft({ widthMm })}
          onSubmitEditing={() => heightInputRef.current?.focus()}
        />
        <MillimetreField
          ref={heightInputRef}
          label="Height"
          value={draft.heightMm}
          isInvalid={errors.heightMm !== undefined}
          returnKeyType="done"
          onChangeText={heightMm => updateDraft({ heightMm })}
        />
      </View>
      {errors.widthMm !== undefined && <FieldError message={errors.widthMm} />}
      {errors.heightMm !== undefined && <FieldError message={errors.heightMm} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
  unit: { marginRight: 10 },
});

import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { ScreenHeader } from '../../components/header/ScreenHeader';
import { useSampleContent } from '../../components/labels/useSampleContent';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenFooter } from '../../components/ui/ScreenFooter';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { useDependencies } from '../../context/DependenciesContext';
import { useTemplates } from '../../context/TemplatesContext';
import { createSampleLayout } from '../../domain/labels/labelLayout';
import type { RootStackScreenProps } from '../../types/navigation';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { FieldsCard } from './FieldsCard';
import { FormatCard } from './FormatCard';
import { LivePreview } from './LivePreview';
import { useTemplateForm } from './useTemplateForm';
import { useTemplateSave } from './useTemplateSave';

type Props = RootStackScreenProps<'TemplateEditor'>;

export function TemplateEditorScreen({ navigation, route }: Props): ReactElement {
  const { templateId, previewAssets } = route.params ?? {};
  const { haptics } = useDependencies();
  const original = useTemplates().templates.find(({ id }) => id === templateId);
  const form = useTemplateForm(original);
  const { isSaving, savedTemplateId, saveValues } = useTemplateSave(original);
  const scrollViewRef = useRef<ScrollView>(null);

  const content = useSampleContent();
  const layout = useMemo(
    () => createSampleLayout(form.lastValidDesign, content),
    [form.lastValidDesign, content],
  );

  // Leaves in an effect, because the discard dialog blocks navigation until the next render.
  useEffect(() => {
    if (savedTemplateId === null) {
      return;
    }

    if (previewAssets) {
      navigation.popTo('LabelPreview', { assets: previewAssets, templateId: savedTemplateId });
    } else {
      navigation.goBack();
    }
  }, [previewAssets, navigation, savedTemplateId]);

  function submitForm(): void {
    Keyboard.dismiss();
    form.markSubmitted();

    if (form.values) {
      void saveValues(form.values);
      return;
    }

    haptics.playFeedback('warning');
    if (form.errors.name ?? form.errors.widthMm ?? form.errors.heightMm) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    } else {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={original ? 'Edit template' : 'New template'}
          subtitle="Labels"
          onBack={() => navigation.goBack()}
        />
      }
    >
      <LivePreview layout={layout} />
      <ScreenScrollView ref={scrollViewRef} keyboardDismissMode="on-drag">
        <FormatCard form={form} sampleCode={content.code} />
        <FieldsCard form={form} layout={layout} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button icon="check" label="Save" isBusy={isSaving} onPress={submitForm} />
      </ScreenFooter>
      <DiscardChangesDialog hasUnsavedChanges={form.hasChanges && savedTemplateId === null} />
    </Screen>
  );
}

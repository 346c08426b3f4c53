import { useState } from 'react';

import { useTemplates } from '../../context/TemplatesContext';
import { useShowToast } from '../../context/ToastContext';
import type { StoredTemplate, TemplateValues } from '../../domain/templates/labelTemplate';

interface TemplateSave {
  isSaving: boolean;
  /** Null until a save succeeds. */
  savedTemplateId: string | null;
  saveValues: (values: TemplateValues) => Promise<void>;
}

export function useTemplateSave(original: StoredTemplate | undefined): TemplateSave {
  const { saveTemplate } = useTemplates();
  const showToast = useShowToast();
  const [isSaving, setIsSaving] = useState(false);
  const [savedTemplateId, setSavedTemplateId] = useState<string | null>(null);

  async function saveValues(values: TemplateValues): Promise<void> {
    setIsSaving(true);

    try {
      setSavedTemplateId(await saveTemplate(values, original));
      showToast({ kind: 'success', message: `“${values.name}” saved.` });
    } catch (error) {
      console.error(`Failed to save the template named "${values.name}"`, error);
      showToast({ kind: 'error', message: 'The template could not be saved on your phone.' });
      setIsSaving(false);
    }
  }

  return { isSaving, savedTemplateId, saveValues };
}

import { useSettings } from '../../context/SettingsContext';
import { useTemplates } from '../../context/TemplatesContext';
import { useShowToast } from '../../context/ToastContext';
import { BASIC_TEMPLATE, type StoredTemplate } from '../../domain/templates/labelTemplate';
import { createCopyName } from '../../domain/templates/templateNames';

interface TemplateActions {
  isDefault: boolean;
  toggleDefault: () => void;
  duplicateTemplate: () => Promise<void>;
  removeTemplate: () => Promise<void>;
}

/** Each action reports its success or failure in a toast. */
export function useTemplateActions(template: StoredTemplate): TemplateActions {
  const { templates, saveTemplate, deleteTemplate } = useTemplates();
  const { settings, updateSettings } = useSettings();
  const showToast = useShowToast();
  const isDefault = settings.defaultTemplateId === template.id;

  function toggleDefault(): void {
    const { name } = isDefault ? BASIC_TEMPLATE : template;

    updateSettings({ defaultTemplateId: isDefault ? null : template.id });
    showToast({ kind: 'success', message: `“${name}” is now the default.` });
  }

  async function duplicateTemplate(): Promise<void> {
    const existingNames = templates.map(({ name }) => name);
    const name = createCopyName(template.name, existingNames);

    try {
      await saveTemplate({ ...template, name });
      showToast({ kind: 'success', message: `“${name}” created.` });
    } catch (error) {
      console.error(`Failed to duplicate template ${template.id}`, error);
      showToast({ kind: 'error', message: 'The copy could not be saved on your phone.' });
    }
  }

  async function removeTemplate(): Promise<void> {
    try {
      await deleteTemplate(template.id);
      showToast({ kind: 'success', message: `“${template.name}” deleted.` });
    } catch (error) {
      console.error(`Failed to delete template ${template.id}`, error);
      showToast({ kind: 'error', message: 'The template could not be deleted. Try again.' });
    }
  }

  return { isDefault, toggleDefault, duplicateTemplate, removeTemplate };
}

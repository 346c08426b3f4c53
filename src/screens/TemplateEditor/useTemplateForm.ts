import { useState } from 'react';

import { useTemplates } from '../../context/TemplatesContext';
import {
  BASIC_TEMPLATE,
  type LabelDesign,
  type StoredTemplate,
  type TemplateValues,
} from '../../domain/templates/labelTemplate';
import {
  createDraft,
  type DraftErrors,
  type TemplateDraft,
  validateDraft,
} from '../../domain/templates/templateDraft';

const NEW_TEMPLATE_VALUES: TemplateValues = { ...BASIC_TEMPLATE, name: '' };

export interface TemplateForm {
  draft: TemplateDraft;
  errors: DraftErrors;
  /** Null while the draft is invalid. */
  values: TemplateValues | null;
  lastValidDesign: LabelDesign;
  hasChanges: boolean;
  updateDraft: (changes: Partial<TemplateDraft>) => void;
  markSubmitted: () => void;
}

export function useTemplateForm(original: StoredTemplate | undefined): TemplateForm {
  const { templates } = useTemplates();
  const initialValues = original ?? NEW_TEMPLATE_VALUES;
  const [draft, setDraft] = useState(createDraft(initialValues));
  const [lastValidDesign, setLastValidDesign] = useState<LabelDesign>(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);

  // Read once, or a new template's name would conflict with itself as soon as it is saved.
  const [otherNames] = useState(() =>
    templates.filter(({ id }) => id !== original?.id).map(({ name }) => name),
  );

  function updateDraft(changes: Partial<TemplateDraft>): void {
    const nextDraft = { ...draft, ...changes };

    setDraft(nextDraft);
    setLastValidDesign(validateDraft(nextDraft, otherNames).design ?? lastValidDesign);
  }

  const { errors, values } = validateDraft(draft, otherNames);
  const isNameErrorVisible = isSubmitted || draft.name !== '';

  return {
    draft,
    errors: isNameErrorVisible ? errors : { ...errors, name: undefined },
    values,
    lastValidDesign,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(createDraft(initialValues)),
    updateDraft,
    markSubmitted: () => setIsSubmitted(true),
  };
}

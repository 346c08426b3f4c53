import { useMemo, useState } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { useTemplates } from '../../context/TemplatesContext';
import {
  BASIC_TEMPLATE,
  type LabelDesign,
  type LabelTemplate,
} from '../../domain/templates/labelTemplate';

type DesignOverrides = Partial<LabelDesign>;

interface LabelDesignState {
  /** Basic, then the user's templates. */
  templates: LabelTemplate[];
  selectedTemplate: LabelTemplate;
  /** The selected template with this screen's overrides, which are never saved. */
  design: LabelDesign;
  hasOverrides: boolean;
  addOverrides: (overrides: DesignOverrides) => void;
  clearOverrides: () => void;
}

export function useLabelDesign(templateId: string | undefined): LabelDesignState {
  const { defaultTemplateId } = useSettings().settings;
  const { templates } = useTemplates();
  const [overridesById, setOverridesById] = useState<Record<string, DesignOverrides | undefined>>(
    {},
  );

  const selectedTemplate =
    templates.find(({ id }) => id === (templateId ?? defaultTemplateId)) ?? BASIC_TEMPLATE;
  const overrides = overridesById[selectedTemplate.id];
  const design = useMemo(
    () => ({ ...selectedTemplate, ...overrides }),
    [selectedTemplate, overrides],
  );

  function setOverrides(nextOverrides: DesignOverrides | undefined): void {
    setOverridesById({ ...overridesById, [selectedTemplate.id]: nextOverrides });
  }

  return {
    templates: [BASIC_TEMPLATE, ...templates],
    selectedTemplate,
    design,
    hasOverrides: overrides !== undefined,
    addOverrides: changes => setOverrides({ ...overrides, ...changes }),
    clearOverrides: () => setOverrides(undefined),
  };
}

import { BASIC_TEMPLATE, type LabelDesign, type TemplateValues } from './labelTemplate';
import { isSameName } from './templateNames';
import { designSchema, nameSchema } from './templateSchema';

/** The editor's state. Sizes are the text of their inputs. */
export interface TemplateDraft extends Omit<TemplateValues, 'widthMm' | 'heightMm'> {
  widthMm: string;
  heightMm: string;
}

/** The controls for the other keys offer only valid values. */
export type DraftErrors = Partial<Record<'name' | 'widthMm' | 'heightMm' | 'fields', string>>;

interface DraftValidation {
  errors: DraftErrors;
  /** Null when the label cannot be drawn. An invalid name does not affect it. */
  design: LabelDesign | null;
  /** Null when the draft has any error. */
  values: TemplateValues | null;
}

export function createDraft(values: TemplateValues): TemplateDraft {
  return {
    name: values.name,
    widthMm: String(values.widthMm),
    heightMm: String(values.heightMm),
    codeType: values.codeType,
    fields: values.fields,
    fontScale: values.fontScale,
  };
}

function getNameError(name: string, otherNames: string[]): string | undefined {
  if (isSameName(name, BASIC_TEMPLATE.name)) {
    return `“${BASIC_TEMPLATE.name}” is the built-in template. Choose another name.`;
  }
  if (otherNames.some(otherName => isSameName(otherName, name))) {
    return 'You already have a template with this name.';
  }
  return nameSchema.validate(name).error?.message;
}

export function validateDraft(draft: TemplateDraft, otherNames: string[]): DraftValidation {
  const { name, ...designDraft } = draft;
  const nameError = getNameError(name, otherNames);
  const designResult = designSchema.validate(designDraft);
  const design = designResult.error ? null : designResult.value;

  const getDesignError = (key: keyof LabelDesign) =>
    designResult.error?.details.find(detail => detail.path[0] === key)?.message;

  return {
    errors: {
      name: nameError,
      widthMm: getDesignError('widthMm'),
      heightMm: getDesignError('heightMm'),
      fields: getDesignError('fields'),
    },
    design,
    values: design && !nameError ? { ...design, name: name.trim() } : null,
  };
}

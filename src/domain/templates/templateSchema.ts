import Joi from 'joi';

import { CODE_TYPES, LABEL_FIELDS, type LabelDesign, type StoredTemplate } from './labelTemplate';
import { MAX_NAME_LENGTH } from './templateNames';

const SIZE_RANGE_MM = { min: 20, max: 150 } as const;
export const FONT_SCALE_RANGE = { min: 0.8, max: 1.5 } as const;
export const MAX_FIELD_COUNT = 5;

function createSizeSchema(dimensionName: string): Joi.NumberSchema {
  const { min, max } = SIZE_RANGE_MM;
  const integerMessage = `${dimensionName} must be a whole number of millimetres.`;

  return Joi.number()
    .empty('')
    .min(min)
    .max(max)
    .integer()
    .messages({
      'number.base': integerMessage,
      'number.integer': integerMessage,
      '*': `${dimensionName} must be between ${min} and ${max} mm.`,
    });
}

const designKeys = {
  widthMm: createSizeSchema('Width'),
  heightMm: createSizeSchema('Height'),
  codeType: Joi.valid(...CODE_TYPES),
  fields: Joi.array()
    .items(Joi.valid(...LABEL_FIELDS))
    .unique()
    .min(1)
    .max(MAX_FIELD_COUNT)
    .messages({
      'array.min': 'Choose at least 1 field.',
      'array.max': `Choose at most ${MAX_FIELD_COUNT} fields.`,
    }),
  fontScale: Joi.number().min(FONT_SCALE_RANGE.min).max(FONT_SCALE_RANGE.max),
};

export const nameSchema = Joi.string()
  .trim()
  .max(MAX_NAME_LENGTH)
  .messages({
    'string.empty': 'Enter a name for this template.',
    'string.max': `Name must be ${MAX_NAME_LENGTH} characters or fewer.`,
  });

export const designSchema = Joi.object<LabelDesign>(designKeys).prefs({
  presence: 'required',
  abortEarly: false,
});

export const storedTemplateSchema = Joi.object<StoredTemplate>({
  ...designKeys,
  id: Joi.string().uuid(),
  name: nameSchema,
  createdAt: Joi.string().isoDate(),
  updatedAt: Joi.string().isoDate(),
}).prefs({ presence: 'required', allowUnknown: true });

import { createDraft, validateDraft } from '../../../src/domain/templates/templateDraft';
import { buildDesign, buildTemplate } from '../../support/labels/builders';

const FIVE_FIELDS = ['code', 'name', 'serial', 'brand', 'model'];

function validateChanges(changes, otherNames = []) {
  return validateDraft({ ...createDraft(buildTemplate()), ...changes }, otherNames);
}

it('converts a valid draft to a trimmed name and numeric sizes', () => {
  const { values } = validateChanges({ name: ' Shelf ', widthMm: '70', heightMm: ' 28' });

  expect(values).toEqual({ ...buildDesign({ widthMm: 70, heightMm: 28 }), name: 'Shelf' });
});

it.each([
  { widthMm: '20', heightMm: '150' },
  { widthMm: '150', heightMm: '20' },
  { fields: ['orgName'] },
  { fields: FIVE_FIELDS },
  { fontScale: 0.8 },
  { fontScale: 1.5 },
  { name: 'N'.repeat(40) },
])('accepts the boundary value %j', changes => {
  expect(validateChanges(changes).values).not.toBeNull();
});

it.each([
  ['widthMm', '19', 'Width must be between 20 and 150 mm.'],
  ['widthMm', '151', 'Width must be between 20 and 150 mm.'],
  ['widthMm', '', 'Width must be between 20 and 150 mm.'],
  ['widthMm', '50.5', 'Width must be a whole number of millimetres.'],
  ['widthMm', '50,5', 'Width must be a whole number of millimetres.'],
  ['heightMm', '19', 'Height must be between 20 and 150 mm.'],
  ['heightMm', '151', 'Height must be between 20 and 150 mm.'],
  ['fields', [], 'Choose at least 1 field.'],
  ['fields', [...FIVE_FIELDS, 'location'], 'Choose at most 5 fields.'],
  ['name', '  ', 'Enter a name for this template.'],
  ['name', 'N'.repeat(41), 'Name must be 40 characters or fewer.'],
  ['name', ' BASIC', '“Basic” is the built-in template. Choose another name.'],
])('rejects %s %j', (key, value, expectedMessage) => {
  const { errors, values } = validateChanges({ [key]: value });

  expect({ errors, values }).toEqual({ errors: { [key]: expectedMessage }, values: null });
});

it.each([0.79, 1.51])('rejects fontScale %d', fontScale => {
  expect(validateChanges({ fontScale }).values).toBeNull();
});

it('rejects the name of another template, whatever its case and padding', () => {
  const { errors } = validateChanges({ name: ' ÉTAGÈRE ' }, ['Étagère']);

  expect(errors.name).toBe('You already have a template with this name.');
});

it('reports every invalid field at once', () => {
  const { errors } = validateChanges({ name: '', widthMm: '1', heightMm: '1', fields: [] });

  expect(Object.values(errors)).toEqual(Array(4).fill(expect.any(String)));
});

it('returns the design of a draft whose only error is its name', () => {
  expect(validateChanges({ name: '' }).design).toEqual(buildDesign());
});

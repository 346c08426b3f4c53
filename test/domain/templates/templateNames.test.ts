import { createCopyName } from '../../../src/domain/templates/templateNames';

it.each([
  ['Small', ['Small'], 'Small copy'],
  ['Small', ['Small', 'SMALL COPY'], 'Small copy 2'],
  ['Small', ['Small', 'Small copy', 'Small copy 2'], 'Small copy 3'],
  ['Small copy', ['Small', 'Small copy'], 'Small copy 2'],
])('names the copy of %j among %j as %j', (name, existingNames, expectedName) => {
  expect(createCopyName(name, existingNames)).toBe(expectedName);
});

it('shortens the name so that the copy has at most 40 characters', () => {
  expect(createCopyName('N'.repeat(40), [])).toBe(`${'N'.repeat(35)} copy`);
});

it('does not split a surrogate pair when it shortens the name', () => {
  expect(createCopyName('😀'.repeat(20), [])).toBe(`${'😀'.repeat(17)} copy`);
});

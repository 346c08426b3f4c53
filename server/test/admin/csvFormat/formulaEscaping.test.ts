import { expect, it } from 'vitest';
import { escapeFormula, unescapeFormula } from '../../../src/admin/csvFormat/formulaEscaping.js';

it.each(["'=A1", '`=A1'])('removes the escape character of %s', text => {
  expect(unescapeFormula(text)).toBe('=A1');
});

it('keeps an apostrophe that escapes nothing', () => {
  expect(unescapeFormula("'s-Hertogenbosch")).toBe("'s-Hertogenbosch");
});

it.each(['=A1', "'=A1", "''-1", '`@home'])('restores %s after escaping it', text => {
  expect(unescapeFormula(escapeFormula(text))).toBe(text);
});

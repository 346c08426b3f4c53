import { expect, it } from 'vitest';
import { getAliasKey } from '../../../src/admin/import/aliases.js';

it.each([
  'serial_number',
  'SERIAL NUMBER ',
  'SerialNumber',
  'Serial No.',
  'serial_no',
  'Serial #',
  'Serial №',
])('gives %j the key of "Serial Number"', header => {
  expect(getAliasKey(header)).toBe(getAliasKey('Serial Number'));
});

it.each([
  ['Код', 'Имя'],
  ['✓', '✗'],
  ['Asset', 'Asset #'],
])('gives %j and %j different keys', (firstText, secondText) => {
  expect(getAliasKey(firstText)).not.toBe(getAliasKey(secondText));
});

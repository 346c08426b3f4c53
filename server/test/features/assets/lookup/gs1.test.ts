import { expect, it } from 'vitest';
import { extractGs1Serial } from '../../../../src/features/assets/lookup/gs1.js';

it.each([
  ['after the item number', '010950600013435221SN-0042'],
  ['after a date', '01095060001343521727122121SN-0042'],
  ['after a batch number that contains 21', '010950600013435210A21B\x1d21SN-0042'],
  ['before another element', '010950600013435221SN-0042\x1d10LOT7'],
  ['after a symbology identifier', ']d2010950600013435221SN-0042'],
])('reads a serial %s', (_description, value) => {
  expect(extractGs1Serial(value)).toBe('SN-0042');
});

it.each(['21SN-0042', '010950600013435210A21B', 'IT-00042'])('finds no serial in %s', value => {
  expect(extractGs1Serial(value)).toBeUndefined();
});

import { expect, it } from 'vitest';
import { joinBarcodes, splitBarcodes } from '../../../src/admin/csvFormat/barcodeList.js';

it('drops the spaces and empty items of a list', () => {
  expect(splitBarcodes('111 | 222|| ')).toEqual(['111', '222']);
});

it('keeps a backslash that escapes nothing', () => {
  expect(splitBarcodes('HQ\\LT\\1')).toEqual(['HQ\\LT\\1']);
});

it('restores barcodes that contain the separator or the escape character', () => {
  const barcodes = ['LOT|7', 'ends\\', '\\|'];

  expect(splitBarcodes(joinBarcodes(barcodes))).toEqual(barcodes);
});

import { expect, it } from 'vitest';
import { extractUrlCodes } from '../../../../src/features/assets/lookup/urlCodes.js';

it.each([
  ['https://old.example/assets/IT-00042/', 'IT-00042'],
  ['https://old.example/assets/00042', '00042'],
  ['https://old.example/#/assets/IT-00042', 'IT-00042'],
  ['HTTPS://OLD.EXAMPLE/HT/IT-00042', 'IT-00042'],
  ['https://old.example/ht/12345', '12345'],
  ['https://old.example/ht/HQ%2FLT%2F011', 'HQ/LT/011'],
  ['https://old.example/ht/50%', '50%'],
  ['https://old.example/view?asset_tag=12345&lang=en', '12345'],
  ['https://old.example/?item=IT-00042', 'IT-00042'],
  ['https://old.example/01/09506000134352/21/12345', '12345'],
])('reads from %s the code %s', (url, expectedCode) => {
  expect(extractUrlCodes(url)).toEqual([expectedCode]);
});

it.each([
  'https://old.example/hardware/671',
  'https://old.example/?id=671',
  'https://',
  'HQ/LT/011',
])('finds no code in %s', value => {
  expect(extractUrlCodes(value)).toEqual([]);
});

import { getCodes } from './support/assets';
import { expect, test } from './support/fixtures';

const MATCHES = [
  ['matches a code', 'IT-00042', ['IT-00042']],
  ['matches a barcode', 'OLD-42', ['IT-00042']],
  ['matches a serial number', 'SN-0042', ['IT-00042']],
  ['matches a code that has URL delimiters', 'A+B/50%#1', ['A+B/50%#1']],
  ['matches the EAN-13 form of a UPC-A barcode', '0012345678905', ['IT-00042']],
  ['ignores the line ending that a keyboard scanner sends', 'IT-00042\r\n', ['IT-00042']],
  ['prefers a code to a barcode', 'DOCK', ['DOCK']],
  ['prefers a barcode to a serial number', 'TB-4', ['DOCK-1']],
  ['returns the assets that share a serial number, by name', 'SHARED', ['KIT-2', 'KIT-1']],
] as const;

const SUGGESTIONS = [
  ['only suggests a code in another letter case', 'it-00042', ['IT-00042']],
  ['only suggests a code with fewer leading zeros', '012345', ['12345']],
  ['suggests nothing for an unknown value', 'UNKNOWN', []],
] as const;

for (const [title, value, expectedCodes] of MATCHES) {
  test(title, async ({ api, session }) => {
    const { items, suggestions } = await api.lookUpAssets(session, value);

    expect(getCodes(items)).toEqual(expectedCodes);
    expect(suggestions).toEqual([]);
  });
}

for (const [title, value, expectedCodes] of SUGGESTIONS) {
  test(title, async ({ api, session }) => {
    const { items, suggestions } = await api.lookUpAssets(session, value);

    expect(items).toEqual([]);
    expect(getCodes(suggestions)).toEqual(expectedCodes);
  });
}

import { randomUUID } from 'node:crypto';

import type { AppDriver } from '../../../dev/automation/AppDriver';
import { expect, test } from '../../../dev/automation/fixtures';
import { openBatchPreview, storeTemplates } from '../../../dev/automation/labelActions';
import { getRunUrl } from '../../../dev/automation/runEnvironment';
import { seedOrganisation } from '../../../dev/environment/seed';
import { decodePdfValues } from './support/decodeSymbols';
import { printPdf } from './support/exportFiles';

/** In order of Code 128 width. The last three are codes that Code 128 refuses. */
const CODES = [
  'A1',
  '0042',
  'SYS000123',
  '0012345678905',
  'HQ/LT/011',
  'A+B/50%#1',
  'inv 38260^a',
  'LAPTOP-HQ-2024-00042',
  'ABCDEFGHIJ'.repeat(4),
  'BÜRO-01',
  '会议室-01',
  'abcdefghij'.repeat(10),
];

const CASES = [
  { codeType: 'qr', widthMm: 20, heightMm: 20, scannableCount: 12 },
  { codeType: 'qr', widthMm: 150, heightMm: 20, scannableCount: 12 },
  { codeType: 'qr', widthMm: 20, heightMm: 150, scannableCount: 12 },
  { codeType: 'qr', widthMm: 150, heightMm: 150, scannableCount: 12 },
  { codeType: 'code128', widthMm: 20, heightMm: 20, scannableCount: 2 },
  { codeType: 'code128', widthMm: 150, heightMm: 20, scannableCount: 9 },
  { codeType: 'code128', widthMm: 20, heightMm: 150, scannableCount: 2 },
  { codeType: 'code128', widthMm: 150, heightMm: 150, scannableCount: 9 },
  { codeType: 'code128', widthMm: 42, heightMm: 25, scannableCount: 6 },
] as const;

const slug = `labels-${randomUUID().slice(0, 8)}`;
const email = `staff@${slug}.example`;

test.beforeAll(() =>
  seedOrganisation(getRunUrl('E2E_DATABASE_URL'), {
    slug,
    name: 'Label tests',
    labelFooter: 'Property of the test laboratory',
    accounts: [{ email, name: 'Label Tester' }],
    assets: CODES.map((code, index) => ({
      code,
      name: `Sample ${index + 10}`,
      category: 'Samples',
      status: 'in_use',
      location: 'Laboratory',
    })),
  }),
);

/** Pages through the preview and returns the codes that it calls scannable. */
async function readScannableCodes(app: AppDriver): Promise<string[]> {
  const scannableCodes: string[] = [];

  for (const [index, code] of CODES.entries()) {
    await app.waitForText(`${index + 1} of ${CODES.length}`);
    if (await app.page.getByText('Scans well at this size').isVisible()) {
      scannableCodes.push(code);
    }
    await app.pressButton('Next label');
  }

  return scannableCodes;
}

for (const { scannableCount, ...design } of CASES) {
  const description = `${design.codeType} at ${design.widthMm} × ${design.heightMm} mm`;

  test(`every ${description} called scannable decodes at 203 and 300 dpi`, async ({ app }) => {
    await storeTemplates(app, [{ ...design, name: 'Extreme' }]);
    await app.signIn(email);
    await openBatchPreview(app, { firstCode: 'SYS000123', assetCount: CODES.length });
    await app.selectOption('Extreme');
    const scannableCodes = await readScannableCodes(app);

    const pdf = await printPdf(app);

    expect(scannableCodes).toEqual(CODES.slice(0, scannableCount));
    expect(await decodePdfValues(pdf, 203)).toEqual(expect.arrayContaining(scannableCodes));
    expect(await decodePdfValues(pdf, 300)).toEqual(expect.arrayContaining(scannableCodes));
  });
}

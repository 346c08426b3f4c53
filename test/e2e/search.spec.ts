import { expect, test } from '../../dev/automation/fixtures';

const MATCHES = [
  { term: 'sn-00', expectedText: 'SN-0042' },
  { term: 'ETAG', expectedText: 'Étagère à plans' },
  { term: '会议', expectedText: '会议室投影仪' },
  { term: 'multimeter', expectedText: 'Fluke 87V Multimeter' },
];

test.beforeEach(({ app }) => app.signIn());

for (const { term, expectedText } of MATCHES) {
  test(`finds "${expectedText}" by "${term}"`, async ({ app }) => {
    await app.searchAssets(term);

    await expect(app.getAssetRows(expectedText)).toBeVisible();
  });
}

test('says when no asset matches', async ({ app }) => {
  await app.searchAssets('zzzz');

  await expect(app.getHeading('No assets match.')).toBeVisible();
});

test('searches only the field of the selected chip', async ({ app }) => {
  await app.searchAssets('sn-00');

  await app.selectOption('Brand');

  await expect(app.getHeading('No assets match.')).toBeVisible();
});

test('opens a result in Asset Detail', async ({ app }) => {
  await app.searchAssets('macbook pro');

  await app.getAssetRows('MacBook Pro 14″').click();

  await expect(app.getHeading('MacBook Pro 14″')).toBeVisible();
});

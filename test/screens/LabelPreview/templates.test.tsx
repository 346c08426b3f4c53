import { screen } from '@testing-library/react-native';

import { buildAsset } from '../../fakes/records';
import { buildTemplate } from '../../support/labels/builders';
import {
  chooseMenuItem,
  getPreviewText,
  openLabelPreview,
  renderLabelPreview,
  renderLabelsTab,
} from '../../support/labels/screenActions';
import { enterText, pressButton } from '../../support/userActions';

function renderCode128Preview(code: string) {
  const template = buildTemplate({ codeType: 'code128', widthMm: 50 });
  return renderLabelPreview({ assets: [buildAsset({ code })], template });
}

describe('template picker', () => {
  it('selects Basic on a new install', async () => {
    await renderLabelPreview();

    expect(screen.getByRole('radio', { name: 'Basic, 50 × 25 mm' })).toBeChecked();
  });

  it('selects the default template and still offers Basic', async () => {
    await renderLabelsTab([buildTemplate({ name: 'Small' })]);
    await chooseMenuItem('Small', 'Set as default');

    await openLabelPreview();

    expect(screen.getByRole('radio', { name: /^Small,/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Basic,/ })).not.toBeChecked();
  });

  it('previews the asset with the chosen template', async () => {
    await renderLabelPreview({ template: buildTemplate({ fields: ['category', 'orgName'] }) });

    expect(getPreviewText()).toBe('Laptops, Northgate Studio, Property of Northgate');
  });

  it('selects a template that is created from it', async () => {
    await renderLabelPreview();
    await pressButton('New template');
    await enterText('Name', 'Shelf');

    await pressButton('Save');

    expect(screen.getByRole('radio', { name: /^Shelf,/ })).toBeChecked();
  });
});

it('names a field that ends in an ellipsis', async () => {
  await renderLabelPreview({ assets: [buildAsset({ name: 'N'.repeat(120) })] });

  expect(screen.getByText('Shortened to fit: Name.')).toBeOnTheScreen();
});

describe('Code 128 at 50 mm', () => {
  it.each([
    ['SYS000123', 'Scans well at this size'],
    ['LAPTOP-HQ-2024-00042', /is too dense to scan reliably.* at least 66 mm wide/],
    ['BÜRO-01', /cannot hold BÜRO-01: it has no accented .* Use QR instead/],
    ['A'.repeat(41), /the limit is 40 characters. Use QR instead/],
  ])('says whether %s will scan', async (code, expectedText) => {
    await renderCode128Preview(code);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['Print', 'Share'])('disables %s for a refused code', async buttonName => {
    await renderCode128Preview('BÜRO-01');

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  it.each(['LAPTOP-HQ-2024-00042', 'BÜRO-01'])('offers QR for %s in one tap', async code => {
    await renderCode128Preview(code);

    await pressButton('Use QR');

    expect(screen.getByText('Scans well at this size')).toBeOnTheScreen();
  });

  it('returns to the saved template on Undo', async () => {
    await renderCode128Preview('LAPTOP-HQ-2024-00042');
    await pressButton('Use QR');

    await pressButton('Undo');

    expect(screen.getByText('May not scan at this size')).toBeOnTheScreen();
  });
});

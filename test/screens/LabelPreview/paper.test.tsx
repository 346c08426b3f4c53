import { screen } from '@testing-library/react-native';

import { buildAssets } from '../../fakes/records';
import { getPageSizesMm, loadPrintedPdf } from '../../support/labels/exportedFiles';
import {
  exportLabels,
  openLabelPreview,
  renderLabelPreview,
  selectPaper,
} from '../../support/labels/screenActions';
import { restartApp } from '../../support/renderApp';
import { pressButton, pressControl } from '../../support/userActions';

it('continues on a second sheet when the first free cell is the last', async () => {
  const dependencies = await renderLabelPreview({ assets: buildAssets(2) });
  await selectPaper('Avery L7160');
  await pressControl('radio', 'Label 21');

  await exportLabels('Print');

  expect(getPageSizesMm(await loadPrintedPdf(dependencies))).toEqual([
    [210, 297],
    [210, 297],
  ]);
});

it('returns to the first cell when the paper changes', async () => {
  await renderLabelPreview();
  await selectPaper('Avery L7160');
  await pressControl('radio', 'Label 21');

  await selectPaper('Avery L7163');

  expect(screen.getByRole('radio', { name: 'Label 1' })).toBeChecked();
});

it('moves the first free cell with the stepper', async () => {
  await renderLabelPreview();
  await selectPaper('Avery L7160');

  await pressButton('Increase first label');

  expect(screen.getByRole('radio', { name: 'Label 2' })).toBeChecked();
});

it('remembers the paper and its offset after a restart', async () => {
  const dependencies = await renderLabelPreview();
  await selectPaper('Avery L7160');
  await pressButton('Increase x offset');
  await pressButton('Decrease y offset');

  await restartApp(dependencies);
  await openLabelPreview();

  expect(screen.getByRole('button', { name: 'Paper: Avery L7160' })).toBeOnTheScreen();
  expect(screen.getByLabelText('X offset')).toHaveTextContent(/\+0.5 mm/);
  expect(screen.getByLabelText('Y offset')).toHaveTextContent(/−0.5 mm/);
});

describe('a template larger than the cell', () => {
  beforeEach(async () => {
    await renderLabelPreview();
    await selectPaper('Avery L7651');
  });

  it('is explained and cannot be printed', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      'This label is 50 × 25 mm, but Avery L7651 labels are 38.1 × 21.2 mm.',
    );
    expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
  });

  it('can still be shared as a PNG', () => {
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('is laid out again at the size of the cell on "Fit to paper"', async () => {
    await pressButton('Fit to paper');

    expect(screen.getByText('38 × 21 mm')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled();
  });
});

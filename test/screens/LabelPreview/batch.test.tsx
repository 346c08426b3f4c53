import { act, screen } from '@testing-library/react-native';

import { LabelPreviewScreen } from '../../../src/screens/LabelPreview/LabelPreviewScreen';
import { buildAsset, buildAssets } from '../../fakes/records';
import { flushUpdates } from '../../support/clock';
import { buildTemplate } from '../../support/labels/builders';
import { recordCapturedLabels } from '../../support/labels/exportedFiles';
import {
  exportLabels,
  getPreviewText,
  renderLabelPreview,
} from '../../support/labels/screenActions';
import { pressButton } from '../../support/userActions';

it.each([
  ['Next label', 'AST-0002'],
  ['Previous label', 'AST-0003'],
])('"%s" moves from the first of 3 labels to %s', async (buttonName, expectedCode) => {
  await renderLabelPreview({ assets: buildAssets(3) });

  await pressButton(buttonName);

  expect(getPreviewText()).toContain(expectedCode);
});

it('captures each asset once, in order', async () => {
  const capturedLabels = recordCapturedLabels(await renderLabelPreview({ assets: buildAssets(3) }));

  await exportLabels('Print');

  expect(capturedLabels.map(label => label.qrValue)).toEqual(['AST-0001', 'AST-0002', 'AST-0003']);
});

it('shares several labels as one PDF', async () => {
  const { shareSheet } = await renderLabelPreview({ assets: buildAssets(3) });

  await exportLabels('Share');

  expect(shareSheet.shareFile.mock.calls).toEqual([
    [{ filePath: '/cache/3-labels.pdf', mimeType: 'application/pdf' }],
  ]);
});

describe('a job in progress', () => {
  it('shows how many labels are ready', async () => {
    await renderLabelPreview({ assets: buildAssets(8) });

    await pressButton('Print');

    expect(screen.getByRole('progressbar')).toHaveTextContent(/^Preparing [2-8] of 8$/);
  });

  it.each(['Cancel', 'Back'])('stops on %s and prints nothing', async buttonName => {
    const { printer, viewCapture } = await renderLabelPreview({ assets: buildAssets(8) });
    await pressButton('Print');

    await pressButton(buttonName);
    await flushUpdates();

    expect(viewCapture.captureView.mock.calls.length).toBeLessThan(8);
    expect(printer.printPdf).not.toHaveBeenCalled();
  });

  it('can be started again after Cancel', async () => {
    const { printer } = await renderLabelPreview({ assets: buildAssets(8) });
    await pressButton('Print');
    await pressButton('Cancel');

    await exportLabels('Print');

    expect(printer.printPdf).toHaveBeenCalledTimes(1);
  });
});

describe('with one code that Code 128 refuses', () => {
  const assets = [...buildAssets(2), buildAsset({ code: 'BÜRO-01' })];
  const template = buildTemplate({ codeType: 'code128' });

  it('names the code and counts the labels without it', async () => {
    await renderLabelPreview({ assets, template });

    expect(screen.getByText(/^Code 128 cannot hold BÜRO-01:/)).toBeOnTheScreen();
    expect(screen.getByText('2 labels on 2 pages · 1 asset skipped')).toBeOnTheScreen();
  });

  it('prints the other assets', async () => {
    const capturedLabels = recordCapturedLabels(await renderLabelPreview({ assets, template }));

    await exportLabels('Print');

    expect(capturedLabels.map(label => label.lines[0])).toEqual(['AST-0001', 'AST-0002']);
  });
});

describe('the limit of 500 labels', () => {
  it('allows no second copy of 251 assets', async () => {
    await renderLabelPreview({ assets: buildAssets(251) });

    expect(screen.getByText('251 labels on 251 pages')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Increase copies' })).toBeDisabled();
  });

  it('refuses 501 assets', async () => {
    await renderLabelPreview();
    const { navigation } = screen.UNSAFE_getByType(LabelPreviewScreen).props;

    act(() => navigation.setParams({ assets: buildAssets(501) }));

    expect(screen.getByText('Too many labels')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Print' })).toBeNull();
  });
});

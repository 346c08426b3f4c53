import { fireEvent, screen } from '@testing-library/react-native';

import { buildAsset } from '../../fakes/records';
import { captureConsoleErrors } from '../../support/captureConsoleErrors';
import { setConnected } from '../../support/deviceEvents';
import { getPageSizesMm, loadPrintedPdf } from '../../support/labels/exportedFiles';
import { renderLabelPreview } from '../../support/labels/screenActions';
import { pressButton } from '../../support/userActions';

it('shares a PNG captured at 16 pixels per millimetre', async () => {
  const { viewCapture } = await renderLabelPreview();

  await pressButton('Share');

  const [, options] = viewCapture.captureView.mock.lastCall;
  expect(options).toEqual({ format: 'png', widthPx: 800, heightPx: 400 });
});

it.each([
  ['HQ/LT/011', '/cache/Label-HQ-LT-011.png'],
  ['A+B/50%#1', '/cache/Label-A-B-50-1.png'],
])('removes path and URL syntax from the file name for %s', async (code, expectedPath) => {
  const { temporaryFiles } = await renderLabelPreview({ assets: [buildAsset({ code })] });

  await pressButton('Share');

  expect([...temporaryFiles.files.keys()]).toEqual([expectedPath]);
});

it('opens the print dialog with a named PDF in the orientation of the label', async () => {
  const { printer } = await renderLabelPreview();

  await pressButton('Print');

  expect(printer.printPdf).toHaveBeenCalledWith({
    filePath: '/cache/Label-AST-0001.pdf',
    jobName: 'Label AST-0001',
    isLandscape: true,
  });
});

it('prints one page per copy from a single capture', async () => {
  const dependencies = await renderLabelPreview();
  await pressButton('Increase copies');

  await pressButton('Print');

  expect(getPageSizesMm(await loadPrintedPdf(dependencies))).toEqual([
    [50, 25],
    [50, 25],
  ]);
  expect(dependencies.viewCapture.captureView).toHaveBeenCalledTimes(1);
});

it('prints while offline', async () => {
  const { network, printer } = await renderLabelPreview();
  await setConnected(network, false);

  await pressButton('Print');

  expect(printer.printPdf).toHaveBeenCalledTimes(1);
});

it('ignores Share while Print is being prepared', async () => {
  const { printer, shareSheet } = await renderLabelPreview();
  fireEvent.press(screen.getByRole('button', { name: 'Print' }));

  await pressButton('Share');

  expect(printer.printPdf).toHaveBeenCalledTimes(1);
  expect(shareSheet.shareFile).not.toHaveBeenCalled();
});

describe('failures', () => {
  beforeEach(() => {
    captureConsoleErrors();
  });

  it.each([
    ['viewCapture', 'captureView', 'Print', 'Printing could not be started. Try again.'],
    ['temporaryFiles', 'writeFile', 'Share', 'Sharing could not be started. Try again.'],
    ['printer', 'printPdf', 'Print', 'Printing could not be started. Try again.'],
    ['shareSheet', 'shareFile', 'Share', 'Sharing could not be started. Try again.'],
  ])('reports a rejection from %s.%s', async (service, method, buttonName, expectedMessage) => {
    const dependencies = await renderLabelPreview();
    jest.spyOn(dependencies[service], method).mockRejectedValue(new Error('Native failure'));

    await pressButton(buttonName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('prints on the next attempt after a failed capture', async () => {
    const { printer, viewCapture } = await renderLabelPreview();
    viewCapture.captureView.mockRejectedValueOnce(new Error('Native failure'));
    await pressButton('Print');

    await pressButton('Print');

    expect(printer.printPdf).toHaveBeenCalledTimes(1);
  });
});

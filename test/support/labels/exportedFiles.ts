import { PDFDocument } from '@cantoo/pdf-lib';
import { screen, within } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { Text as SvgText } from 'react-native-svg';

import type { FakeDependencies } from '../../fakes/createFakeDependencies';

/** Returns a list that receives the content of the off-screen label at each capture. */
export function recordCapturedLabels({ viewCapture }: FakeDependencies) {
  const labels: { qrValue: string | undefined; lines: string[] }[] = [];
  const captureView = viewCapture.captureView.getMockImplementation();

  viewCapture.captureView.mockImplementation((view, options) => {
    const surface = within(screen.getByTestId('capture-surface', { includeHiddenElements: true }));
    labels.push({
      qrValue: surface.UNSAFE_queryByType(QRCode)?.props.value,
      lines: surface.UNSAFE_getAllByType(SvgText).map(text => text.props.children),
    });
    return captureView(view, options);
  });

  return labels;
}

export function loadPrintedPdf({ printer, temporaryFiles }: FakeDependencies) {
  const [{ filePath }] = printer.printPdf.mock.lastCall;
  return PDFDocument.load(temporaryFiles.files.get(filePath));
}

export function getPageSizesMm(pdf: PDFDocument) {
  const convertToMm = (points: number) => Math.round((points * 25.4) / 72);

  return pdf.getPages().map(page => [convertToMm(page.getWidth()), convertToMm(page.getHeight())]);
}

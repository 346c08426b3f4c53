import RNPrint from 'react-native-print';

import { nativePrinter } from '../../../src/services/native/nativePrinter';

jest.mock('react-native-print', () => ({ print: jest.fn() }));

const request = { filePath: '/cache/IT-00042.pdf', jobName: 'IT-00042', isLandscape: false };

it('passes a path without a URL scheme, and the orientation even when portrait', async () => {
  await nativePrinter.printPdf(request);

  expect(RNPrint.print).toHaveBeenLastCalledWith({
    filePath: '/cache/IT-00042.pdf',
    jobName: 'IT-00042',
    isLandscape: false,
  });
});

it('resolves when iOS reports a cancelled dialog with null', async () => {
  jest.mocked(RNPrint.print).mockResolvedValueOnce(null);

  await expect(nativePrinter.printPdf(request)).resolves.toBeUndefined();
});

it('rejects when the platform cannot read the file', async () => {
  jest.mocked(RNPrint.print).mockRejectedValueOnce(new Error('File not found'));

  await expect(nativePrinter.printPdf(request)).rejects.toThrow('File not found');
});

import RNPrint from 'react-native-print';

import type { Printer } from '../device/Printer';

export const nativePrinter: Printer = {
  async printPdf({ filePath, jobName, isLandscape }) {
    // Neither platform reads a file:// URL here, and iOS reuses the last `isLandscape` if omitted.
    await RNPrint.print({ filePath, jobName, isLandscape });
  },
};

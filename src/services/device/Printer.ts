interface PrintRequest {
  /** A path returned by `TemporaryFiles.writeFile`. */
  filePath: string;
  jobName: string;
  isLandscape: boolean;
}

export interface Printer {
  /** Opens the system print dialog. Also resolves on cancel, which Android reports as success. */
  printPdf: (request: PrintRequest) => Promise<void>;
}

export interface ShareRequest {
  /** A path returned by `TemporaryFiles.writeFile`. */
  filePath: string;
  mimeType: 'image/png' | 'application/pdf';
}

export interface ShareSheet {
  /** Opens the system share sheet. Also resolves on cancel. */
  shareFile: (request: ShareRequest) => Promise<void>;
}

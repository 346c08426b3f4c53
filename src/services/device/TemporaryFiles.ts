export interface TemporaryFiles {
  /** Resolves to the absolute path, without a URL scheme, of a new file named `fileName`. */
  writeFile: (fileName: string, base64Content: string) => Promise<string>;
  removeAllFiles: () => Promise<void>;
}

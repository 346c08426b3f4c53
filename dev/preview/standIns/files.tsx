import type { AppDependencies } from '../../../src/services/AppDependencies';
import { FilePreview } from '../simulator/FilePreview';
import { showSystemSheet } from '../simulator/systemSheet';

type FileDependencies = Pick<AppDependencies, 'temporaryFiles' | 'shareSheet' | 'printer'>;

/** Keeps temporary files in memory. Sharing or printing one shows it and offers a download. */
export function createFileDependencies(): FileDependencies {
  const base64ContentByPath = new Map<string, string>();

  async function showFile(title: string, filePath: string, mimeType: string): Promise<void> {
    const base64Content = base64ContentByPath.get(filePath);
    if (base64Content === undefined) {
      throw new Error(`No temporary file exists at filePath ${filePath}`);
    }

    const response = await fetch(`data:${mimeType};base64,${base64Content}`);
    const url = URL.createObjectURL(await response.blob());
    const fileName = filePath.slice(filePath.lastIndexOf('/') + 1);

    await showSystemSheet(title, <FilePreview fileName={fileName} mimeType={mimeType} url={url} />);
    URL.revokeObjectURL(url);
  }

  return {
    temporaryFiles: {
      writeFile: (fileName, base64Content) => {
        const filePath = `/cache/${fileName}`;
        base64ContentByPath.set(filePath, base64Content);
        return Promise.resolve(filePath);
      },
      removeAllFiles: () => Promise.resolve(base64ContentByPath.clear()),
    },
    shareSheet: {
      shareFile: ({ filePath, mimeType }) => showFile('Share sheet', filePath, mimeType),
    },
    printer: { printPdf: ({ filePath }) => showFile('Print dialog', filePath, 'application/pdf') },
  };
}

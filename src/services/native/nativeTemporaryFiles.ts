import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import uuid from 'react-native-uuid';

import type { TemporaryFiles } from '../device/TemporaryFiles';

/** The cache directory is the only private one that react-native-share's FileProvider exposes. */
const ROOT_DIRECTORY = `${CachesDirectoryPath}/labels`;

/**
 * Android reports a share as finished when the user picks an app, which may read the file much
 * later, for example when a queued upload starts.
 */
const RETENTION_MS = 24 * 60 * 60 * 1000;

export const nativeTemporaryFiles: TemporaryFiles = {
  async writeFile(fileName, base64Content) {
    // One directory per file, so that a repeated `fileName` cannot overwrite a file still in use.
    const directory = `${ROOT_DIRECTORY}/${uuid.v4()}`;
    const filePath = `${directory}/${fileName}`;
    await mkdir(directory);

    await removeExpiredFiles().catch((error: unknown) => {
      console.warn(`Failed to remove expired files from ${ROOT_DIRECTORY}`, error);
    });

    await writeFile(filePath, base64Content, 'base64');
    return filePath;
  },

  async removeAllFiles() {
    if (await exists(ROOT_DIRECTORY)) {
      await unlink(ROOT_DIRECTORY);
    }
  },
};

async function removeExpiredFiles(): Promise<void> {
  const entries = await readDir(ROOT_DIRECTORY);
  const expiredEntries = entries.filter(
    ({ mtime }) => mtime && Date.now() - mtime.getTime() > RETENTION_MS,
  );

  await Promise.all(expiredEntries.map(({ path }) => unlink(path)));
}

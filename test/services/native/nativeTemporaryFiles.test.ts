import { exists, mkdir, readDir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { subHours } from 'date-fns';
import { dirname } from 'node:path';

import { nativeTemporaryFiles } from '../../../src/services/native/nativeTemporaryFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(readDir).mockResolvedValue([]);
});

describe('writeFile', () => {
  it('writes the decoded content under the given name in the cache directory', async () => {
    const filePath = await nativeTemporaryFiles.writeFile('A-1.png', 'AAEC');

    expect(filePath).toMatch(/^\/cache\/labels\/[^/]+\/A-1\.png$/);
    expect(mkdir).toHaveBeenCalledWith(dirname(filePath));
    expect(writeFile).toHaveBeenCalledWith(filePath, 'AAEC', 'base64');
  });

  it('does not overwrite an earlier file with the same name', async () => {
    const firstPath = await nativeTemporaryFiles.writeFile('A-1.png', 'AAEC');
    const secondPath = await nativeTemporaryFiles.writeFile('A-1.png', 'AwQF');

    expect(secondPath).not.toBe(firstPath);
  });

  it('removes only the files that are older than 24 hours', async () => {
    jest.mocked(readDir).mockResolvedValue([
      { path: '/cache/labels/expired', mtime: subHours(new Date(), 25) },
      { path: '/cache/labels/recent', mtime: subHours(new Date(), 23) },
    ]);

    await nativeTemporaryFiles.writeFile('A-1.png', 'AAEC');

    expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/labels/expired']]);
  });

  it('logs a failed clean-up and still writes the file', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.mocked(readDir).mockRejectedValue(new Error('EACCES'));

    await nativeTemporaryFiles.writeFile('A-1.png', 'AAEC');

    expect(warn).toHaveBeenCalledTimes(1);
    expect(writeFile).toHaveBeenCalledTimes(1);
  });
});

describe('removeAllFiles', () => {
  it('removes the label directory and no other cache content', async () => {
    jest.mocked(exists).mockResolvedValue(true);

    await nativeTemporaryFiles.removeAllFiles();

    expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/labels']]);
  });

  it('does not unlink a missing directory, which the library rejects', async () => {
    jest.mocked(exists).mockResolvedValue(false);

    await nativeTemporaryFiles.removeAllFiles();

    expect(unlink).not.toHaveBeenCalled();
  });
});

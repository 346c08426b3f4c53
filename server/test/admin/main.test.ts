import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { SERVER_DIRECTORY } from '../support/serverProcess.js';
import { setUpCli } from './support/cli.js';

const { url, workingDirectory, listAssets } = await setUpCli();

function runNpmScript(args) {
  return promisify(execFile)('npm', ['run', '--prefix', SERVER_DIRECTORY, 'admin', '--', ...args], {
    cwd: workingDirectory,
    env: { ...process.env, DATABASE_URL: url },
  });
}

it('resolves a relative path against the directory in which npm was run', async () => {
  await writeFile(path.join(workingDirectory, 'assets.csv'), 'code\nA-1');

  await runNpmScript(['asset', 'import', 'assets.csv', '--org', 'acme']);

  expect(await listAssets()).toMatchObject([{ code: 'A-1' }]);
});

it('exits with code 1 after a mistake', async () => {
  const result = runNpmScript(['user', 'list', '--org', 'globex']);

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('globex'),
  });
});

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeEach } from 'vitest';
import { runCli } from '../../../src/admin/runCli.js';
import { insertOrganisation } from '../../support/records.js';
import { setUpTestDatabase } from '../../support/testDatabase.js';

/** The id of the organisation "acme". */
export const ORG_ID = '00000000-0000-4000-8000-000000000001';

/**
 * Runs the CLI in this process, on a database and a working directory of the test file's own.
 * Each test starts with nothing but the empty organisation "acme".
 */
export async function setUpCli() {
  const { url, pool } = await setUpTestDatabase();
  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'tagbeam-admin-'));

  beforeEach(async () => {
    await pool.query('DELETE FROM assets; DELETE FROM users; DELETE FROM organisations');
    await insertOrganisation(pool, { id: ORG_ID, slug: 'acme' });
  });
  afterAll(() => rm(workingDirectory, { recursive: true }));

  async function runAdmin(args, { input = '', env = { DATABASE_URL: url } } = {}) {
    const stdin = Readable.from([input]);
    const stdout = new PassThrough();
    const stderr = new PassThrough();
    const outputs = Promise.all([buffer(stdout), buffer(stderr)]);

    const exitCode = await runCli(args, { env, workingDirectory, stdin, stdout, stderr });
    stdout.end();
    stderr.end();

    const [stdoutText, stderrText] = (await outputs).map(String);
    return { exitCode, stdout: stdoutText, stderr: stderrText };
  }

  async function listAssets(orgId = ORG_ID) {
    const { rows } = await pool.query('SELECT * FROM assets WHERE org_id = $1 ORDER BY code', [
      orgId,
    ]);
    return rows;
  }

  /** Imports into "acme". The result includes the organisation's assets afterwards. */
  async function importFile(fileName, content, options = []) {
    await writeFile(path.join(workingDirectory, fileName), content);
    const result = await runAdmin(['asset', 'import', fileName, '--org', 'acme', ...options]);
    return { ...result, assets: await listAssets() };
  }

  function importCsv(lines, options = []) {
    return importFile('assets.csv', lines.join('\n'), options);
  }

  return { url, pool, workingDirectory, runAdmin, listAssets, importFile, importCsv };
}

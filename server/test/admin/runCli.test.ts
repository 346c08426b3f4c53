import { expect, it, onTestFinished } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../support/postgres.js';
import { setUpCli } from './support/cli.js';

const { runAdmin } = await setUpCli();

it.each([
  'org create',
  'org update',
  'org list',
  'user create',
  'user update',
  'user list',
  'user disable',
  'user enable',
  'user reset-password',
  'user revoke-sessions',
  'asset import',
  'asset export',
  'asset delete',
])('shows an example in the help of "%s" without a database', async command => {
  const { exitCode, stdout } = await runAdmin([...command.split(' '), '--help'], { env: {} });

  expect(exitCode).toBe(0);
  expect(stdout).toContain(`Examples:\n  npm run admin -- ${command}`);
});

it('reports a usage error in one line with exit code 1', async () => {
  const result = await runAdmin(['user', 'list']);

  expect(result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: "error: required option '--org <slug>' not specified\n",
  });
});

it('reports an unknown organisation in one line with exit code 1', async () => {
  const result = await runAdmin(['user', 'list', '--org', 'globex']);

  expect(result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'error: No organisation has the slug "globex". "org list" shows all slugs.\n',
  });
});

it('asks for DATABASE_URL when it is not set', async () => {
  const { stderr } = await runAdmin(['org', 'list'], { env: {} });

  expect(stderr).toMatch(/^error: DATABASE_URL must be set.*\n$/);
});

it('asks for the migrations on an unmigrated database', async () => {
  const databaseName = await createDatabase();
  onTestFinished(() => dropDatabase(databaseName));

  const { stderr } = await runAdmin(['org', 'list'], {
    env: { DATABASE_URL: getDatabaseUrl(databaseName) },
  });

  expect(stderr).toContain('npm run migrate');
});

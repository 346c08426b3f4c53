import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { prepareDevDatabase } from './environment/devDatabase';
import { probePort, waitForResponse } from './environment/ports';
import { assertServerInstalled, SERVER_DIRECTORY } from './environment/serverCommands';
import { reportFailure } from './environment/SetupError';
import { accounts, SAMPLE_PASSWORD } from './sampleData/accounts';

const API_PORT = Number(process.env.API_PORT ?? 4000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
const API_URL = `http://127.0.0.1:${API_PORT}`;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

function startProcesses(databaseUrl: string, hasMetro: boolean): Promise<unknown> {
  const api = {
    name: 'api',
    command: 'npm run --silent dev',
    cwd: SERVER_DIRECTORY,
    env: {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: API_PORT,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    },
  };
  const preview = {
    name: 'preview',
    command: `vite dev/preview --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort`,
    env: { API_URL },
  };
  const metro = { name: 'metro', command: 'react-native start --no-interactive' };

  const commands = hasMetro ? [api, preview, metro] : [api, preview];
  return concurrently(commands, { prefixColors: ['auto'] }).result;
}

function printSummary(hasMetro: boolean): void {
  const loginLines = Object.values(accounts).map(
    account => `    ${account.email.padEnd(28)}${account.description}`,
  );

  console.log(`
  Tagbeam is running. Ctrl-C stops it.

    Preview  http://localhost:${PREVIEW_PORT}
    API      http://localhost:${API_PORT}
    Metro    ${hasMetro ? 'http://localhost:8081' : 'not started'}

  Test logins (password: ${SAMPLE_PASSWORD})

${loginLines.join('\n')}
`);
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { 'no-metro': { type: 'boolean' } } });
  const hasMetro = !values['no-metro'];

  assertServerInstalled();
  const databaseUrl = await prepareDevDatabase();
  await probePort(API_PORT);
  await probePort(PREVIEW_PORT);

  // concurrently has already printed the exit code of each process.
  startProcesses(databaseUrl, hasMetro).then(
    () => process.exit(0),
    () => process.exit(1),
  );

  await waitForResponse(`${API_URL}/health`);
  await waitForResponse(PREVIEW_URL);
  printSummary(hasMetro);
}

main().catch(reportFailure);

import { expect, it } from 'vitest';
import { setUpCli } from '../support/cli.js';

const { importCsv } = await setUpCli();

it.each([
  ['--map', 'Site=place', 'After "=" must come one of: code, name,'],
  ['--status-map', 'Sold', 'After "=" must come one of: in_use, in_storage,'],
  ['--currency', '£', 'It must be a three-letter code such as GBP.'],
  ['--date-order', 'dmy', 'Allowed choices are day-first, month-first, year-first.'],
  ['--encoding', 'ansi', 'It must be an encoding such as windows-1252 or utf-16le.'],
])('refuses %s %s, and says what is valid', async (option, value, expectedMessage) => {
  const { stderr } = await importCsv(['code', 'A-1'], [option, value]);

  expect(stderr).toContain(expectedMessage);
});

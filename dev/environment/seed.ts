import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'csv-stringify/sync';

import { SAMPLE_PASSWORD } from '../sampleData/accounts';
import { sampleOrganisations } from '../sampleData/organisations';
import type { Account, AssetRow, Organisation } from '../sampleData/types';
import { runAdminCommand } from './serverCommands';

function formatOptions(options: Record<string, string | null | undefined>): string[] {
  return Object.entries(options).flatMap(([name, value]) => (value ? [`--${name}`, value] : []));
}

export async function createAccount(
  databaseUrl: string,
  slug: string,
  account: Account,
): Promise<void> {
  const { email, name, department, isDisabled } = account;
  const options = formatOptions({ org: slug, email, name, department });

  await runAdminCommand(
    databaseUrl,
    ['user', 'create', ...options, '--password-stdin'],
    SAMPLE_PASSWORD,
  );
  if (isDisabled) {
    await runAdminCommand(databaseUrl, ['user', 'disable', '--email', email]);
  }
}

async function importAssets(databaseUrl: string, slug: string, assets: AssetRow[]): Promise<void> {
  const columns = [...new Set(assets.flatMap(asset => Object.keys(asset)))];
  const directory = await mkdtemp(path.join(tmpdir(), 'tagbeam-seed-'));
  const filePath = path.join(directory, 'assets.csv');

  try {
    await writeFile(filePath, stringify(assets, { columns, header: true }));
    await runAdminCommand(databaseUrl, ['asset', 'import', filePath, '--org', slug]);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Creates an organisation with its accounts and assets through the admin CLI. */
export async function seedOrganisation(
  databaseUrl: string,
  organisation: Organisation,
): Promise<void> {
  const { slug, name, labelFooter, accounts, assets } = organisation;
  const options = formatOptions({ slug, name, 'label-footer': labelFooter });

  await runAdminCommand(databaseUrl, ['org', 'create', ...options]);
  await Promise.all(accounts.map(account => createAccount(databaseUrl, slug, account)));
  if (assets.length > 0) {
    await importAssets(databaseUrl, slug, assets);
  }
}

/** Adds the test logins too, so call it only on a database that was created for them. */
export async function seedSampleData(databaseUrl: string): Promise<void> {
  for (const organisation of sampleOrganisations) {
    await seedOrganisation(databaseUrl, organisation);
  }
}

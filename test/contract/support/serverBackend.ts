import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

import { getRunUrl } from '../../../dev/automation/runEnvironment';
import { accounts, SAMPLE_PASSWORD } from '../../../dev/sampleData/accounts';
import { seedOrganisation } from '../../../dev/environment/seed';
import type { AssetRow } from '../../../dev/sampleData/types';
import { createHttpApiClient } from '../../../src/services/api/httpApiClient';
import type { Asset } from '../../../src/types/api';
import { STAFF_PROFILE } from '../../fakes/records';
import { ASSETS } from './assets';
import type { BackendFactory } from './Backend';

const SET_ACTIVE_SQL = 'UPDATE users SET active = $2 WHERE email = $1';

const EXPIRE_TOKENS_SQL = `
  UPDATE access_tokens SET expires_at = now()
  FROM sessions JOIN users ON users.id = user_id
  WHERE sessions.id = session_id AND email = $1`;

function convertToRow(asset: Asset): AssetRow {
  return {
    code: asset.code,
    name: asset.name,
    serial_number: asset.serialNumber,
    brand: asset.brand,
    model: asset.model,
    category: asset.category,
    status: asset.status,
    condition: asset.condition,
    location: asset.location,
    assigned_to: asset.assignedTo?.name,
    department: asset.assignedTo?.department,
    assigned_at: asset.assignedAt,
    purchase_date: asset.purchaseDate,
    purchase_cost: asset.purchaseCost,
    currency: asset.currency,
    order_ref: asset.orderRef,
    supplier_name: asset.supplierName,
    supplier_contact: asset.supplierContact,
    warranty_end: asset.warrantyEnd,
    barcode_values: asset.barcodeValues.join('|'),
    updated_at: asset.updatedAt,
  };
}

async function runSql(sql: string, values: unknown[]) {
  const client = new Client(getRunUrl('E2E_DATABASE_URL'));
  await client.connect();
  await client.query(sql, values).finally(() => client.end());
}

/** Creates an organisation on the real server, for the tests of one worker process. */
export async function seedServerBackend(): Promise<BackendFactory> {
  const slug = randomUUID();
  const email = `${slug}@contract.example`;
  const { displayName, department, organisation } = STAFF_PROFILE;

  await seedOrganisation(getRunUrl('E2E_DATABASE_URL'), {
    ...organisation,
    slug,
    accounts: [{ email, name: displayName, department }],
    assets: ASSETS.map(convertToRow),
  });

  return async () => {
    await runSql(SET_ACTIVE_SQL, [email, true]);

    return {
      api: createHttpApiClient(),
      serverUrl: getRunUrl('E2E_API_URL'),
      credentials: { email, password: SAMPLE_PASSWORD },
      otherCredentials: { email: accounts.emptyOrganisation.email, password: SAMPLE_PASSWORD },
      disableAccount: () => runSql(SET_ACTIVE_SQL, [email, false]),
      expireTokens: () => runSql(EXPIRE_TOKENS_SQL, [email]),
    };
  };
}

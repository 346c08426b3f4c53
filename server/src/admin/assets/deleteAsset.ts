import type pg from 'pg';
import { CommandError } from '../cli/CommandError.js';

export async function deleteAsset(client: pg.Client, orgId: string, code: string): Promise<void> {
  const { rowCount } = await client.query('DELETE FROM assets WHERE org_id = $1 AND code = $2', [
    orgId,
    code,
  ]);

  if (rowCount === 0) {
    throw new CommandError(`No asset has the code "${code}". Codes are case-sensitive.`);
  }
}

import type { Database } from '../../database/database.js';
import { ASSET_COLUMNS_SQL } from './columns.js';
import type { Asset } from './schemas.js';

const FIND_ASSET_SQL = `SELECT ${ASSET_COLUMNS_SQL} FROM assets WHERE org_id = $1 AND id = $2`;

const LIST_RECENT_ASSETS_SQL = `
  SELECT ${ASSET_COLUMNS_SQL}
  FROM assets
  WHERE org_id = $1
  ORDER BY updated_at DESC, code
  LIMIT $2`;

interface AssetRepository {
  findAsset(orgId: string, assetId: string): Promise<Asset | undefined>;
  listRecentAssets(orgId: string, assetCount: number): Promise<Asset[]>;
}

export function createAssetRepository(database: Database): AssetRepository {
  return {
    async findAsset(orgId, assetId) {
      const { rows } = await database.query<Asset>({
        name: 'find-asset',
        text: FIND_ASSET_SQL,
        values: [orgId, assetId],
      });
      return rows[0];
    },

    async listRecentAssets(orgId, assetCount) {
      const { rows } = await database.query<Asset>({
        name: 'list-recent-assets',
        text: LIST_RECENT_ASSETS_SQL,
        values: [orgId, assetCount],
      });
      return rows;
    },
  };
}

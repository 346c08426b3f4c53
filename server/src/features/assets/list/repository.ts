import { hash } from 'node:crypto';
import type pg from 'pg';
import type { Database } from '../../../database/database.js';
import { ASSET_COLUMNS_SQL } from '../columns.js';
import { type Asset, MAX_ITEM_COUNT } from '../schemas.js';
import { decodeCursor, encodeCursor } from './cursor.js';
import type { AssetListResponse, ListQuery } from './schemas.js';

interface ListRepository {
  listAssets(orgId: string, query: ListQuery): Promise<AssetListResponse>;
}

function buildStatement(orgId: string, query: ListQuery): pg.QueryConfig {
  const { status, location, warrantyEndFrom, warrantyEndTo, cursor } = query;
  const hasWarrantyRange = Boolean(warrantyEndFrom ?? warrantyEndTo);
  const sortColumn = hasWarrantyRange ? 'warranty_end' : 'name_lc';

  const values: unknown[] = [];
  function bindValue(value: unknown): string {
    values.push(value);
    return `$${values.length}`;
  }

  const conditions = [`org_id = ${bindValue(orgId)}`];
  if (status) {
    conditions.push(`status = ${bindValue(status)}`);
  }
  if (location) {
    conditions.push(`location = ${bindValue(location)}`);
  }
  if (hasWarrantyRange) {
    conditions.push(
      `warranty_end >= ${bindValue(warrantyEndFrom ?? '-infinity')}`,
      `warranty_end <= ${bindValue(warrantyEndTo ?? 'infinity')}`,
      `status NOT IN ('retired', 'lost')`,
    );
  }
  if (cursor) {
    const { code, name, warrantyEnd } = decodeCursor(cursor);
    const sortValue = hasWarrantyRange
      ? bindValue(warrantyEnd)
      : `normalise_search_text(${bindValue(name)})`;
    conditions.push(`(${sortColumn}, code) > (${sortValue}, ${bindValue(code)})`);
  }

  const text = `
    SELECT ${ASSET_COLUMNS_SQL}
    FROM assets
    WHERE ${conditions.join(' AND ')}
    ORDER BY ${sortColumn}, code
    LIMIT ${MAX_ITEM_COUNT + 1}`;

  // Each combination of filters is a prepared statement of its own.
  return { name: `list-assets-${hash('sha256', text, 'base64url')}`, text, values };
}

export function createListRepository(database: Database): ListRepository {
  return {
    async listAssets(orgId, query) {
      const { rows } = await database.query<Asset>(buildStatement(orgId, query));

      const items = rows.slice(0, MAX_ITEM_COUNT);
      const lastItem = items.at(-1);
      const hasMore = rows.length > items.length;

      return { items, nextCursor: hasMore && lastItem ? encodeCursor(lastItem) : null };
    },
  };
}

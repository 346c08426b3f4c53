import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { getSearchFieldValue } from '../../src/domain/search';
import { ApiError } from '../../src/services/api/ApiError';
import type {
  Asset,
  AssetListQuery,
  AssetListResponse,
  LookupResponse,
  MatchedField,
  SearchQuery,
  SearchResponse,
  Stats,
} from '../../src/types/api';
import { formatIsoDate } from '../../src/utils/formatDate';

const PAGE_SIZE = 50;
const MIN_SUBSTRING_LENGTH = 3;
const ALL_FIELDS: MatchedField[] = ['code', 'name', 'serial', 'brand', 'model'];

export function computeStats(assets: Asset[], today: string): Stats {
  const byStatus = { in_use: 0, in_storage: 0, under_repair: 0, retired: 0, lost: 0 };
  for (const asset of assets) {
    byStatus[asset.status] += 1;
  }

  const warrantyEndTo = formatIsoDate(addDays(parseISO(today), 30));
  return {
    total: assets.length,
    byStatus,
    expiringWarrantyCount: filterAssets(assets, { warrantyEndFrom: today, warrantyEndTo }).length,
    updatedAt: findRecentAssets(assets, 1)[0]?.updatedAt ?? new Date().toISOString(),
  };
}

export function findRecentAssets(assets: Asset[], count: number): Asset[] {
  return [...assets]
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt) || a.code.localeCompare(b.code))
    .slice(0, count);
}

export function searchAssets(assets: Asset[], query: SearchQuery): SearchResponse {
  if (query.match === 'contains' && query.q.trim().length < MIN_SUBSTRING_LENGTH) {
    throw new ApiError('invalid_request', `q is too short for a substring search: "${query.q}"`);
  }

  const term = normaliseText(query.q);
  const fields = query.field === 'all' ? ALL_FIELDS : [query.field];

  function matchesTerm(asset: Asset, field: MatchedField): boolean {
    const text = normaliseText(getSearchFieldValue(asset, field) ?? '');
    return query.match === 'contains' ? text.includes(term) : text.startsWith(term);
  }
  const getRank = (asset: Asset) => (normaliseText(asset.code) === term ? 0 : 1);

  const items = assets
    .map(asset => ({ ...asset, matchedFields: fields.filter(field => matchesTerm(asset, field)) }))
    .filter(item => item.matchedFields.length > 0)
    .sort((a, b) => getRank(a) - getRank(b) || compareNames(a, b));
  return { items: items.slice(0, query.limit), hasMore: items.length > query.limit };
}

/** Suggests for letter case and leading zeros only; the server's suite covers its other rules. */
export function lookUpAssets(assets: Asset[], scannedValue: string): LookupResponse {
  const value = scannedValue.trim();
  const items = [
    assets.filter(asset => asset.code === value),
    assets.filter(asset => asset.barcodeValues.map(expandUpcA).includes(expandUpcA(value))),
    assets.filter(asset => asset.serialNumber === value),
  ].find(matches => matches.length > 0);
  if (items) {
    return { items: items.sort(compareNames), suggestions: [] };
  }

  const simplifyCode = (code: string) => code.toLowerCase().replace(/^0+/, '');
  const suggestions = assets.filter(asset => simplifyCode(asset.code) === simplifyCode(value));
  return { items: [], suggestions };
}

export function listAssets(assets: Asset[], query: AssetListQuery): AssetListResponse {
  const items = filterAssets(assets, query).sort(
    query.warrantyEndFrom ? compareWarrantyEnds : compareNames,
  );
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + PAGE_SIZE;

  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

function filterAssets(assets: Asset[], query: AssetListQuery): Asset[] {
  const { status, location, warrantyEndFrom, warrantyEndTo } = query;
  if (warrantyEndFrom && warrantyEndTo) {
    return assets
      .filter(asset => asset.status !== 'retired' && asset.status !== 'lost')
      .filter(({ warrantyEnd: end }) => end && end >= warrantyEndFrom && end <= warrantyEndTo);
  }
  return assets
    .filter(asset => !status || asset.status === status)
    .filter(asset => !location || asset.location === location);
}

/** Returns a UPC-A value in its EAN-13 form, and any other value unchanged. */
function expandUpcA(value: string): string {
  return /^\d{12}$/.test(value) ? `0${value}` : value;
}

function compareNames(a: Asset, b: Asset): number {
  return a.name.localeCompare(b.name) || a.code.localeCompare(b.code);
}

function compareWarrantyEnds(a: Asset, b: Asset): number {
  return `${a.warrantyEnd} ${a.code}`.localeCompare(`${b.warrantyEnd} ${b.code}`);
}

function normaliseText(text: string): string {
  return text.trim().normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

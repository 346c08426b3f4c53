import type { Asset, MatchedField } from '../types/api';

export const MAX_RESULT_COUNT = 50;
export const MIN_TERM_LENGTH = 2;
export const MAX_TERM_LENGTH = 255;
const MIN_SUBSTRING_TERM_LENGTH = 3;

const ASSET_KEYS = {
  code: 'code',
  name: 'name',
  serial: 'serialNumber',
  brand: 'brand',
  model: 'model',
} as const satisfies Record<MatchedField, keyof Asset>;

export function getSearchFieldValue(asset: Asset, field: MatchedField): string | null {
  return asset[ASSET_KEYS[field]];
}

export function isSearchable(term: string): boolean {
  return countCodePoints(term) >= MIN_TERM_LENGTH;
}

export function needsSubstringSearch(term: string, prefixMatchCount: number): boolean {
  return countCodePoints(term) >= MIN_SUBSTRING_TERM_LENGTH && prefixMatchCount < MAX_RESULT_COUNT;
}

function countCodePoints(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

import type { SearchField } from '../types/api';

export const SEARCH_FIELDS: readonly SearchField[] = [
  'all',
  'code',
  'name',
  'serial',
  'brand',
  'model',
];

export const SEARCH_FIELD_LABELS: Record<SearchField, string> = {
  all: 'All',
  code: 'Code',
  name: 'Name',
  serial: 'Serial',
  brand: 'Brand',
  model: 'Model',
};

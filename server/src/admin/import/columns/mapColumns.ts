import { CommandError } from '../../cli/CommandError.js';
import type { AssetField } from '../../csvFormat/assetFields.js';
import { getAliasKey } from '../aliases.js';
import { quoteValue } from '../problems.js';
import type { Table } from '../readers/Table.js';
import { createFieldLookup, HEADER_ALIASES, type HeaderAlias } from './headerAliases.js';

export interface MappedColumn {
  index: number;
  header: string;
  field: AssetField;
}

/** Chooses one column for each field, except for barcode_values, which takes all of its columns. */
export function mapColumns(table: Table, overrides: HeaderAlias[]): MappedColumn[] {
  const findField = createFieldLookup(overrides);
  const indexesByPriority = new Set([
    ...overrides.map(alias => getColumnIndex(table, alias.text, '--map')),
    ...HEADER_ALIASES.flatMap(alias => findColumnIndexes(table, alias.text)),
  ]);

  const columns: MappedColumn[] = [];
  for (const index of indexesByPriority) {
    const header = table.headers[index] ?? '';
    const field = findField(header) ?? 'ignore';
    const isAvailable =
      field === 'barcode_values' || !columns.some(column => column.field === field);
    if (field !== 'ignore' && isAvailable) {
      columns.push({ index, header, field });
    }
  }
  return columns.toSorted((first, second) => first.index - second.index);
}

export function getCodeColumn(table: Table, columns: MappedColumn[]): MappedColumn {
  const codeColumn = columns.find(column => column.field === 'code');
  if (!codeColumn) {
    throw new CommandError(
      `No column holds the asset code. Name it with --map "HEADER=code". ${describeHeaders(table)}`,
    );
  }
  return codeColumn;
}

/** Resolves a header that the option `optionName` refers to. */
export function getColumnIndex(table: Table, header: string, optionName: string): number {
  const [index] = findColumnIndexes(table, header);
  if (index === undefined) {
    throw new CommandError(
      `${optionName} names the column "${header}", which the file lacks. ${describeHeaders(table)}`,
    );
  }
  return index;
}

function findColumnIndexes(table: Table, header: string): number[] {
  const key = getAliasKey(header);
  return table.headers.flatMap((text, index) => (getAliasKey(text) === key ? [index] : []));
}

function describeHeaders({ headers, headerRowNumber }: Table): string {
  const quotedHeaders = headers.filter(header => header !== '').map(quoteValue);
  return `Row ${headerRowNumber} has ${quotedHeaders.join(', ')}.`;
}

import { formatCount, formatNumber, formatTable } from '../cli/output.js';
import type { Column } from './cells/createCellParser.js';
import { FALLBACKS } from './database/fallbacks.js';
import type { PlanSummary } from './database/summarisePlan.js';
import type { ImportOptions } from './options.js';
import { quoteValue } from './problems.js';
import type { Table } from './readers/Table.js';
import type { SkippedRowKind } from './rows/skippedRows.js';

export interface ImportReport {
  table: Table;
  columns: Column[];
  skippedRowCounts: Map<SkippedRowKind, number>;
  summary: PlanSummary;
}

export function formatReport(report: ImportReport, options: ImportOptions): string {
  const { table, columns, skippedRowCounts, summary } = report;

  return [
    `Read ${table.description} with its header in row ${table.headerRowNumber}.`,
    formatMappedColumns(columns),
    ...formatIgnoredColumns(table.headers, columns),
    ...[...skippedRowCounts].map(([kind, count]) => `Skipped ${formatCount(count, kind)}.`),
    ...formatFallbacks(summary),
    '',
    ...formatOutcome(summary, options),
  ].join('\n');
}

function formatMappedColumns(columns: Column[]): string {
  const rows = columns.map(({ header, field, detector }) => {
    const format = detector?.settledFormat;
    return [header, format ? `${field} (${format.description})` : field];
  });
  return formatTable(['Column', 'Read as'], rows);
}

function formatIgnoredColumns(headers: string[], columns: Column[]): string[] {
  const mappedIndexes = columns.map(column => column.index);
  const ignoredHeaders = headers.filter((_header, index) => !mappedIndexes.includes(index));

  const names = ignoredHeaders
    .filter(header => header !== '')
    .map(header => {
      const isRepeat = columns.some(column => column.header === header);
      return isRepeat ? `another ${quoteValue(header)}` : quoteValue(header);
    });

  const unnamedCount = ignoredHeaders.length - names.length;
  if (unnamedCount > 0) {
    names.push(`${formatNumber(unnamedCount)} with no header`);
  }
  return names.length > 0 ? [`Ignored columns: ${names.join(', ')}.`] : [];
}

function formatFallbacks({ fallbackCounts }: PlanSummary): string[] {
  return FALLBACKS.flatMap(({ field, description }) => {
    const count = fallbackCounts.get(field);
    return count ? [`No ${field} for ${formatCount(count, 'asset')}: used ${description}.`] : [];
  });
}

function formatOutcome(summary: PlanSummary, { org, dryRun, prune }: ImportOptions): string[] {
  const { createdCount, updatedCount, unchangedCount, absentCount } = summary;
  const assets = formatCount(createdCount + updatedCount + unchangedCount, 'asset');
  const counts = [
    `${formatNumber(createdCount)} created`,
    `${formatNumber(updatedCount)} updated`,
    `${formatNumber(unchangedCount)} unchanged`,
    `${formatNumber(absentCount)} absent${prune ? ' and deleted' : ''}`,
  ];

  const lines = [
    `${dryRun ? 'Would import' : 'Imported'} ${assets} into ${org}: ${counts.join(', ')}.`,
  ];
  if (absentCount > 0 && !prune) {
    lines.push('Assets that are absent from the file are kept. Pass --prune to delete them.');
  }
  if (dryRun) {
    lines.push('Dry run: nothing was written.');
  }
  return lines;
}

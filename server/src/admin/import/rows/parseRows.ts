import { formatCount } from '../../cli/output.js';
import type { Column } from '../columns/detectFormats.js';
import { MAX_PROBLEM_COUNT } from '../limits.js';
import type { ImportOptions } from '../options.js';
import type { Problem } from '../problems.js';
import type { ProgressLogger } from '../progress.js';
import type { Table } from '../readers/openTable.js';
import { createRowParser, type ParsedRow } from './createRowParser.js';
import { findSkippedRowKind, type SkippedRowKind } from './skippedRows.js';

const PROGRESS_ROW_INTERVAL = 100_000;

/** `problems` and `skippedRowCounts` are complete once `rows` has been consumed. */
interface ParseResult {
  rows: AsyncIterable<ParsedRow>;
  problems: Problem[];
  skippedRowCounts: Map<SkippedRowKind, number>;
}

export function parseRows(
  table: Table,
  columns: Column[],
  options: ImportOptions,
  logProgress: ProgressLogger,
): ParseResult {
  const parseRow = createRowParser(table, columns, options);
  const problems: Problem[] = [];
  const skippedRowCounts = new Map<SkippedRowKind, number>();

  async function* generateRows(): AsyncIterable<ParsedRow> {
    for await (const row of table.readDataRows()) {
      if (row.rowNumber % PROGRESS_ROW_INTERVAL === 0) {
        logProgress(`Checked ${formatCount(row.rowNumber, 'row')}`);
      }

      const skippedKind = findSkippedRowKind(row.cells, table.headers);
      if (skippedKind) {
        skippedRowCounts.set(skippedKind, (skippedRowCounts.get(skippedKind) ?? 0) + 1);
        continue;
      }

      const parsedRow = parseRow(row);
      problems.push(...parsedRow.problems);
      if (problems.length >= MAX_PROBLEM_COUNT) {
        return;
      }
      yield parsedRow;
    }
  }

  return { rows: generateRows(), problems, skippedRowCounts };
}

import { formatCount } from '../../cli/output.js';
import type { Column } from '../cells/createCellParser.js';
import { getCodeColumn } from '../columns/mapColumns.js';
import { MAX_PROBLEM_COUNT } from '../limits.js';
import type { ImportOptions } from '../options.js';
import type { Problem } from '../problems.js';
import type { ProgressLogger } from '../progress.js';
import type { Row } from '../readers/Sheet.js';
import { readColumn, type Table } from '../readers/Table.js';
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
  const codeColumn = getCodeColumn(table, columns);
  const parseRow = createRowParser(table, columns, options.barcodeTemplate ?? []);
  const problems: Problem[] = [];
  const skippedRowCounts = new Map<SkippedRowKind, number>();

  /** Reads ahead only for an ambiguous date or cost, so most files are read once. */
  async function parseWithLookahead(row: Row): Promise<ParsedRow> {
    let parsedRow = parseRow(row);

    for (const { index, detector } of columns) {
      if (detector?.needsScan) {
        await detector.scanColumn(readColumn(table, index));
        parsedRow = parseRow(row);
      }
    }
    return parsedRow;
  }

  async function* generateRows(): AsyncIterable<ParsedRow> {
    for await (const row of table.readDataRows()) {
      if (row.rowNumber % PROGRESS_ROW_INTERVAL === 0) {
        logProgress(`Checked ${formatCount(row.rowNumber, 'row')}`);
      }

      const skippedKind = findSkippedRowKind(row.cells, table.headers, codeColumn.index);
      if (skippedKind) {
        skippedRowCounts.set(skippedKind, (skippedRowCounts.get(skippedKind) ?? 0) + 1);
        continue;
      }

      const parsedRow = await parseWithLookahead(row);
      problems.push(...parsedRow.problems);
      if (problems.length >= MAX_PROBLEM_COUNT) {
        return;
      }
      yield parsedRow;
    }
  }

  return { rows: generateRows(), problems, skippedRowCounts };
}

/** Only .xlsx files have number cells. Their date cells arrive as ISO 8601 text. */
export type Cell = string | number;

export interface Row {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  cells: Cell[];
}

/** One way to read a file as rows: a worksheet of a workbook, or CSV with one delimiter. */
export interface Sheet {
  description: string;
  /** The first `HEADER_SEARCH_ROW_COUNT` rows. */
  leadingRows: Row[];
  /** Starts from the first row on every call. */
  readRows: () => AsyncIterable<Row> | Iterable<Row>;
}

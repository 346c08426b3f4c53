import type { Cell } from '../readers/Sheet.js';
import { InvalidCellError } from './InvalidCellError.js';

/** One way to write dates or costs. */
export interface CellFormat {
  /** Such as "day-first" or "decimal comma". */
  description: string;
  /** The command-line option that selects this format. */
  option: string;
  /** Returns undefined for a cell that is not in this format. */
  parse: (cell: Cell) => string | undefined;
}

/** Parses the cells of one column, and drops each format that a cell contradicts. */
export class FormatDetector {
  private hasAmbiguousCell = false;
  private hasScannedColumn = false;

  constructor(
    private readonly valueName: string,
    private formats: CellFormat[],
  ) {}

  get settledFormat(): CellFormat | undefined {
    return this.formats.length === 1 ? this.formats[0] : undefined;
  }

  /** True when a cell was ambiguous, and a cell further down may still settle the format. */
  get needsScan(): boolean {
    return this.hasAmbiguousCell && !this.hasScannedColumn;
  }

  /** Returns the value that all remaining formats agree on. */
  parseCell(cell: Cell): string {
    const [value, ...otherValues] = this.narrowFormats(cell);

    if (value === undefined) {
      const formatNote = this.settledFormat ? ` (${this.settledFormat.description})` : '';
      throw new InvalidCellError(`is not a valid ${this.valueName}${formatNote}.`);
    }
    if (otherValues.some(otherValue => otherValue !== value)) {
      this.hasAmbiguousCell = true;
      const options = this.formats.map(format => format.option).join(' or ');
      throw new InvalidCellError(`is ambiguous. Pass ${options}.`);
    }
    return value;
  }

  /** Reads `cells` until one format remains or they end. */
  async scanColumn(cells: AsyncIterable<Cell>): Promise<void> {
    this.hasScannedColumn = true;

    for await (const cell of cells) {
      this.narrowFormats(cell);
      if (this.settledFormat) {
        return;
      }
    }
  }

  /** Keeps the formats that match `cell`, and returns its value in each of them. */
  private narrowFormats(cell: Cell): string[] {
    const results = this.formats.map(format => format.parse(cell));
    const values = results.filter(result => result !== undefined);

    // A cell that matches no format says nothing about the column.
    if (values.length > 0) {
      this.formats = this.formats.filter((_format, index) => results[index] !== undefined);
    }
    return values;
  }
}

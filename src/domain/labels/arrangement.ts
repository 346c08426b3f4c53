import type { LabelDesign } from '../templates/labelTemplate';
import type { Box, Margins } from './geometry';
import type { LabelContent } from './labelContent';
import type { Paragraph } from './paragraphs';
import type { EncodedSymbol } from './symbols';
import type { TextLine } from './textLines';

export interface ArrangementInput {
  design: LabelDesign;
  content: LabelContent;
  symbol: EncodedSymbol;
  margins: Margins;
}

export interface Arrangement {
  moduleMm: number;
  /** Excludes the quiet zone. */
  symbolBox: Box;
  /** The symbol with its quiet zone. */
  quietZoneBox: Box;
  paragraphs: Paragraph[];
  textLines: TextLine[];
}

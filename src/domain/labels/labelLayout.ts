import type { LabelDesign, LabelField } from '../templates/labelTemplate';
import type { Arrangement } from './arrangement';
import { arrangeCode128Label } from './code128Arrangement';
import { DEFAULT_MARGINS, type Margins, type Size } from './geometry';
import { type LabelContent, PLACEHOLDER_ASSET } from './labelContent';
import { getTextItems } from './paragraphs';
import { arrangeQrLabel } from './qrArrangement';
import { canEncode, getRefusalReason } from './scannability';
import { type EncodedSymbol, encodeSymbol, MIN_MODULE_MM } from './symbols';

export interface LabelLayout extends Size, Omit<Arrangement, 'paragraphs'> {
  symbol: EncodedSymbol;
  isScannable: boolean;
  /** Fields that end in an ellipsis. */
  truncatedFields: LabelField[];
  /** Fields that have a value but no space. */
  omittedFields: LabelField[];
}

/** Positions the symbol and the text of one label. The symbol is given its space first. */
export function createLabelLayout(
  design: LabelDesign,
  content: LabelContent,
  margins: Margins,
): LabelLayout {
  const { codeType, fields, widthMm, heightMm } = design;
  const refusalReason = getRefusalReason(codeType, content.code);
  if (refusalReason) {
    throw new RangeError(`${codeType} cannot encode code "${content.code}": ${refusalReason}`);
  }

  const symbol = encodeSymbol(codeType, content.code);
  const arrangeLabel = codeType === 'qr' ? arrangeQrLabel : arrangeCode128Label;
  const { paragraphs, ...arrangement } = arrangeLabel({ design, content, symbol, margins });

  const findParagraph = (field: LabelField) => paragraphs.find(({ source }) => source === field);
  const hasValue = (field: LabelField) => getTextItems(content, [field]).length > 0;

  return {
    ...arrangement,
    widthMm,
    heightMm,
    symbol,
    isScannable: arrangement.moduleMm >= MIN_MODULE_MM,
    truncatedFields: fields.filter(field => findParagraph(field)?.isTruncated),
    omittedFields: fields.filter(field => hasValue(field) && !findParagraph(field)),
  };
}

/** For template previews: uses the placeholder code if `design` cannot encode `content.code`. */
export function createSampleLayout(design: LabelDesign, content: LabelContent): LabelLayout {
  const code = canEncode(design.codeType, content.code) ? content.code : PLACEHOLDER_ASSET.code;

  return createLabelLayout(design, { ...content, code }, DEFAULT_MARGINS);
}

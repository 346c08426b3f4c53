import type { LabelLayout } from '../../domain/labels/labelLayout';
import { MAX_CODE128_LENGTH, type ScannabilityReport } from '../../domain/labels/scannability';
import {
  type CodeType,
  LABEL_FIELD_NAMES,
  type LabelField,
} from '../../domain/templates/labelTemplate';

const MAX_LISTED_ITEM_COUNT = 5;

function formatList(items: string[]): string {
  const listedItems = items.slice(0, MAX_LISTED_ITEM_COUNT);
  const unlistedCount = items.length - listedItems.length;
  const lastItem = unlistedCount > 0 ? `${unlistedCount} more` : listedItems.pop();

  return [listedItems.join(', '), lastItem].filter(Boolean).join(' and ');
}

function formatFields(fields: LabelField[]): string {
  return formatList(fields.map(field => LABEL_FIELD_NAMES[field]));
}

export function describeRefusals({ refusedCodes }: ScannabilityReport): string | null {
  const { tooLong, unsupportedCharacter } = refusedCodes;
  const sentences: string[] = [];

  if (tooLong.length > 0) {
    sentences.push(
      `Code 128 cannot hold ${formatList(tooLong)}: the limit is ${MAX_CODE128_LENGTH} characters.`,
    );
  }
  if (unsupportedCharacter.length > 0) {
    sentences.push(
      `Code 128 cannot hold ${formatList(unsupportedCharacter)}: ` +
        'it has no accented or non-Latin characters.',
    );
  }

  return sentences.length > 0 ? `${sentences.join(' ')} Use QR instead.` : null;
}

export function describeDensity(report: ScannabilityReport, codeType: CodeType): string | null {
  const { denseCodes, requiredLengthMm } = report;
  if (denseCodes.length === 0) {
    return null;
  }

  const subject = `${formatList(denseCodes)} ${denseCodes.length === 1 ? 'is' : 'are'}`;
  const requiredSize = `${requiredLengthMm} mm ${codeType === 'qr' ? 'wide and high' : 'wide'}`;
  return `${subject} too dense to scan reliably. The label must be at least ${requiredSize}.`;
}

export function describeTextFit({ omittedFields, truncatedFields }: LabelLayout): string | null {
  const sentences: string[] = [];

  if (omittedFields.length > 0) {
    sentences.push(`No room on this label for ${formatFields(omittedFields)}.`);
  }
  if (truncatedFields.length > 0) {
    sentences.push(`Shortened to fit: ${formatFields(truncatedFields)}.`);
  }

  return sentences.length > 0 ? sentences.join(' ') : null;
}

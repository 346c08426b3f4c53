import { DEFAULT_MARGINS } from '../../../src/domain/labels/geometry';
import { checkScannability, getRefusalReason } from '../../../src/domain/labels/scannability';
import { buildDesign } from '../../support/labels/builders';

function checkCode128(codes, widthMm, margins = DEFAULT_MARGINS) {
  return checkScannability(buildDesign({ codeType: 'code128', widthMm }), codes, margins);
}

describe('getRefusalReason', () => {
  it.each([
    ['code128', 'A'.repeat(40), null],
    ['code128', 'A'.repeat(41), 'tooLong'],
    ['code128', 'A+B/50%#1 ^~', null],
    ['code128', 'BÜRO-01', 'unsupportedCharacter'],
    ['code128', 'A\tB', 'unsupportedCharacter'],
    ['qr', 'A'.repeat(100), null],
    ['qr', 'BÜRO-01', null],
  ])('for %s and %j returns %s', (codeType, code, expectedReason) => {
    expect(getRefusalReason(codeType, code)).toBe(expectedReason);
  });
});

describe('checkScannability', () => {
  it('accepts SYS000123 as Code 128 at 42 mm', () => {
    expect(checkCode128(['SYS000123'], 42).denseCodes).toEqual([]);
  });

  it('flags LAPTOP-HQ-2024-00042 as Code 128 at 50 mm', () => {
    expect(checkCode128(['LAPTOP-HQ-2024-00042'], 50).denseCodes).toEqual(['LAPTOP-HQ-2024-00042']);
  });

  it('requires the width of the longest dense code', () => {
    const report = checkCode128(['A'.repeat(40), 'A'.repeat(20)], 50);

    expect(report.requiredLengthMm).toBe(124);
  });

  it.each([
    [123, 1],
    [124, 0],
  ])('at %i mm flags %i codes of 40 letters', (widthMm, expectedCount) => {
    expect(checkCode128(['A'.repeat(40)], widthMm).denseCodes).toHaveLength(expectedCount);
  });

  it('adds margins wider than the quiet zone to the required width', () => {
    const report = checkCode128(['A'.repeat(40)], 124, { horizontalMm: 4, verticalMm: 1.5 });

    expect(report.requiredLengthMm).toBe(127);
  });

  it('flags a QR symbol whose modules are under 0.25 mm', () => {
    const code = '会'.repeat(100);
    const design = buildDesign({ codeType: 'qr', widthMm: 150, heightMm: 20 });

    const report = checkScannability(design, [code], DEFAULT_MARGINS);

    expect(report).toMatchObject({ denseCodes: [code], requiredLengthMm: 21 });
  });

  it('groups the refused codes of a batch by reason', () => {
    const longCode = 'A'.repeat(41);

    const { refusedCodes } = checkCode128(['IT-1', 'BÜRO-01', longCode], 50);

    expect(refusedCodes).toEqual({ tooLong: [longCode], unsupportedCharacter: ['BÜRO-01'] });
  });
});

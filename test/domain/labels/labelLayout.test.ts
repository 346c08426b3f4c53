import { DEFAULT_MARGINS } from '../../../src/domain/labels/geometry';
import { createLabelLayout, createSampleLayout } from '../../../src/domain/labels/labelLayout';
import { buildContent, buildDesign } from '../../support/labels/builders';

function createLayout(design = {}, content = {}) {
  return createLabelLayout(buildDesign(design), buildContent(content), DEFAULT_MARGINS);
}

function getLineTexts(layout) {
  return layout.textLines.map(line => line.text);
}

describe('fields', () => {
  it.each(['qr', 'code128'])('prints them in the chosen order on a %s label', codeType => {
    const layout = createLayout({ codeType, fields: ['location', 'code', 'brand'] });

    const linesFromTop = layout.textLines.toSorted((first, second) => first.yMm - second.yMm);
    expect(linesFromTop.map(line => line.text)).toEqual(['Studio 2', 'IT-00042', 'Dell']);
  });

  it('gives no line to a field that the asset lacks', () => {
    const layout = createLayout({ fields: ['code', 'serial', 'name'] }, { serial: null });

    expect(layout).toEqual(createLayout({ fields: ['code', 'name'] }));
  });

  it.each(['会议室投影仪', 'Ноутбук', 'Máy chiếu', '<b>&"'])('prints %s as typed', name => {
    const layout = createLayout({ fields: ['name'] }, { name });

    expect(getLineTexts(layout)).toEqual([name]);
  });

  it('replaces line breaks and control characters with one space', () => {
    const layout = createLayout({ fields: ['name'] }, { name: 'Desk\r\n\u0007lamp' });

    expect(getLineTexts(layout)).toEqual(['Desk lamp']);
  });

  it('multiplies the font size by fontScale', () => {
    const [regularLine] = createLayout({ fields: ['brand'], fontScale: 1 }).textLines;
    const [scaledLine] = createLayout({ fields: ['brand'], fontScale: 1.5 }).textLines;

    expect(scaledLine.font.sizeMm).toBeCloseTo(regularLine.font.sizeMm * 1.5);
  });
});

describe('text that is too long', () => {
  const longName = 'Height-adjustable bench '.repeat(5).slice(0, 119) + 's';

  it('ends a 120-character name in an ellipsis on a label of the same size', () => {
    const layout = createLayout({ widthMm: 50, heightMm: 25 }, { name: longName });

    expect(layout).toMatchObject({ widthMm: 50, heightMm: 25, truncatedFields: ['name'] });
    expect(getLineTexts(layout).at(-1)).toMatch(/…$/);
  });

  it('takes no space from a QR symbol', () => {
    const layout = createLayout({}, { name: longName });

    expect(layout.symbolBox).toEqual(createLayout({}, { name: 'Desk' }).symbolBox);
  });

  it('wraps a 100-character code and prints all of it', () => {
    const code = 'ABCDEFGHIJ'.repeat(10);

    const layout = createLayout({ fields: ['code'] }, { code });

    expect(getLineTexts(layout).join('')).toBe(code);
  });

  it('omits and names the last fields, but not the code', () => {
    const fields = ['name', 'serial', 'location', 'code'];

    const layout = createLayout({ widthMm: 25, heightMm: 25, fields });

    expect(getLineTexts(layout)).toEqual(['Dell Latitude', 'IT-00042']);
    expect(layout.omittedFields).toEqual(['serial', 'location']);
  });

  it('omits a code that cannot fit whole, and prints the other fields', () => {
    const layout = createLayout({ widthMm: 25, heightMm: 25 }, { code: 'A'.repeat(100) });

    expect(getLineTexts(layout)).toEqual(['Dell Latitude']);
    expect(layout.omittedFields).toEqual(['code']);
  });
});

describe('footer', () => {
  it('is printed last when it fits', () => {
    const layout = createLayout({}, { footer: 'Property of Larkfield' });

    expect(getLineTexts(layout)).toEqual(['IT-00042', 'Dell Latitude', 'Property of Larkfield']);
  });

  it('never displaces a field', () => {
    const layout = createLayout({ widthMm: 25, heightMm: 25 }, { footer: 'Larkfield' });

    expect(getLineTexts(layout)).toEqual(['IT-00042', 'Dell Latitude']);
  });

  it('is omitted rather than truncated', () => {
    const layout = createLayout({}, { footer: 'Return to reception. '.repeat(10) });

    expect(getLineTexts(layout)).toEqual(['IT-00042', 'Dell Latitude']);
  });
});

describe('a code that Code 128 refuses', () => {
  const design = buildDesign({ codeType: 'code128', fields: ['code'] });
  const content = buildContent({ code: 'BÜRO-01' });

  it('has no layout', () => {
    expect(() => createLabelLayout(design, content, DEFAULT_MARGINS)).toThrow(
      'code128 cannot encode code "BÜRO-01": unsupportedCharacter',
    );
  });

  it('is replaced by the placeholder in a sample layout', () => {
    expect(getLineTexts(createSampleLayout(design, content))).toEqual(['CODE-0001']);
  });
});

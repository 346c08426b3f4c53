import type { TemplateValues } from '../../src/domain/templates/labelTemplate';

export const sampleTemplates: Partial<TemplateValues>[] = [
  { name: 'Laptop lid', widthMm: 62, heightMm: 29, fields: ['code', 'name', 'serial'] },
  { name: 'Shelf edge', widthMm: 70, heightMm: 28, codeType: 'code128', fields: ['name', 'code'] },
  { name: 'Cable flag', widthMm: 32, heightMm: 20, codeType: 'code128', fields: ['code'] },
  { name: 'Calibration tag for the Leeds laboratory', widthMm: 30, heightMm: 45 },
];

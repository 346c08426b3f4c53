import type { LabelContent } from '../../../src/domain/labels/labelContent';
import type { LabelDesign, StoredTemplate } from '../../../src/domain/templates/labelTemplate';

export const TEMPLATES_STORAGE_KEY = 'tagbeam.templates';

export function buildDesign(overrides: Partial<LabelDesign> = {}): LabelDesign {
  return {
    widthMm: 50,
    heightMm: 25,
    codeType: 'qr',
    fields: ['code', 'name'],
    fontScale: 1,
    ...overrides,
  };
}

export function buildTemplate(overrides: Partial<StoredTemplate> = {}): StoredTemplate {
  return {
    ...buildDesign(),
    id: crypto.randomUUID(),
    name: 'Small',
    createdAt: '2027-01-04T09:00:00.000Z',
    updatedAt: '2027-01-04T09:00:00.000Z',
    ...overrides,
  };
}

export function buildContent(overrides: Partial<LabelContent> = {}): LabelContent {
  return {
    code: 'IT-00042',
    name: 'Dell Latitude',
    serial: 'SN-0042',
    brand: 'Dell',
    model: '5440',
    category: 'Laptops',
    location: 'Studio 2',
    orgName: 'Larkfield',
    footer: null,
    ...overrides,
  };
}

/** Returns the value that device storage holds under `TEMPLATES_STORAGE_KEY`. */
export function serialiseTemplates(records: unknown[]): string {
  return JSON.stringify({ version: 1, records });
}

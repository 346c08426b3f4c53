export const CODE_TYPES = ['qr', 'code128'] as const;

export const LABEL_FIELDS = [
  'code',
  'name',
  'serial',
  'brand',
  'model',
  'category',
  'location',
  'orgName',
] as const;

export type CodeType = (typeof CODE_TYPES)[number];

export type LabelField = (typeof LABEL_FIELDS)[number];

/** The part of a template that determines how a label is drawn. */
export interface LabelDesign {
  widthMm: number;
  heightMm: number;
  codeType: CodeType;
  /** In print order. */
  fields: LabelField[];
  fontScale: number;
}

export interface TemplateValues extends LabelDesign {
  name: string;
}

export interface LabelTemplate extends TemplateValues {
  id: string;
}

export interface StoredTemplate extends LabelTemplate {
  createdAt: string;
  updatedAt: string;
}

export const BASIC_TEMPLATE: LabelTemplate = {
  id: 'basic',
  name: 'Basic',
  widthMm: 50,
  heightMm: 25,
  codeType: 'qr',
  fields: ['code', 'name'],
  fontScale: 1,
};

export const CODE_TYPE_NAMES: Record<CodeType, string> = { qr: 'QR', code128: 'Code 128' };

export const LABEL_FIELD_NAMES: Record<LabelField, string> = {
  code: 'Code',
  name: 'Name',
  serial: 'Serial',
  brand: 'Brand',
  model: 'Model',
  category: 'Category',
  location: 'Location',
  orgName: 'Organisation',
};

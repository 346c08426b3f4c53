import type { Asset, Profile } from '../../types/api';
import type { LabelField } from '../templates/labelTemplate';

export type TextSource = LabelField | 'footer';

/** The text available to a label. Null marks a value that the asset or organisation lacks. */
export interface LabelContent extends Record<TextSource, string | null> {
  code: string;
}

type LabelledAsset = Pick<
  Asset,
  'code' | 'name' | 'serialNumber' | 'brand' | 'model' | 'category' | 'location'
>;

/** Fills template previews until the user has viewed an asset. */
export const PLACEHOLDER_ASSET: LabelledAsset = {
  code: 'CODE-0001',
  name: 'Asset name',
  serialNumber: 'Serial number',
  brand: 'Brand',
  model: 'Model',
  category: 'Category',
  location: 'Location',
};

export function createLabelContent(
  asset: LabelledAsset,
  organisation: Profile['organisation'] | undefined,
): LabelContent {
  return {
    code: asset.code,
    name: asset.name,
    serial: asset.serialNumber,
    brand: asset.brand,
    model: asset.model,
    category: asset.category,
    location: asset.location,
    orgName: organisation?.name ?? null,
    footer: organisation?.labelFooter ?? null,
  };
}

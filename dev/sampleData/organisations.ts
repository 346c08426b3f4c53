import { accounts } from './accounts';
import { featuredAssets } from './featuredAssets';
import { generateAssets } from './generateAssets';
import type { AssetRow, Organisation } from './types';

export const sampleAssets: AssetRow[] = [
  ...Object.values(featuredAssets),
  ...generateAssets(new Date()),
];

export const sampleOrganisations: Organisation[] = [
  {
    slug: 'larkfield',
    name: 'Larkfield Engineering',
    labelFooter: 'Property of Larkfield',
    accounts: [accounts.staff, accounts.disabled],
    assets: sampleAssets,
  },
  {
    slug: 'newbrook',
    name: 'Newbrook Academy',
    accounts: [accounts.emptyOrganisation],
    assets: [],
  },
];

import { faker } from '@faker-js/faker/locale/en_GB';
import { addYears, subDays } from 'date-fns';

import { categories, suppliers } from './catalogue';
import { formatIsoDate } from './formatIsoDate';
import type { AssetRow } from './types';

/** A location that fills several label sheets in one print job. */
export const STORE_ROOM = { location: 'Store room B', assetCount: 60, firstCode: 'AST-005001' };

const ASSET_COUNT = 640;
const FIRST_CODE_NUMBER = 5001;
const DEPARTMENTS = ['Design', 'Engineering', 'Field service', 'Finance', 'Quality', 'Workshop'];

const STATUS_WEIGHTS = [
  { value: 'in_use', weight: 74 },
  { value: 'in_storage', weight: 11 },
  { value: 'under_repair', weight: 5 },
  { value: 'retired', weight: 8 },
  { value: 'lost', weight: 2 },
] as const;

const CONDITIONS_BY_STATUS: Record<AssetRow['status'], AssetRow['condition'][]> = {
  in_use: ['new', 'good', 'good', 'fair'],
  in_storage: ['new', 'good', 'fair'],
  under_repair: ['poor', 'broken'],
  retired: ['fair', 'poor', 'broken'],
  lost: [null],
};

function generateAssignment(purchaseDate: Date, updatedAt: Date): Partial<AssetRow> {
  return {
    assigned_to: `${faker.person.firstName()} ${faker.person.lastName()}`,
    department: faker.helpers.arrayElement(DEPARTMENTS),
    assigned_at: formatIsoDate(faker.date.between({ from: purchaseDate, to: updatedAt })),
  };
}

function generateAsset(index: number, now: Date): AssetRow {
  const { helpers } = faker;
  const category = helpers.weightedArrayElement(
    categories.map(value => ({ value, weight: value.weight })),
  );
  const [name, brand, model, costGbp] = helpers.arrayElement(category.products);

  const isInStoreRoom = index < STORE_ROOM.assetCount;
  const status = isInStoreRoom ? 'in_storage' : helpers.weightedArrayElement(STATUS_WEIGHTS);
  const updatedAt = faker.date.recent({ days: 240, refDate: subDays(now, 2) });
  const purchaseDate = faker.date.past({ years: 3, refDate: updatedAt });

  return {
    code: `AST-${String(FIRST_CODE_NUMBER + index).padStart(6, '0')}`,
    name,
    serial_number: helpers.fromRegExp('SN-0[1-9][0-9]{2}-[A-HJ-NP-Z0-9]{5}'),
    brand,
    model,
    category: category.name,
    status,
    condition: helpers.arrayElement(CONDITIONS_BY_STATUS[status]),
    location: isInStoreRoom ? STORE_ROOM.location : helpers.arrayElement(category.locations),
    ...(status === 'in_use' && generateAssignment(purchaseDate, updatedAt)),
    purchase_date: formatIsoDate(purchaseDate),
    purchase_cost: costGbp.toFixed(2),
    currency: 'GBP',
    order_ref: `PO-${purchaseDate.getFullYear()}-${faker.string.numeric(4)}`,
    ...suppliers[category.supplier],
    warranty_end: formatIsoDate(addYears(purchaseDate, category.warrantyYears)),
    updated_at: updatedAt.toISOString(),
  };
}

/** Returns the same assets on every call, with dates relative to `now`. */
export function generateAssets(now: Date): AssetRow[] {
  faker.seed(1);
  return Array.from({ length: ASSET_COUNT }, (_, index) => generateAsset(index, now));
}

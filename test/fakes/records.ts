import type { Asset, Profile } from '../../src/types/api';

export const SERVER_URL = 'https://assets.example.com';
export const PASSWORD = 'fake-api-password';

function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    userId: 'user-sam',
    orgId: 'org-northgate',
    displayName: 'Sam Example',
    email: 'sam@northgate.example',
    role: 'staff',
    department: 'Design',
    active: true,
    lastSignInAt: new Date(2027, 0, 9, 8, 12).toISOString(),
    organisation: { name: 'Northgate Studio', labelFooter: 'Property of Northgate' },
    ...overrides,
  };
}

/** The asset id follows the code, so assets with different codes are different records. */
export function buildAsset(overrides: Partial<Asset> = {}): Asset {
  const code = overrides.code ?? 'AST-0001';

  return {
    assetId: `asset-${code}`,
    orgId: 'org-northgate',
    code,
    name: 'MacBook Pro 14',
    serialNumber: null,
    brand: null,
    model: null,
    category: 'Laptops',
    status: 'in_use',
    condition: null,
    location: null,
    assignedTo: null,
    assignedAt: null,
    purchaseDate: null,
    purchaseCost: null,
    currency: null,
    orderRef: null,
    supplierName: null,
    supplierContact: null,
    warrantyEnd: null,
    barcodeValues: [],
    updatedAt: '2026-12-01T12:00:00.000Z',
    ...overrides,
  };
}

/** Codes AST-0001 onwards, named "Chair 0001" onwards. */
export function buildAssets(count: number, overrides: Partial<Asset> = {}): Asset[] {
  return Array.from({ length: count }, (_, index) => {
    const suffix = String(index + 1).padStart(4, '0');
    return buildAsset({ code: `AST-${suffix}`, name: `Chair ${suffix}`, ...overrides });
  });
}

export const STAFF_PROFILE = buildProfile();

export const OTHER_ORGANISATION_PROFILE = buildProfile({
  userId: 'user-ola',
  orgId: 'org-harbour',
  displayName: 'Ola Sample',
  email: 'ola@harbour.example',
  organisation: { name: 'Harbour Clinic', labelFooter: null },
});

export const DEFAULT_ASSETS = [
  buildAsset({ code: 'AST-0001', serialNumber: 'SN-0042', brand: 'Apple', location: 'Studio 2' }),
  buildAsset({ code: 'AST-0002', name: 'Dell Latitude 5440', brand: 'Dell', status: 'in_storage' }),
  buildAsset({ code: 'AST-0003', name: 'Fluke 87V Multimeter', status: 'under_repair' }),
];

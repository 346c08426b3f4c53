import { buildAsset, buildAssets } from '../../fakes/records';

export const TODAY = '2027-03-01';

/** Has a value in every field. */
export const COMPLETE_ASSET = buildAsset({
  code: 'IT-00042',
  name: 'Dell Latitude 5440',
  serialNumber: 'SN-0042',
  brand: 'Dell',
  model: 'P165G',
  category: 'Laptops',
  status: 'under_repair',
  condition: 'fair',
  location: 'Studio 2',
  assignedTo: { name: 'Sam Example', department: 'Design' },
  assignedAt: '2025-02-03',
  purchaseDate: '2025-01-19',
  purchaseCost: '1249.5',
  currency: 'GBP',
  orderRef: 'PO-1',
  supplierName: 'Calder Instruments',
  supplierContact: 'sales@calder.example',
  warrantyEnd: '2028-01-19',
  barcodeValues: ['012345678905', 'OLD-42'],
  updatedAt: '2026-12-31T09:30:00.000Z',
});

/** More than one page of a list or a search. */
export const STORE_ROOM_CHAIRS = buildAssets(60, { status: 'in_storage', location: 'Store room' });

/** The assets that both implementations hold. */
export const ASSETS = [
  COMPLETE_ASSET,
  ...STORE_ROOM_CHAIRS,

  buildAsset({ code: 'DOCK', name: 'USB hub', updatedAt: '2026-12-30T09:30:00.000Z' }),
  buildAsset({ code: 'DOCK-1', name: 'Thunderbolt station', barcodeValues: ['DOCK', 'TB-4'] }),
  buildAsset({ code: 'DOCK-2', name: 'Charging station', serialNumber: 'TB-4' }),

  buildAsset({ code: 'KIT-1', name: 'Lens', serialNumber: 'SHARED', location: 'Studio 2' }),
  buildAsset({ code: 'KIT-2', name: 'Camera', serialNumber: 'SHARED' }),

  buildAsset({ code: 'LT_01', name: 'Étagère' }),
  buildAsset({ code: 'LTX01' }),
  buildAsset({ code: '12345' }),
  buildAsset({ code: 'A+B/50%#1' }),

  buildAsset({ code: 'ENDED-YESTERDAY', warrantyEnd: '2027-02-28' }),
  buildAsset({ code: 'ENDS-TODAY', warrantyEnd: '2027-03-01' }),
  buildAsset({ code: 'ENDS-IN-30-DAYS', warrantyEnd: '2027-03-31' }),
  buildAsset({ code: 'ENDS-IN-31-DAYS', warrantyEnd: '2027-04-01' }),
  buildAsset({ code: 'RETIRED', status: 'retired', warrantyEnd: '2027-03-11' }),
];

export function getCodes(assets: { code: string }[]) {
  return assets.map(asset => asset.code);
}

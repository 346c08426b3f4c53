import { beforeEach, expect, it, vi } from 'vitest';
import { setUpTestApi } from '../../support/testApi.js';

const api = await setUpTestApi();

let tenant;

beforeEach(async () => {
  tenant = await api.createTenant();
});

async function insertAndGetAsset(columns) {
  const [{ id }] = await tenant.insertAssets(columns);
  const { body } = await tenant.client.get(`/assets/${id}`).expect(200);
  return body;
}

it('returns every column under its API name', async () => {
  const asset = await insertAndGetAsset({
    id: '5f0c1a52-7d3e-4b8a-9c41-2e6f8a0b1c3d',
    code: 'IT-00042',
    name: 'Dell Latitude 5440',
    serial_number: 'SN-0042',
    brand: 'Dell',
    model: 'Latitude 5440',
    category: 'Laptop',
    status: 'under_repair',
    condition: 'fair',
    location: 'Room 12',
    assigned_to: 'Ada Lovelace',
    department: 'Finance',
    assigned_at: '2025-02-01',
    purchase_date: '2025-01-15',
    purchase_cost: '1249.99',
    currency: 'GBP',
    order_ref: 'PO-7',
    supplier_name: 'Northwind',
    supplier_contact: 'sales@northwind.example',
    warranty_end: '2028-01-15',
    barcode_values: ['5012345678900', 'a,"b"'],
    updated_at: '2026-05-04T05:02:01.123+02:00',
  });

  expect(asset).toEqual({
    assetId: '5f0c1a52-7d3e-4b8a-9c41-2e6f8a0b1c3d',
    orgId: tenant.orgId,
    code: 'IT-00042',
    name: 'Dell Latitude 5440',
    serialNumber: 'SN-0042',
    brand: 'Dell',
    model: 'Latitude 5440',
    category: 'Laptop',
    status: 'under_repair',
    condition: 'fair',
    location: 'Room 12',
    assignedTo: { name: 'Ada Lovelace', department: 'Finance' },
    assignedAt: '2025-02-01',
    purchaseDate: '2025-01-15',
    purchaseCost: '1249.99',
    currency: 'GBP',
    orderRef: 'PO-7',
    supplierName: 'Northwind',
    supplierContact: 'sales@northwind.example',
    warrantyEnd: '2028-01-15',
    barcodeValues: ['5012345678900', 'a,"b"'],
    updatedAt: '2026-05-04T03:02:01.123Z',
  });
});

it('returns null for absent values', async () => {
  expect(await insertAndGetAsset({})).toMatchObject({
    serialNumber: null,
    condition: null,
    assignedTo: null,
    purchaseCost: null,
    warrantyEnd: null,
  });
});

it.each(['0', '0.125', '99999999999999.9999'])('returns the cost %s exactly', async cost => {
  const asset = await insertAndGetAsset({ purchase_cost: cost });

  expect(asset.purchaseCost).toBe(cost);
});

it.each(['Pacific/Honolulu', 'Europe/Berlin', 'Pacific/Auckland'])(
  'keeps the date 2027-03-23 on a server in %s',
  async timeZone => {
    vi.stubEnv('TZ', timeZone);

    const asset = await insertAndGetAsset({ warranty_end: '2027-03-23' });

    expect(asset.warrantyEnd).toBe('2027-03-23');
  },
);

it.each(['00000000-0000-4000-8000-000000000000', 'not-a-uuid'])(
  'has no asset with id %s',
  async id => {
    const response = await tenant.client.get(`/assets/${id}`);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  },
);

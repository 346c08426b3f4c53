import { stringify } from 'csv-stringify/sync';
import { expect, it } from 'vitest';
import { getAliasKey } from '../../../../src/admin/import/aliases.js';
import { HEADER_ALIASES } from '../../../../src/admin/import/columns/headerAliases.js';
import { setUpCli } from '../../support/cli.js';

const { importFile } = await setUpCli();

async function importRecord(cellsByHeader) {
  const { assets } = await importFile('export.csv', stringify([cellsByHeader], { header: true }));
  return assets[0];
}

it('lists each header once', () => {
  const keys = HEADER_ALIASES.map(alias => getAliasKey(alias.text));

  expect(keys).toEqual([...new Set(keys)]);
});

it('reads a Snipe-IT export', async () => {
  const asset = await importRecord({
    ID: '671',
    'Asset Name': '',
    'Asset Tag': 'IT-00042',
    'Model No.': 'P165G',
    Model: 'Latitude 5440',
    Category: 'Laptops',
    Manufacturer: 'Dell',
    Serial: 'SN-0042',
    Purchased: '2024-03-01',
    Cost: '1,234.56',
    'Order Number': 'PO-77',
    Supplier: 'Northway',
    Location: 'Leeds',
    'Checked Out': 'Ada Lovelace',
    Type: 'user',
    Status: 'Ready to Deploy (deployed)',
    Warranty: '36',
    'Warranty Expires': '2027-03-01',
    'Checkout Date': '2024-03-04 09:15:00',
    'Updated At': '2024-03-04 09:15:00',
    URL: 'https://old.example/hardware/671',
  });

  expect(asset).toMatchObject({
    code: 'IT-00042',
    name: 'Latitude 5440',
    model: 'Latitude 5440',
    category: 'Laptops',
    brand: 'Dell',
    serial_number: 'SN-0042',
    purchase_date: '2024-03-01',
    purchase_cost: '1234.5600',
    order_ref: 'PO-77',
    supplier_name: 'Northway',
    location: 'Leeds',
    assigned_to: 'Ada Lovelace',
    status: 'in_use',
    warranty_end: '2027-03-01',
    assigned_at: '2024-03-04',
    barcode_values: ['https://old.example/hardware/671'],
  });
});

it('reads a Shelf export', async () => {
  const asset = await importRecord({
    ID: 'cm1x9k2',
    'Asset ID': 'SAM-0007',
    Name: 'Tripod',
    'Asset model': 'Alta Pro',
    Status: 'IN_CUSTODY',
    Custody: 'Grace Hopper',
    Value: '$1,234.50',
    'QR URL': 'https://old.example/qr/k3v9',
    'EAN-13': '4006381333931',
  });

  expect(asset).toMatchObject({
    code: 'SAM-0007',
    name: 'Tripod',
    model: 'Alta Pro',
    status: 'in_use',
    assigned_to: 'Grace Hopper',
    purchase_cost: '1234.5000',
    barcode_values: ['https://old.example/qr/k3v9', '4006381333931'],
  });
});

it('reads a Homebox export', async () => {
  const asset = await importRecord({
    'HB.purchase_date': '2023-05-20',
    'HB.warranty_expires': '2025-05-20',
    'HB.url': 'https://old.example/item/7d0c',
    'HB.name': 'Drill',
    'HB.purchase_from': 'Toolshed',
    'HB.manufacturer': 'Bosch',
    'HB.model_number': 'GSB 18V',
    'HB.serial_number': 'SN-9',
    'HB.location': 'Garage / Shelf 2',
    'HB.asset_id': '000-012',
    'HB.purchase_price': '89.9',
  });

  expect(asset).toMatchObject({
    purchase_date: '2023-05-20',
    warranty_end: '2025-05-20',
    barcode_values: ['https://old.example/item/7d0c'],
    name: 'Drill',
    supplier_name: 'Toolshed',
    brand: 'Bosch',
    model: 'GSB 18V',
    serial_number: 'SN-9',
    location: 'Garage / Shelf 2',
    code: '000-012',
    purchase_cost: '89.9000',
  });
});

import { getContactLink } from '../../src/domain/supplierContact';

it.each([
  ['020 7946 0018', 'tel:02079460018'],
  ['+44 (0)20 7946-0018', 'tel:+442079460018'],
  ['sales@supplier.example', 'mailto:sales@supplier.example'],
  ['https://supplier.example/support?id=1', 'https://supplier.example/support?id=1'],
])('links %j to %s', (contact, expectedUrl) => {
  expect(getContactLink(contact)?.url).toBe(expectedUrl);
});

it.each([
  'Ask for Priya',
  'ACC-20417',
  '4471',
  'http://supplier.example',
  'javascript:alert(1)',
  'sales@supplier.example?bcc=other@example.com',
])('leaves %j as text', contact => {
  expect(getContactLink(contact)).toBeNull();
});

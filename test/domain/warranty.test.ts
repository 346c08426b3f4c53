import { getWarrantyStatus } from '../../src/domain/warranty';

it.each([
  ['2027-01-08', 'expired'],
  ['2027-01-09', 'expiring'],
  ['2027-02-08', 'expiring'],
  ['2027-02-09', 'active'],
  [null, 'unknown'],
])('late on 9 January 2027, a warranty that ends on %s is %s', (warrantyEnd, expectedStatus) => {
  const today = new Date(2027, 0, 9, 23, 59);

  expect(getWarrantyStatus(warrantyEnd, today)).toBe(expectedStatus);
});

import { expect, it } from 'vitest';
import { createStatusParser } from '../../../../src/admin/import/cells/status.js';

const parseStatus = createStatusParser([]);

it.each([
  ['In use', 'in_use'],
  ['IN_CUSTODY', 'in_use'],
  ['CHECKED_OUT', 'in_use'],
  ['AVAILABLE', 'in_storage'],
  ['Pending', 'in_storage'],
  ['Out for Diagnostics', 'under_repair'],
  ['Broken - Not Fixable', 'retired'],
  ['lost / stolen', 'lost'],
])('reads %s as %s', (text, expectedStatus) => {
  expect(parseStatus(text)).toBe(expectedStatus);
});

it.each([
  ['Ready to Deploy (deployed)', 'in_use'],
  ['Ready to Deploy (deployable)', 'in_storage'],
  ['Loan pool (deployed)', 'in_use'],
  ['Donated (archived)', 'retired'],
])('reads %s by its type, as %s', (text, expectedStatus) => {
  expect(parseStatus(text)).toBe(expectedStatus);
});

it.each([
  ['Lost/Stolen (archived)', 'lost'],
  ['Out for Repair (deployed)', 'under_repair'],
])('reads %s by its name, as %s', (text, expectedStatus) => {
  expect(parseStatus(text)).toBe(expectedStatus);
});

it('prefers an override to a built-in alias', () => {
  const parseWithOverride = createStatusParser([{ text: 'pending', target: 'under_repair' }]);

  expect(parseWithOverride('Pending')).toBe('under_repair');
});

it('names the option that maps an unknown status', () => {
  expect(() => parseStatus('Sold')).toThrow('Pass --status-map "Sold=STATUS"');
});

import { findMatchRange } from '../../src/domain/matchRange';

it.each([
  ['sn-00', 'SN-0042', 'SN-00'],
  ['étag', 'Étagère', 'Étag'],
  ['ÉTAG', 'Étagère', 'Étag'],
  ['etag', 'Étagère', 'Étag'],
  ['etage', 'E\u0301tage\u0300re', 'E\u0301tage\u0300'],
  ['latitude', 'Dell Latitude 5440', 'Latitude'],
  ['messgerat', 'Großes Meßgerät 2', 'Meßgerät'],
  ['dien', 'Máy điện', 'điện'],
  ['kit', '🧰 Kit', 'Kit'],
  ['投影', '会议室投影仪', '投影'],
  ['50%', 'A+B/50%#1', '50%'],
])('finds %j in %j as %j', (term, text, expectedMatch) => {
  const range = findMatchRange(text, term);

  expect(range && text.slice(range.start, range.end)).toBe(expectedMatch);
});

it('returns null when the text does not contain the term', () => {
  expect(findMatchRange('LTX01', 'lt_')).toBeNull();
});

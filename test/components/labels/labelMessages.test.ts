import { describeDensity } from '../../../src/components/labels/labelMessages';

function buildReport(denseCodes: string[]) {
  return {
    refusedCodes: { tooLong: [], unsupportedCharacter: [] },
    denseCodes,
    requiredLengthMm: 66,
  };
}

it.each([
  [['A'], 'A is'],
  [['A', 'B'], 'A and B are'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B, C, D and E are'],
  [['A', 'B', 'C', 'D', 'E', 'F', 'G'], 'A, B, C, D, E and 2 more are'],
])('lists the dense codes %j as "%s"', (denseCodes, expectedSubject) => {
  expect(describeDensity(buildReport(denseCodes), 'code128')).toBe(
    `${expectedSubject} too dense to scan reliably. The label must be at least 66 mm wide.`,
  );
});

it('requires both sides of a QR label to grow', () => {
  expect(describeDensity(buildReport(['A']), 'qr')).toContain('at least 66 mm wide and high');
});

import { wrapText } from '../../../src/domain/labels/textWrapping';

// Each character of this font is 0.6 em, so a line holds 10 characters.
const FONT = { family: 'JetBrainsMono-SemiBold', sizeMm: 1 };
const MAX_WIDTH_MM = 6.1;

it.each([
  ['text that fits', 'Desk lamp', ['Desk lamp']],
  ['at the last space', 'Red oak desk lamp', ['Red oak', 'desk lamp']],
  ['after a word that fills the line', 'Oak chairs set', ['Oak chairs', 'set']],
  ['after a hyphen', 'LAPTOP-HQ-2024', ['LAPTOP-HQ-', '2024']],
  ['inside a word longer than the line', 'ABCDEFGHIJKL', ['ABCDEFGHIJ', 'KL']],
  ['between surrogate pairs', '😀😀😀😀😀', ['😀😀😀😀', '😀']],
  ['without separating a mark from its letter', 'AAAAAAAकिकि', ['AAAAAAA', 'किकि']],
])('wraps %s', (_, text, expectedLines) => {
  expect(wrapText(text, FONT, MAX_WIDTH_MM, 2)).toEqual({
    lines: expectedLines,
    isTruncated: false,
  });
});

it('ends the last allowed line in an ellipsis', () => {
  const wrappedText = wrapText('Red oak adjustable desk lamp', FONT, MAX_WIDTH_MM, 2);

  expect(wrappedText).toEqual({ lines: ['Red oak', 'adjustabl…'], isTruncated: true });
});

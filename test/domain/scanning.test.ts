import { createDecodeFilter, formatScannedValue } from '../../src/domain/scanning';

describe('createDecodeFilter', () => {
  it.each([
    [1999, false],
    [2000, true],
  ])('for the same value %i ms later returns %s', (timeMs, expected) => {
    const acceptDecode = createDecodeFilter();
    acceptDecode({ value: 'A', timeMs: 0, isPaused: false });

    expect(acceptDecode({ value: 'A', timeMs, isPaused: false })).toBe(expected);
  });

  it('accepts another value at once', () => {
    const acceptDecode = createDecodeFilter();
    acceptDecode({ value: 'A', timeMs: 0, isPaused: false });

    expect(acceptDecode({ value: 'B', timeMs: 1, isPaused: false })).toBe(true);
  });

  it('ignores a repeat when two labels alternate in the frame', () => {
    const acceptDecode = createDecodeFilter();
    acceptDecode({ value: 'A', timeMs: 0, isPaused: false });
    acceptDecode({ value: 'B', timeMs: 100, isPaused: false });

    expect(acceptDecode({ value: 'A', timeMs: 200, isPaused: false })).toBe(false);
  });

  it.each([false, true])('counts the 2 s from the last decode when isPaused is %s', isPaused => {
    const acceptDecode = createDecodeFilter();
    acceptDecode({ value: 'A', timeMs: 0, isPaused: false });
    acceptDecode({ value: 'A', timeMs: 1500, isPaused });

    expect(acceptDecode({ value: 'A', timeMs: 3000, isPaused: false })).toBe(false);
  });

  it('accepts a value first seen during a pause as soon as the pause ends', () => {
    const acceptDecode = createDecodeFilter();
    acceptDecode({ value: 'A', timeMs: 0, isPaused: true });

    expect(acceptDecode({ value: 'A', timeMs: 100, isPaused: false })).toBe(true);
  });
});

describe('formatScannedValue', () => {
  it.each([
    ['IT-00042\r\n', 'IT-00042'],
    ['\u001d10LOT7\u001d21SN-0042', '10LOT7 21SN-0042'],
    ['A+B/50%#1', 'A+B/50%#1'],
  ])('formats %j as %j', (value, expected) => {
    expect(formatScannedValue(value)).toBe(expected);
  });
});

import { Dimensions, Platform } from 'react-native';

import { selectCentralValue } from '../../../src/services/native/selectCentralValue';

const imageSize = { width: 1280, height: 960 };
const screenSizes = {
  portrait: { width: 800, height: 1200 },
  landscape: { width: 1200, height: 800 },
};

function buildCode(value, centerX, centerY) {
  return { type: 'qr', value, frame: { x: centerX - 40, y: centerY - 40, width: 80, height: 80 } };
}

it.each([
  ['ios', 'portrait', 'sensor centre'],
  ['android', 'portrait', 'rotated centre'],
  ['android', 'landscape', 'sensor centre'],
] as const)('on %s in %s, selects the symbol at the %s', (platform, orientation, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Dimensions, 'get').mockReturnValueOnce(screenSizes[orientation]);
  const codes = [
    buildCode('corner', 100, 100),
    buildCode('sensor centre', 640, 480),
    buildCode('rotated centre', 480, 640),
  ];

  expect(selectCentralValue(codes, imageSize)).toBe(expected);
});

it('skips a more central symbol that has no text value', () => {
  const codes = [buildCode(undefined, 560, 560), buildCode('IT-00042', 100, 100)];

  expect(selectCentralValue(codes, imageSize)).toBe('IT-00042');
});

it('prefers a symbol with known bounds to one without', () => {
  const codes = [{ type: 'qr', value: 'IT-00001' }, buildCode('IT-00042', 100, 100)];

  expect(selectCentralValue(codes, imageSize)).toBe('IT-00042');
});

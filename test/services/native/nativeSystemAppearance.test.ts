import { Appearance } from 'react-native';

import { nativeSystemAppearance } from '../../../src/services/native/nativeSystemAppearance';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the %s theme as the %s colour scheme', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeSystemAppearance.applyTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

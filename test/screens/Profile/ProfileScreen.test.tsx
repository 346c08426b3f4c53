import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { palettes } from '../../../src/theme/palette';
import { captureConsoleErrors } from '../../support/captureConsoleErrors';
import { renderSignedInApp, restartApp } from '../../support/renderApp';
import { openTab, pressControl } from '../../support/userActions';

async function openProfile(systemScheme: 'light' | 'dark' = 'light') {
  jest.mocked(useColorScheme).mockReturnValue(systemScheme);
  const dependencies = await renderSignedInApp();
  await openTab('Profile');
  return dependencies;
}

it.each([
  ['name', 'Sam Example'],
  ['email', 'sam@northgate.example'],
  ['role', 'Staff'],
  ['department', 'Design'],
  ['last sign-in', 'Today, 08:12'],
])('shows the user’s %s', async (_field, expectedText) => {
  await openProfile();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the organisation in the header and in the details', async () => {
  await openProfile();

  expect(screen.getAllByText('Northgate Studio')).toHaveLength(2);
});

describe('the theme', () => {
  it.each(['light', 'dark'] as const)('follows a %s system setting by default', async scheme => {
    await openProfile(scheme);

    expect(screen.getByText('Staff')).toHaveStyle({ color: palettes[scheme].text });
  });

  it('applies at once', async () => {
    await openProfile('light');

    await pressControl('radio', 'Dark');

    expect(screen.getByText('Staff')).toHaveStyle({ color: palettes.dark.text });
  });

  it('applies to system dialogs', async () => {
    const { systemAppearance } = await openProfile();

    await pressControl('radio', 'Dark');

    expect(systemAppearance.applyTheme).toHaveBeenLastCalledWith('dark');
  });

  it('persists after a restart', async () => {
    const dependencies = await openProfile();
    await pressControl('radio', 'Dark');

    await restartApp(dependencies);
    await openTab('Profile');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('reports a failed save', async () => {
    captureConsoleErrors();
    const { keyValueStorage } = await openProfile();
    jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('The disk is full'));

    await pressControl('radio', 'Dark');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  });
});

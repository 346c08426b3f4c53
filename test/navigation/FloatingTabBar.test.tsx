import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { palettes } from '../../src/theme/palette';
import { renderSignedInApp } from '../support/renderApp';
import { openTab, pressButton, searchForTerm } from '../support/userActions';

it('marks the current tab as selected', async () => {
  await renderSignedInApp();

  await openTab('Profile');

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Profile');
});

it('is dark over the camera in the light theme', async () => {
  await renderSignedInApp();

  await openTab('Scan');

  expect(screen.getByTestId('tab-bar')).toHaveStyle({ backgroundColor: palettes.dark.card });
});

it('hides when the keyboard opens', async () => {
  await renderSignedInApp();

  act(() => DeviceEventEmitter.emit('keyboardWillShow'));

  expect(screen.queryByTestId('tab-bar')).toBeNull();
});

it('gives way to the selection bar in Search', async () => {
  await renderSignedInApp();
  await openTab('Search');
  await searchForTerm('dell');

  await pressButton('Select assets');

  expect(screen.queryByTestId('tab-bar')).toBeNull();
});

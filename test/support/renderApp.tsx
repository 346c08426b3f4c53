import { render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../../App';
import { saveToken } from '../../src/services/auth/tokenRepository';
import { createFakeDependencies, type FakeDependencies } from '../fakes/createFakeDependencies';
import { PASSWORD, SERVER_URL, STAFF_PROFILE } from '../fakes/records';
import { flushUpdates } from './clock';

// Tests that render the app run on a fake clock, so none depends on the machine's speed.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 10, 0) });
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

/** Starts the whole app, with its real navigation, on whatever the fake storage holds. */
export async function renderApp(dependencies = createFakeDependencies()) {
  render(<App dependencies={dependencies} />);
  await flushUpdates();
  return dependencies;
}

/** Starts the app on Dashboard, with a stored token of `STAFF_PROFILE`. */
export async function renderSignedInApp(dependencies = createFakeDependencies()) {
  const credentials = { email: STAFF_PROFILE.email, password: PASSWORD };
  await saveToken(dependencies, SERVER_URL, dependencies.apiClient.accounts.signIn(credentials));
  return renderApp(dependencies);
}

export async function restartApp(dependencies: FakeDependencies) {
  screen.unmount();
  await renderApp(dependencies);
}

import { fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { PASSWORD, STAFF_PROFILE } from '../fakes/records';
import { advanceTime, flushUpdates } from './clock';

const SEARCH_DEBOUNCE_MS = 300;

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function openTab(name: string) {
  fireEvent.press(within(screen.getByTestId('tab-bar')).getByRole('button', { name }));
  await flushUpdates();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function signIn(email = STAFF_PROFILE.email, password = PASSWORD) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

export async function searchForTerm(term: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), term);
  await advanceTime(SEARCH_DEBOUNCE_MS);
  await flushUpdates();
}

/** Pulls the list of the screen that was opened last. */
export async function pullToRefresh() {
  const [refreshControl] = screen.UNSAFE_getAllByType(RefreshControl).slice(-1);
  fireEvent(refreshControl, 'refresh');
  await flushUpdates();
}

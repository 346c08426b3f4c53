import { screen } from '@testing-library/react-native';

import { STAFF_PROFILE } from '../../fakes/records';
import { renderApp } from '../../support/renderApp';
import { pressButton, signIn } from '../../support/userActions';

it('opens Dashboard after a successful sign-in', async () => {
  await renderApp();

  await signIn();

  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
});

it('says that accounts come from the organisation', async () => {
  await renderApp();

  expect(screen.getByText(/no registration.*contact your administrator/)).toBeOnTheScreen();
});

it.each([
  ['Email', 'username', 'username'],
  ['Password', 'current-password', 'password'],
])('marks %s for password managers', async (label, autoComplete, textContentType) => {
  await renderApp();

  expect(screen.getByLabelText(label).props).toMatchObject({ autoComplete, textContentType });
});

it('reveals the password on request', async () => {
  await renderApp();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('names the empty fields without sending a request', async () => {
  const { apiClient } = await renderApp();

  await pressButton('Sign in');

  expect(screen.getByText('Enter your email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(apiClient.requests).toEqual([]);
});

it('keeps the email after a wrong password', async () => {
  await renderApp();

  await signIn(STAFF_PROFILE.email, 'wrong');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(STAFF_PROFILE.email);
});

it.each([
  [{ error: 'unauthorized' }, 'Email or password incorrect'],
  [{ error: 'account_disabled' }, 'Account disabled.'],
  [{ error: 'unreachable' }, 'Cannot reach the server'],
  [{ error: 'rate_limited', retryAfterSeconds: 45 }, 'Too many attempts. Try again in 45 seconds.'],
  [{ error: 'rate_limited', retryAfterSeconds: 61 }, 'Too many attempts. Try again in 2 minutes.'],
] as const)('reports %j as %j', async (fault, expectedMessage) => {
  const { apiClient } = await renderApp();
  apiClient.setFault('signIn', fault);

  await signIn();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

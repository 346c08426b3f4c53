import { screen } from '@testing-library/react-native';

import { OTHER_ORGANISATION_PROFILE, PASSWORD } from '../fakes/records';
import { renderApp, renderSignedInApp, restartApp } from '../support/renderApp';
import {
  openTab,
  pressButton,
  pressControl,
  pullToRefresh,
  searchForTerm,
  signIn,
} from '../support/userActions';

describe('an expired token', () => {
  it('is refreshed without leaving the screen', async () => {
    const { apiClient } = await renderSignedInApp();
    await openTab('Search');
    apiClient.accounts.expireTokens();

    await searchForTerm('dell');

    expect(screen.getByText('Dell Latitude 5440')).toBeOnTheScreen();
  });
});

describe('a revoked token', () => {
  async function revokeTokenOnAssetDetail() {
    const dependencies = await renderSignedInApp();
    await pressButton('AST-0002');
    dependencies.apiClient.accounts.revokeAllTokens();
    await pullToRefresh();
    return dependencies;
  }

  it('returns to Sign-in and says why', async () => {
    await revokeTokenOnAssetDetail();

    expect(screen.getByRole('alert')).toHaveTextContent(/You have been signed out/);
  });

  it('restores the screen when the same user signs in', async () => {
    await revokeTokenOnAssetDetail();

    await signIn();

    expect(screen.getByRole('heading', { name: 'Dell Latitude 5440' })).toBeOnTheScreen();
  });

  it('starts another user on Dashboard', async () => {
    await revokeTokenOnAssetDetail();

    await signIn(OTHER_ORGANISATION_PROFILE.email);

    expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
  });

  it('shows another user none of the first user’s assets while their own load', async () => {
    const { apiClient } = await revokeTokenOnAssetDetail();
    apiClient.setFault('getStats', { delayMs: Infinity });

    await signIn(OTHER_ORGANISATION_PROFILE.email);

    expect(screen.queryByText(/AST-|Northgate/, { includeHiddenElements: true })).toBeNull();
  });
});

describe('an account that is disabled during use', () => {
  it('is signed out on the next request', async () => {
    const { apiClient, secureStorage } = await renderSignedInApp();
    apiClient.accounts.disableAllUsers();

    await pullToRefresh();

    expect(screen.getByText('Account disabled.')).toBeOnTheScreen();
    expect(secureStorage.value).toBeNull();
  });
});

describe('signing out', () => {
  it('starts the next sign-in on Dashboard', async () => {
    await renderSignedInApp();
    await openTab('Profile');
    await pressButton('Sign out');

    await signIn();

    expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
  });

  it('lasts after a restart', async () => {
    const dependencies = await renderSignedInApp();
    await openTab('Profile');
    await pressButton('Sign out');

    await restartApp(dependencies);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('device storage', () => {
  async function signInAndBrowse() {
    const dependencies = await renderApp();
    await signIn();
    await openTab('Search');
    await pressControl('radio', 'Name');
    await searchForTerm('macbook');
    await pressButton('AST-0001');
    return dependencies;
  }

  it('keeps the user signed in after a restart', async () => {
    const dependencies = await signInAndBrowse();

    await restartApp(dependencies);

    expect(screen.getByTestId('total-count')).toHaveTextContent('3');
  });

  it('holds only the token and its expiry in secure storage', async () => {
    const { secureStorage } = await signInAndBrowse();

    expect(Object.keys(JSON.parse(secureStorage.value))).toEqual(['accessToken', 'expiresAt']);
  });

  it('holds no credentials, token or asset data in unencrypted storage', async () => {
    const { keyValueStorage } = await signInAndBrowse();

    const storedText = JSON.stringify([...keyValueStorage.items]);
    expect(storedText).not.toMatch(new RegExp(`${PASSWORD}|sam@|token-1|AST-|macbook`, 'i'));
  });
});

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNativeNetwork } from '../../../src/services/native/nativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(() => jest.fn()),
  configure: jest.fn(),
  fetch: jest.fn(),
  refresh: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

it('disables the reachability requests to a third-party host', () => {
  createNativeNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  ['a LAN without internet access', true, { isConnected: true, isInternetReachable: false }],
  ['an unknown state', true, { isConnected: null }],
  ['no network interface', false, { isConnected: false }],
])('reports %s as isConnected = %s', async (_description, expected, state) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue(state);

  expect(await createNativeNetwork().isConnected()).toBe(expected);
});

it('notifies a subscriber when the connection is lost', () => {
  const listener = jest.fn();
  createNativeNetwork().subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  emitState({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

it('reads the state again when the app returns to the foreground', () => {
  createNativeNetwork().subscribe(jest.fn());
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('removes both platform listeners on unsubscribe', () => {
  const removeNetInfoListener = jest.fn();
  const removeAppStateListener = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockReturnValueOnce(removeNetInfoListener);
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove: removeAppStateListener });
  const unsubscribe = createNativeNetwork().subscribe(jest.fn());

  unsubscribe();

  expect(removeNetInfoListener).toHaveBeenCalledTimes(1);
  expect(removeAppStateListener).toHaveBeenCalledTimes(1);
});

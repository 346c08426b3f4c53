import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { FakeCamera } from '../fakes/FakeCamera';
import type { FakeNetwork } from '../fakes/FakeNetwork';
import { flushUpdates } from './clock';

export async function decodeValue(camera: FakeCamera, value: string) {
  act(() => camera.viewProps?.onDecode(value));
  await flushUpdates();
}

export async function setConnected(network: FakeNetwork, isConnected: boolean) {
  act(() => network.setConnected(isConnected));
  await flushUpdates();
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      listener(state);
    }
  });
  await flushUpdates();
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeKeyValueStorage } from '../../../src/services/native/nativeKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads the value that was stored under a key', async () => {
  await nativeKeyValueStorage.setItem('settings', '{"theme":"dark"}');

  expect(await nativeKeyValueStorage.getItem('settings')).toBe('{"theme":"dark"}');
});

it('rejects when the write fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

  await expect(nativeKeyValueStorage.setItem('settings', '{}')).rejects.toThrow('disk is full');
});

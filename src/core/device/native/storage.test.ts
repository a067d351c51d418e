import { getNativeModule } from '@dev/testing/native-modules';

import { Storage } from 'expo-sqlite/kv-store';

import { nativeKeyValueStore, nativeSecureStore } from './storage';

const secureStoreModule = getNativeModule('ExpoSecureStore');

it('stores a secret for this device only', async () => {
  await nativeSecureStore.setItem('token', 'secret');

  expect(secureStoreModule.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'token', {
    keychainAccessible: secureStoreModule.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('reads a secret', async () => {
  secureStoreModule.getValueWithKeyAsync.mockResolvedValue('secret');

  expect(await nativeSecureStore.getItem('token')).toBe('secret');
});

it('removes a secret', async () => {
  await nativeSecureStore.removeItem('token');

  expect(secureStoreModule.deleteValueWithKeyAsync).toHaveBeenCalledWith('token', {});
});

it('reads the key-value store synchronously', () => {
  jest.spyOn(Storage, 'getItemSync').mockReturnValue('cached value');

  expect(nativeKeyValueStore.getItem('cache')).toBe('cached value');
});

it('starts a write only after the previous one has completed', async () => {
  jest.useFakeTimers();
  jest.spyOn(Storage, 'setItemAsync').mockReturnValue(new Promise(() => {}));

  nativeKeyValueStore.setItem('draft', 'first');
  nativeKeyValueStore.setItem('draft', 'second');
  await jest.runAllTimersAsync();

  expect(Storage.setItemAsync.mock.calls).toEqual([['draft', 'first']]);
});

import * as ExpoSecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';

import type { KeyValueStore, SecureStore } from '../types/storage';

// This accessibility level keeps the session token out of a backup that is restored on another iPhone.
const KEYCHAIN_OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => ExpoSecureStore.deleteItemAsync(key),
};

export const nativeKeyValueStore: KeyValueStore = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => Storage.removeItemSync(key),
};

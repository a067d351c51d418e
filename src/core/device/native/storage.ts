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

let lastWrite: Promise<unknown> = Promise.resolve();

/** Runs writes in order, off the JavaScript thread: a draft is written on each keystroke. */
function enqueueWrite(write: () => Promise<unknown>): void {
  lastWrite = lastWrite.then(write, write);
}

export const nativeKeyValueStore: KeyValueStore = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => enqueueWrite(() => Storage.setItemAsync(key, value)),
  removeItem: (key) => enqueueWrite(() => Storage.removeItemAsync(key)),
};

import type { KeyValueStore, SecureStore } from '@/core/device/types/storage';

import { storageKeys } from './storage-keys';

export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(storageKeys.secureStorePrefix + key),
  setItem: async (key, value) => localStorage.setItem(storageKeys.secureStorePrefix + key, value),
  removeItem: async (key) => localStorage.removeItem(storageKeys.secureStorePrefix + key),
};

export const browserKeyValueStore: KeyValueStore = {
  getItem: (key) => localStorage.getItem(storageKeys.keyValueStorePrefix + key),
  setItem: (key, value) => localStorage.setItem(storageKeys.keyValueStorePrefix + key, value),
  removeItem: (key) => localStorage.removeItem(storageKeys.keyValueStorePrefix + key),
};

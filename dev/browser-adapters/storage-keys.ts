const NAMESPACE = 'tailwell.preview';

/** The localStorage keys that hold the state of the browser adapters. */
export const storageKeys = {
  apiUrl: `${NAMESPACE}.apiUrl`,
  scheduledNotifications: `${NAMESPACE}.scheduledNotifications`,
  permissionPrefix: `${NAMESPACE}.permission.`,
  secureStorePrefix: `${NAMESPACE}.secure.`,
  keyValueStorePrefix: `${NAMESPACE}.store.`,
};

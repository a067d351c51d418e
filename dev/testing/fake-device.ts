import { TextInput } from 'react-native';

import type { Adapters } from '@/core/device/adapters';
import type { PermissionKind, PermissionStatus } from '@/core/device/types/permissions';

import { FakeNotifications } from './fake-notifications';
import { FakeDateTimePicker, FakeMarkerMap, FakePinMap } from './fake-views';

export const DEVICE_POSITION = { lat: 51.4545, lng: -2.5879 };
export const PICKED_PHOTO = { uri: 'file:///photos/picked.jpg', width: 1600, height: 1200 };

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/**
 * The adapters that do not reach the server. A permission that is absent from `permissionStatuses` is granted.
 * The stateless adapters are `jest.fn`, so a test can change their result and assert on their calls.
 */
export function createFakeDevice(permissionStatuses: Partial<Record<PermissionKind, PermissionStatus>> = {}) {
  return {
    network: createFakeNetwork(),
    secureStore: createFakeSecureStore(),
    keyValueStore: createFakeKeyValueStore(),
    permissions: createFakePermissions({ ...permissionStatuses }),
    notifications: new FakeNotifications(),
    location: { getCurrentPosition: jest.fn().mockResolvedValue(DEVICE_POSITION) },
    photos: {
      pickPhotos: jest.fn().mockResolvedValue([PICKED_PHOTO]),
      takePhoto: jest.fn().mockResolvedValue(PICKED_PHOTO),
      hasPhotoFile: jest.fn().mockReturnValue(true),
      uploadPhoto: jest.fn(),
      clearImageCache: createAsyncMock(),
    },
    calendar: { addEvent: createAsyncMock() },
    sharing: { sharePdf: createAsyncMock(), shareRemoteFile: createAsyncMock() },
    links: {
      callPhoneNumber: createAsyncMock(),
      openDirections: createAsyncMock(),
    },
    MarkerMap: FakeMarkerMap,
    PinMap: FakePinMap,
    DateTimePicker: FakeDateTimePicker,
    sheetTextInput: TextInput,
  } satisfies Omit<Adapters, 'apiUrl' | 'fetch' | 'createSocket'>;
}

function createAsyncMock() {
  return jest.fn().mockResolvedValue(undefined);
}

function createFakeKeyValueStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: (key: string) => items.get(key) ?? null,
    setItem: (key: string, value: string) => void items.set(key, value),
    removeItem: (key: string) => void items.delete(key),
  };
}

function createFakeSecureStore() {
  const store = createFakeKeyValueStore();
  return {
    getItem: async (key: string) => store.getItem(key),
    setItem: async (key: string, value: string) => store.setItem(key, value),
    removeItem: async (key: string) => store.removeItem(key),
  };
}

function createFakeNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribeToConnectivity(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** The user accepts the first prompt; a denied or blocked permission keeps its status. */
function createFakePermissions(statuses: Partial<Record<PermissionKind, PermissionStatus>>) {
  const getStatus = async (kind: PermissionKind) => statuses[kind] ?? 'granted';
  return {
    statuses,
    getStatus,
    requestPermission: jest.fn((kind: PermissionKind) => {
      if (statuses[kind] === 'undetermined') statuses[kind] = 'granted';
      return getStatus(kind);
    }),
    openSettings: createAsyncMock(),
  };
}

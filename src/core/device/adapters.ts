import { createContext, use, type ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { DateTimePickerProps } from './types/date-time-picker';
import type { CalendarAdapter, LinkAdapter, SharingAdapter } from './types/external-apps';
import type { LocationAdapter } from './types/location';
import type { MarkerMapProps, PinMapProps } from './types/map';
import type { NetworkAdapter, RealtimeSocket } from './types/network';
import type { NotificationAdapter } from './types/notifications';
import type { PermissionAdapter } from './types/permissions';
import type { PhotoAdapter } from './types/photos';
import type { KeyValueStore, SecureStore } from './types/storage';

/** Every dependency of the app on the device and the network. An entry point passes one set to `registerApp`. */
export interface Adapters {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  /** Opens a Socket.IO connection to `apiUrl` that sends `auth` in its handshake and reconnects with backoff. */
  createSocket: (auth: Record<string, string>) => RealtimeSocket;
  network: NetworkAdapter;
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  permissions: PermissionAdapter;
  location: LocationAdapter;
  photos: PhotoAdapter;
  notifications: NotificationAdapter;
  calendar: CalendarAdapter;
  sharing: SharingAdapter;
  links: LinkAdapter;
  MarkerMap: ComponentType<MarkerMapProps>;
  PinMap: ComponentType<PinMapProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  sheetTextInput: ComponentType<TextInputProps>;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (adapters === null) {
    throw new Error('useAdapters was called outside AdaptersContext');
  }
  return adapters;
}

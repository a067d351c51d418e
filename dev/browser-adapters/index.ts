import { TextInput } from 'react-native';

import type { Adapters } from '@/core/device/adapters';
import { parseApiUrl } from '@/core/device/api-url';
import { createSocket } from '@/core/device/create-socket';

import { browserCalendar } from './calendar';
import { BrowserDateTimePicker } from './date-time-picker';
import { browserLinks } from './links';
import { browserLocation } from './location';
import { BrowserMarkerMap } from './map/marker-map';
import { BrowserPinMap } from './map/pin-map';
import { browserNetwork } from './network';
import { browserNotifications } from './notifications';
import { browserPermissions } from './permissions';
import { browserPhotos } from './photos';
import { browserSharing } from './sharing';
import { browserKeyValueStore, browserSecureStore } from './storage';
import { storageKeys } from './storage-keys';

const apiUrl = parseApiUrl(localStorage.getItem(storageKeys.apiUrl) ?? process.env.EXPO_PUBLIC_API_URL);

export const browserAdapters: Adapters = {
  apiUrl,
  fetch: (request) => fetch(request),
  createSocket: (auth) => createSocket(apiUrl, auth),
  network: browserNetwork,
  secureStore: browserSecureStore,
  keyValueStore: browserKeyValueStore,
  permissions: browserPermissions,
  location: browserLocation,
  photos: browserPhotos,
  notifications: browserNotifications,
  calendar: browserCalendar,
  sharing: browserSharing,
  links: browserLinks,
  MarkerMap: BrowserMarkerMap,
  PinMap: BrowserPinMap,
  DateTimePicker: BrowserDateTimePicker,
  sheetTextInput: TextInput,
};

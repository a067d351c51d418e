import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';

import type { Adapters } from '../adapters';
import { parseApiUrl } from '../api-url';
import { createSocket } from '../create-socket';
import { AndroidDateTimePicker } from './android-date-time-picker';
import { nativeCalendar } from './calendar';
import { IosDateTimePicker } from './ios-date-time-picker';
import { nativeLinks } from './links';
import { nativeLocation } from './location';
import { NativeMarkerMap } from './marker-map';
import { nativeNetwork } from './network';
import { nativeNotifications } from './notifications';
import { nativePermissions } from './permissions';
import { nativePhotos } from './photos';
import { NativePinMap } from './pin-map';
import { nativeSharing } from './sharing';
import { nativeKeyValueStore, nativeSecureStore } from './storage';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

export const nativeAdapters: Adapters = {
  apiUrl,
  fetch,
  createSocket: (auth) => createSocket(apiUrl, auth),
  network: nativeNetwork,
  secureStore: nativeSecureStore,
  keyValueStore: nativeKeyValueStore,
  permissions: nativePermissions,
  location: nativeLocation,
  photos: nativePhotos,
  notifications: nativeNotifications,
  calendar: nativeCalendar,
  sharing: nativeSharing,
  links: nativeLinks,
  MarkerMap: NativeMarkerMap,
  PinMap: NativePinMap,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  sheetTextInput: BottomSheetTextInput,
};

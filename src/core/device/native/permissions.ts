import type { PermissionResponse } from 'expo';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { PermissionAdapter, PermissionKind, PermissionStatus } from '../types/permissions';

interface PermissionApi {
  get: () => Promise<PermissionResponse>;
  request: () => Promise<PermissionResponse>;
}

const PERMISSION_APIS: Record<PermissionKind, PermissionApi> = {
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  photos: {
    get: ImagePicker.getMediaLibraryPermissionsAsync,
    request: ImagePicker.requestMediaLibraryPermissionsAsync,
  },
  camera: { get: ImagePicker.getCameraPermissionsAsync, request: ImagePicker.requestCameraPermissionsAsync },
  notifications: { get: Notifications.getPermissionsAsync, request: Notifications.requestPermissionsAsync },
};

// `granted` is not used: on Android it can be true while notifications are disabled in the system settings.
function convertToPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

export const nativePermissions: PermissionAdapter = {
  getStatus: async (kind) => convertToPermissionStatus(await PERMISSION_APIS[kind].get()),
  requestPermission: async (kind) => convertToPermissionStatus(await PERMISSION_APIS[kind].request()),
  openSettings: () => Linking.openSettings(),
};

export type PermissionKind = 'location' | 'photos' | 'camera' | 'notifications';

/** A `denied` permission can be requested again; a `blocked` one can be granted only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  getStatus: (kind: PermissionKind) => Promise<PermissionStatus>;
  /** Shows the system prompt, unless the permission is granted or blocked, and returns the resulting status. */
  requestPermission: (kind: PermissionKind) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

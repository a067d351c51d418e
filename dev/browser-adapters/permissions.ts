import type { PermissionAdapter, PermissionKind, PermissionStatus } from '@/core/device/types/permissions';

import { storageKeys } from './storage-keys';

const KINDS: PermissionKind[] = ['location', 'photos', 'camera', 'notifications'];
const STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'denied', 'blocked'];

export function readPermissionStatus(kind: PermissionKind): PermissionStatus {
  const storedStatus = localStorage.getItem(storageKeys.permissionPrefix + kind);
  return STATUSES.find((status) => status === storedStatus) ?? 'undetermined';
}

/** Grants an undetermined permission. Any other status stays, so that a preset denial survives a request. */
async function requestPermission(kind: PermissionKind): Promise<PermissionStatus> {
  if (readPermissionStatus(kind) === 'undetermined') {
    localStorage.setItem(storageKeys.permissionPrefix + kind, 'granted');
  }
  return readPermissionStatus(kind);
}

function createStatusField(kind: PermissionKind): HTMLLabelElement {
  const select = document.createElement('select');
  select.append(...STATUSES.map((status) => new Option(status)));
  select.value = readPermissionStatus(kind);
  select.onchange = () => localStorage.setItem(storageKeys.permissionPrefix + kind, select.value);

  const label = document.createElement('label');
  label.append(kind, select);
  return label;
}

async function openSettings(): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-settings';
  dialog.ariaLabel = 'System settings';
  dialog.onclose = () => {
    dialog.remove();
    // AppState reports this event as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  };

  const closeButton = document.createElement('button');
  closeButton.textContent = 'Back to Tailwell';
  closeButton.onclick = () => dialog.close();

  dialog.append(...KINDS.map(createStatusField), closeButton);
  document.body.append(dialog);
  dialog.showModal();
}

export const browserPermissions: PermissionAdapter = {
  getStatus: async (kind) => readPermissionStatus(kind),
  requestPermission,
  openSettings,
};

import type { LocalNotification, NotificationAdapter } from '@/core/device/types/notifications';

import { readPermissionStatus } from './permissions';
import { storageKeys } from './storage-keys';
import { removeSystemBanner, showSystemBanner } from './system-banner';

const POLL_INTERVAL_MS = 500;

interface ScheduledNotification extends LocalNotification {
  fireAt: string;
}

const tapListeners = new Set<(data: LocalNotification['data']) => void>();

function readSchedule(): ScheduledNotification[] {
  return JSON.parse(localStorage.getItem(storageKeys.scheduledNotifications) ?? '[]');
}

function writeSchedule(schedule: ScheduledNotification[]): void {
  localStorage.setItem(storageKeys.scheduledNotifications, JSON.stringify(schedule));
}

function removeFromSchedule(id: string): void {
  writeSchedule(readSchedule().filter((notification) => notification.id !== id));
}

function showNotification({ title, body, data }: LocalNotification): void {
  if (readPermissionStatus('notifications') === 'granted') {
    showSystemBanner(title, body, () => tapListeners.forEach((listener) => listener(data)));
  }
}

function showDueNotifications(): void {
  const dueNotifications = readSchedule().filter(({ fireAt }) => Date.parse(fireAt) <= Date.now());
  for (const notification of dueNotifications) {
    removeFromSchedule(notification.id);
    showNotification(notification);
  }
}

export const browserNotifications: NotificationAdapter = {
  configurePresentation: async () => {
    setInterval(showDueNotifications, POLL_INTERVAL_MS);
  },
  presentNotification: async (notification) => showNotification(notification),
  scheduleNotification: async (notification, fireAt) => {
    removeFromSchedule(notification.id);
    writeSchedule([...readSchedule(), { ...notification, fireAt: fireAt.toISOString() }]);
  },
  requiresExactAlarmPermission: () => navigator.userAgent.includes('Android'),
  listScheduledIds: async () => readSchedule().map((notification) => notification.id),
  cancelScheduled: async (id) => removeFromSchedule(id),
  dismissAll: async () => removeSystemBanner(),
  subscribeToTaps: (listener) => {
    tapListeners.add(listener);
    return () => {
      tapListeners.delete(listener);
    };
  },
};

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Unsubscribe } from '../types/network';
import type { LocalNotification, NotificationAdapter } from '../types/notifications';

const CHANNEL_ID = 'default';

// iOS truncates a trigger date to whole seconds and rejects one that is not in the future.
const MIN_SCHEDULE_DELAY_MS = 2000;

const ANDROID_14_API_LEVEL = 34;

async function configurePresentation(): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no heads-up banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders and updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function submitNotification(
  { id, title, body, data }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  });
}

function presentNotification(notification: LocalNotification): Promise<void> {
  return submitNotification(notification, { channelId: CHANNEL_ID });
}

function scheduleNotification(notification: LocalNotification, fireAt: Date): Promise<void> {
  if (fireAt.getTime() - Date.now() < MIN_SCHEDULE_DELAY_MS) {
    return presentNotification(notification);
  }
  return submitNotification(notification, {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: fireAt,
    channelId: CHANNEL_ID,
  });
}

/**
 * From Android 14, SCHEDULE_EXACT_ALARM is denied by default. expo-notifications then sets inexact alarms, and
 * does not report whether the permission is granted.
 */
function requiresExactAlarmPermission(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
}

async function listScheduledIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

function subscribeToTaps(listener: (data: LocalNotification['data']) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // The last response would otherwise be delivered again to the next subscriber.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data ?? {});
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const unhandledResponse = Notifications.getLastNotificationResponse();
  if (unhandledResponse) {
    handleResponse(unhandledResponse);
  }
  return () => subscription.remove();
}

export const nativeNotifications: NotificationAdapter = {
  configurePresentation,
  presentNotification,
  scheduleNotification,
  requiresExactAlarmPermission,
  listScheduledIds,
  cancelScheduled: Notifications.cancelScheduledNotificationAsync,
  dismissAll: Notifications.dismissAllNotificationsAsync,
  subscribeToTaps,
};

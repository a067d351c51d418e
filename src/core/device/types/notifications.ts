import type { Unsubscribe } from './network';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** JSON-serializable payload that tap listeners receive. */
  data: Record<string, unknown>;
}

export interface NotificationAdapter {
  /** Creates the Android channel and enables foreground presentation. Call it once at start-up. */
  configurePresentation: () => Promise<void>;
  presentNotification: (notification: LocalNotification) => Promise<void>;
  /** Replaces a scheduled notification that has the same id. A past `fireAt` presents it immediately. */
  scheduleNotification: (notification: LocalNotification, fireAt: Date) => Promise<void>;
  /** Whether the system may defer scheduled notifications until the user allows exact alarms in its settings. */
  requiresExactAlarmPermission: () => boolean;
  listScheduledIds: () => Promise<string[]>;
  cancelScheduled: (id: string) => Promise<void>;
  /** Removes the delivered notifications from the notification centre. */
  dismissAll: () => Promise<void>;
  /** Calls `listener` for each tap, starting with an unhandled one such as the tap that launched the app. */
  subscribeToTaps: (listener: (data: Record<string, unknown>) => void) => Unsubscribe;
}

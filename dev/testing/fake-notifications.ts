import type { LocalNotification, NotificationAdapter } from '@/core/device/types/notifications';

type TapData = Record<string, unknown>;

export class FakeNotifications implements NotificationAdapter {
  readonly presented: LocalNotification[] = [];
  readonly scheduled = new Map<string, LocalNotification & { fireAt: Date }>();
  private tapListener: ((data: TapData) => void) | null = null;
  private readonly unhandledTaps: TapData[] = [];

  configurePresentation = async () => {};

  presentNotification = async (notification: LocalNotification) => {
    this.presented.push(notification);
  };

  scheduleNotification = async (notification: LocalNotification, fireAt: Date) => {
    this.scheduled.set(notification.id, { ...notification, fireAt });
  };

  requiresExactAlarmPermission = () => false;

  listScheduledIds = async () => [...this.scheduled.keys()];

  cancelScheduled = async (id: string) => {
    this.scheduled.delete(id);
  };

  dismissAll = async () => {
    this.presented.length = 0;
  };

  subscribeToTaps = (listener: (data: TapData) => void) => {
    this.tapListener = listener;
    this.unhandledTaps.splice(0).forEach((data) => listener(data));
    return () => {
      this.tapListener = null;
    };
  };

  /** Before the app renders, this simulates the tap that launches it. */
  tapNotification(data: TapData) {
    if (this.tapListener === null) this.unhandledTaps.push(data);
    else this.tapListener(data);
  }
}

import type { NotificationAdapter } from '@/core/device/types/notifications';
import type { ScheduledNotification } from '@/core/queries/notifications';

import type { PushMessage } from './push-message';

// The 60 scheduled ids, and more shown ones than the server can still repeat.
const MAX_HANDLED_ID_COUNT = 300;

interface HandledIdStore {
  readValue: () => string[] | undefined;
  writeValue: (ids: string[]) => void;
}

/** Shows each notification once, whether the phone's schedule or the server's message is first. */
export class NotificationPresenter {
  private lastOperation = Promise.resolve();

  constructor(
    private readonly adapter: NotificationAdapter,
    /** The ids that are scheduled or were shown. */
    private readonly handledIds: HandledIdStore,
    private readonly isSessionActive: () => boolean,
  ) {}

  replaceSchedule(schedule: ScheduledNotification[]): Promise<void> {
    return this.enqueueOperation(async (pendingIds) => {
      const obsoleteIds = pendingIds.filter((id) => !schedule.some((notification) => notification.id === id));
      const futureNotifications = schedule.filter(({ fireAt }) => new Date(fireAt) > new Date());
      const futureIds = futureNotifications.map((notification) => notification.id);
      this.updateHandledIds(futureIds, obsoleteIds);
      await this.cancelNotifications(obsoleteIds);
      await Promise.all(futureNotifications.map((notification) => this.scheduleNotification(notification)));
      // A sign-out in the meantime cleared only what was scheduled by then.
      if (!this.isSessionActive()) await this.cancelNotifications(futureIds);
    });
  }

  presentMessage(message: PushMessage): Promise<void> {
    const { id } = message.data;
    return this.enqueueOperation(async (pendingIds) => {
      // A pending notification is late, by the phone's clock or a deferred alarm, so the message replaces it.
      const wasShown = this.handledIds.readValue()?.includes(id) && !pendingIds.includes(id);
      if (wasShown) return;
      this.updateHandledIds([id], []);
      await this.adapter.cancelScheduled(id);
      await this.adapter.presentNotification({ id, ...message });
    });
  }

  /** Runs operations one at a time, each with the ids that the system has yet to show. */
  private enqueueOperation(operation: (pendingIds: string[]) => Promise<void>): Promise<void> {
    const runOperation = async (): Promise<void> => {
      const pendingIds = await this.adapter.listScheduledIds();
      if (this.isSessionActive()) await operation(pendingIds);
    };
    this.lastOperation = this.lastOperation.then(runOperation, runOperation);
    return this.lastOperation;
  }

  private scheduleNotification({ title, body, fireAt, ...data }: ScheduledNotification): Promise<void> {
    return this.adapter.scheduleNotification({ id: data.id, title, body, data }, new Date(fireAt));
  }

  private async cancelNotifications(ids: string[]): Promise<void> {
    await Promise.all(ids.map((id) => this.adapter.cancelScheduled(id)));
  }

  private updateHandledIds(addedIds: string[], removedIds: string[]): void {
    const changedIds = new Set([...addedIds, ...removedIds]);
    const unchangedIds = (this.handledIds.readValue() ?? []).filter((id) => !changedIds.has(id));
    this.handledIds.writeValue([...unchangedIds, ...addedIds].slice(-MAX_HANDLED_ID_COUNT));
  }
}

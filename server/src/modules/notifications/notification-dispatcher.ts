import { type BeforeApplicationShutdown, Injectable, Logger } from '@nestjs/common';
import { addMilliseconds, Clock, DAY_MS, MINUTE_MS } from '../../platform/clock.js';
import { Database } from '../../platform/database/database.js';
import { Mailer } from '../../platform/mail/mailer.js';
import { PushSender } from '../../platform/push-sender.js';
import { composeNotificationMail } from './notification-mail.js';
import { type Channel, type Lease, type OutboxMessage, OutboxRepository } from './outbox.repository.js';

// The messages of a batch are sent concurrently.
const BATCH_SIZES: Record<Channel, number> = { push: 250, email: 10 };
// Leasing a burst of push messages is limited by the CPU of one database connection.
const WORKER_COUNTS: Record<Channel, number> = { push: 3, email: 1 };
// After a crash, another run sends the leased messages again, under the same ids.
export const LEASE_DURATION_MS = MINUTE_MS;
const MAX_MESSAGE_AGE_MS = DAY_MS;

/** Delivers the outbox at least once. A lease keeps concurrent runs from sending the same message. */
@Injectable()
export class NotificationDispatcher implements BeforeApplicationShutdown {
  private readonly logger = new Logger(NotificationDispatcher.name);
  private readonly backgroundPushes = new Set<Promise<void>>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly outbox: OutboxRepository,
    private readonly pushSender: PushSender,
    private readonly mailer: Mailer,
  ) {}

  /** Sends every due message. A failed message stays leased until the run ends, and is due again then. */
  async dispatchDueMessages(channel: Channel): Promise<void> {
    await this.waitForBackgroundPushes();
    const workers = Array.from({ length: WORKER_COUNTS[channel] }, () => this.sendDueBatches(channel));
    const failedIds = (await Promise.all(workers)).flat();
    await this.outbox.releaseLeases(this.database, channel, failedIds, this.clock.now());
  }

  /** Returns at once, so that a slow sender does not delay the request that created the notifications. */
  pushInBackground(leasedMessages: OutboxMessage[]): void {
    const push = this.pushMessages(leasedMessages)
      .catch((error: unknown) => this.logger.error(error))
      .finally(() => this.backgroundPushes.delete(push));
    this.backgroundPushes.add(push);
  }

  async waitForBackgroundPushes(): Promise<void> {
    await Promise.all(this.backgroundPushes);
  }

  beforeApplicationShutdown(): Promise<void> {
    return this.waitForBackgroundPushes();
  }

  /** Returns the ids of the messages that failed, which are still leased. */
  private async sendDueBatches(channel: Channel): Promise<string[]> {
    const failedIds: string[] = [];
    let messages: OutboxMessage[];
    do {
      messages = await this.outbox.leaseDueMessages(
        this.database,
        this.createLease(channel),
        BATCH_SIZES[channel],
      );
      failedIds.push(...(await this.sendBatch(channel, messages)));
      // A batch's worth of failures means that the channel is down, so the rest waits for the next run.
    } while (messages.length > 0 && failedIds.length < BATCH_SIZES[channel]);
    return failedIds;
  }

  private async pushMessages(leasedMessages: OutboxMessage[]): Promise<void> {
    const failedIds = await this.sendBatch('push', leasedMessages);
    await this.outbox.releaseLeases(this.database, 'push', failedIds, this.clock.now());
  }

  /** Returns the ids of the messages that failed, which are still leased. */
  private async sendBatch(channel: Channel, messages: OutboxMessage[]): Promise<string[]> {
    const sentIds: string[] = [];
    const failedIds: string[] = [];
    await Promise.all(
      messages.map(async (message) => {
        try {
          await this.sendMessage(channel, message);
          sentIds.push(message.id);
        } catch (error) {
          this.logger.warn(`Sending notification ${message.id} by ${channel} failed: ${String(error)}`);
          failedIds.push(message.id);
        }
      }),
    );
    await this.outbox.releaseLeases(this.database, channel, sentIds, null);
    return failedIds;
  }

  private async sendMessage(channel: Channel, message: OutboxMessage): Promise<void> {
    const isExpired = addMilliseconds(message.createdAt, MAX_MESSAGE_AGE_MS) < this.clock.now();
    if (!message.isChannelEnabled || isExpired) {
      return;
    }
    if (channel === 'push') {
      const { id, kind, subjectId } = message;
      await this.pushSender.send(message.accountId, message.title, message.body, { id, kind, subjectId });
    } else {
      await this.mailer.sendMail(composeNotificationMail(message.email, message));
    }
  }

  private createLease(channel: Channel): Lease {
    const startsAt = this.clock.now();
    return { channel, startsAt, endsAt: addMilliseconds(startsAt, LEASE_DURATION_MS) };
  }
}

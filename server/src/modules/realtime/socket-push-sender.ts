import { Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import type { PushData, PushSender } from '../../platform/push-sender.js';
import { SessionsService } from '../sessions/sessions.service.js';
import { RealtimeGateway } from './realtime.gateway.js';

/** Sends over Socket.IO to the account's registered devices. No connected device is not a failure. */
@Injectable()
export class SocketPushSender implements PushSender {
  // The dispatcher sends a batch concurrently, so one query finds the devices of all its accounts.
  private readonly sessionIdLoader = new DataLoader<string, string[]>(
    (accountIds) => this.sessions.listDeviceSessionIds(accountIds),
    { cache: false },
  );

  constructor(
    private readonly sessions: SessionsService,
    private readonly realtime: RealtimeGateway,
  ) {}

  async send(accountId: string, title: string, body: string, data: PushData): Promise<void> {
    const sessionIds = await this.sessionIdLoader.load(accountId);
    this.realtime.emitPushMessage(sessionIds, { title, body, data });
  }
}

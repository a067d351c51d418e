import { Injectable } from '@nestjs/common';
import type { PushData, PushSender } from '../../platform/push-sender.js';
import { SessionsService } from '../sessions/sessions.service.js';
import { RealtimeGateway } from './realtime.gateway.js';

/** Sends over Socket.IO to the account's registered devices. No connected device is not a failure. */
@Injectable()
export class SocketPushSender implements PushSender {
  constructor(
    private readonly sessions: SessionsService,
    private readonly realtime: RealtimeGateway,
  ) {}

  async send(accountId: string, title: string, body: string, data: PushData): Promise<void> {
    const sessionIds = await this.sessions.listDeviceSessionIds(accountId);
    this.realtime.emitPushMessage(sessionIds, { title, body, data });
  }
}

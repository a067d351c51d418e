import type { PushData, PushSender } from '../src/platform/push-sender.js';

interface PushMessage {
  accountId: string;
  title: string;
  body: string;
  data: PushData;
}

export class FakePushSender implements PushSender {
  messages: PushMessage[] = [];
  isFailing = false;

  async send(accountId: string, title: string, body: string, data: PushData): Promise<void> {
    if (this.isFailing) {
      throw new Error('FakePushSender.isFailing is true');
    }
    this.messages.push({ accountId, title, body, data });
  }

  listMessages(accountId: string): PushMessage[] {
    return this.messages.filter((message) => message.accountId === accountId);
  }

  resetState(): void {
    this.messages = [];
    this.isFailing = false;
  }
}

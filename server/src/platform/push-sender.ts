export type PushData = Record<string, string>;

/** Delivers a message to an account's devices. A rejection makes the dispatcher retry the message. */
export abstract class PushSender {
  abstract send(accountId: string, title: string, body: string, data: PushData): Promise<void>;
}

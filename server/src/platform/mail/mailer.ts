export interface Mail {
  /** Becomes the Message-ID, by which a mailbox recognizes a repeated message. Random by default. */
  id?: string;
  to: string;
  subject: string;
  /** Mail is plain text only, so users' text is never interpreted as HTML. */
  text: string;
}

export abstract class Mailer {
  abstract sendMail(mail: Mail): Promise<void>;
}

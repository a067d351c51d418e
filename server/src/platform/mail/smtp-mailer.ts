import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { Config } from '../config.js';
import type { Mail, Mailer } from './mailer.js';

// Shorter than the app's request timeout, so the app receives the error.
const SMTP_TIMEOUT_MS = 10_000;

@Injectable()
export class SmtpMailer implements Mailer {
  private readonly transport: Transporter;
  private readonly senderDomain: string;

  constructor(config: Config) {
    this.senderDomain = config.mailFrom.replace(/.*@([^>\s]+).*/, '$1');
    this.transport = createTransport(
      {
        url: config.smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.mailFrom },
    );
  }

  async sendMail({ id, ...mail }: Mail): Promise<void> {
    await this.transport.sendMail({ ...mail, messageId: id && `<${id}@${this.senderDomain}>` });
  }
}

import type { Mail, Mailer } from '../src/platform/mail/mailer.js';

export class FakeMailer implements Mailer {
  mails: Mail[] = [];
  isFailing = false;

  async sendMail(mail: Mail): Promise<void> {
    if (this.isFailing) {
      throw new Error('FakeMailer.isFailing is true');
    }
    this.mails.push(mail);
  }

  getLastSignInCode(email: string): string {
    const code = this.mails.findLast((mail) => mail.to === email)?.subject.match(/^\d{6}/)?.[0];
    if (!code) {
      throw new Error(`The last mail to ${email} has no sign-in code`);
    }
    return code;
  }

  resetState(): void {
    this.mails = [];
    this.isFailing = false;
  }
}

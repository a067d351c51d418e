import type { Provider } from '@nestjs/common';
import { RandomSignInCodeGenerator, SignInCodeGenerator } from './modules/auth/sign-in-code-generator.js';
import { SocketPushSender } from './modules/realtime/socket-push-sender.js';
import { Clock, SystemClock } from './platform/clock.js';
import { Mailer } from './platform/mail/mailer.js';
import { SmtpMailer } from './platform/mail/smtp-mailer.js';
import { PushSender } from './platform/push-sender.js';

export const productionAdapters: Provider[] = [
  { provide: Clock, useClass: SystemClock },
  { provide: Mailer, useClass: SmtpMailer },
  { provide: PushSender, useClass: SocketPushSender },
  { provide: SignInCodeGenerator, useClass: RandomSignInCodeGenerator },
];

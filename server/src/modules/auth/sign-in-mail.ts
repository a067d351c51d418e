import type { Mail } from '../../platform/mail/mailer.js';
import { CODE_LIFETIME_MINUTES } from './sign-in-code-rules.js';

export function composeSignInMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Tailwell code`,
    text: [
      `Your Tailwell code is ${code}.`,
      `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for a code, you can ignore this email.",
    ].join('\n\n'),
  };
}

import { afterAll, beforeEach, expect, it } from 'vitest';
import { EMAIL_DELAY_MS } from '../../src/modules/notifications/notification-mail.js';
import { Mailer } from '../../src/platform/mail/mailer.js';
import { SmtpMailer } from '../../src/platform/mail/smtp-mailer.js';
import { createTestOwner } from '../support/accounts.js';
import { createTestNotification } from '../support/notifications.js';
import { startSmtpServer } from '../support/smtp-server.js';
import { useTestServer } from '../support/use-test-server.js';

let smtpServer = await startSmtpServer();
const server = await useTestServer({
  settings: { SMTP_URL: smtpServer.url, MAIL_FROM: 'Tailwell <hello@tailwell.test>' },
  adapters: [{ provide: Mailer, useClass: SmtpMailer }],
  logLevels: [],
});

async function restartSmtpServer() {
  await smtpServer.stopServer();
  smtpServer = await startSmtpServer(smtpServer.port);
}

function requestCode() {
  return server.anonymous.post('/auth/code', { email: 'maya@example.com' });
}

async function createDueEmail(fields: object = {}) {
  const owner = await createTestOwner(server);
  const notification = await createTestNotification(server, owner.id, fields);
  server.clock.advanceTime(EMAIL_DELAY_MS);
  return notification;
}

beforeEach(restartSmtpServer);
afterAll(() => smtpServer.stopServer());

it('returns 503 mail_unavailable for a sign-in code while the SMTP server is stopped', async () => {
  await smtpServer.stopServer();

  expect(await requestCode()).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
});

it('sends a sign-in code without the resend delay once the SMTP server is back', async () => {
  await smtpServer.stopServer();
  await requestCode();

  await restartSmtpServer();

  expect(await requestCode()).toMatchObject({ status: 204 });
  expect(smtpServer.listHeaderValues('To')).toEqual(['maya@example.com']);
});

it('sends an email that was due during the outage once', async () => {
  const { title } = await createDueEmail();
  await smtpServer.stopServer();
  await server.runJobs();

  await restartSmtpServer();
  await server.runJobs();
  await server.runJobs();

  expect(smtpServer.listHeaderValues('Subject')).toEqual([title]);
});

it('repeats an email under the same Message-ID', async () => {
  const { id } = await createDueEmail();
  smtpServer.rejectNextMessage();

  await server.runJobs();
  await server.runJobs();

  expect(smtpServer.listHeaderValues('Message-ID')).toEqual([
    `<${id}@tailwell.test>`,
    `<${id}@tailwell.test>`,
  ]);
});

it('creates no header from a line break in the subject', async () => {
  await createDueEmail({ title: 'Confirmed\r\nReply-To: zoe@example.com' });

  await server.runJobs();

  expect(smtpServer.listHeaderValues('Reply-To')).toEqual([undefined]);
});

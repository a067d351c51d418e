import { fastify } from 'fastify';
import { AccountsRepository } from '../../src/modules/accounts/accounts.repository.js';
import { signInAs } from '../support/accounts.js';
import type { TestServer } from '../support/test-server.js';
import { DemoSnapshot } from './demo-snapshot.js';

type EmailCommand = { Body: { email: string } };

/** Routes with which an end-to-end test operates `server`. They listen on a port of their own. */
export function createControlServer(server: TestServer) {
  const demoSnapshot = new DemoSnapshot(server);
  const control = fastify();
  control.addHook('onClose', () => demoSnapshot.removeFiles());

  control.post<{ Body: { initialData: 'empty' | 'demo'; now: string } }>('/reset', async ({ body }) => {
    await server.resetState();
    server.clock.setTime(body.now);
    if (body.initialData === 'demo') {
      await demoSnapshot.loadDemoData();
    }
    return server.url;
  });

  control.post<{ Body: { now: string } }>('/set-time', async ({ body }) => server.clock.setTime(body.now));

  control.post('/run-jobs', () => server.runJobs());

  control.post<EmailCommand>('/get-sign-in-code', ({ body }) => server.mailer.getLastSignInCode(body.email));

  control.post<EmailCommand>('/create-session', async ({ body }) => {
    const { token } = await signInAs(server, body.email);
    return token;
  });

  control.post<EmailCommand>('/grant-moderator', async ({ body }) => {
    const accounts = server.app.get(AccountsRepository);
    if (!(await accounts.updateModeratorFlag(server.database, body.email, true))) {
      throw new Error(`No account has the email address ${body.email}`);
    }
  });

  return control;
}

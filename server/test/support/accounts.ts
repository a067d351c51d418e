import { randomUUID } from 'node:crypto';
import { AccountsRepository } from '../../src/modules/accounts/accounts.repository.js';
import { SessionsService } from '../../src/modules/sessions/sessions.service.js';
import { createApiClient, getSuccessBody } from './api-client.js';
import type { TestServer } from './test-server.js';

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;

/** Returns a client with a new session for `email`, which need not have an account. */
export async function signInAs(server: TestServer, email = `${randomUUID()}@example.com`) {
  const token = await server.app.get(SessionsService).createSession(server.database, email);
  return { ...createApiClient(server.url, token), email };
}

export async function createTestAccount(server: TestServer, fields: object) {
  const client = await signInAs(server);
  const { id, name }: { id: string; name: string } = await getSuccessBody(
    client.post('/me', { timeZone: 'Europe/Berlin', ...fields }),
  );
  return { ...client, id, name };
}

export function createTestOwner(server: TestServer, fields: object = {}) {
  return createTestAccount(server, { role: 'owner', name: 'Maya Rossi', ...fields });
}

export async function grantModerator(server: TestServer, account: TestAccount) {
  await server.app.get(AccountsRepository).updateModeratorFlag(server.database, account.email, true);
}

export async function createTestModerator(server: TestServer) {
  const moderator = await createTestOwner(server, { name: 'Morgan Ellis' });
  await grantModerator(server, moderator);
  return moderator;
}

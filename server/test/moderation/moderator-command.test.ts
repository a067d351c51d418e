import { spawnSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';
import { createTestModerator, createTestOwner } from '../support/accounts.js';
import { CHILD_ENVIRONMENT } from '../support/child-environment.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

function runModeratorCommand(...commandArguments: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', '@oxc-node/core/register', 'src/commands/moderator.ts', ...commandArguments],
    {
      env: { ...CHILD_ENVIRONMENT, DATABASE_URL: server.config.databaseUrl },
      encoding: 'utf8',
    },
  );
}

describe('the moderator command', () => {
  it('grants access to the account of an address typed in upper case', async () => {
    const owner = await createTestOwner(server);

    const result = runModeratorCommand('grant', owner.email.toUpperCase());

    expect(result).toMatchObject({ status: 0, stdout: `${owner.email} is now a moderator.\n` });
    expect(await owner.get('/moderation/queues')).toMatchObject({ status: 200 });
  });

  it('revokes the access of a session that is already open', async () => {
    const moderator = await createTestModerator(server);

    runModeratorCommand('revoke', moderator.email);

    expect(await moderator.get('/moderation/queues')).toMatchObject({ status: 403 });
  });

  it.each([
    ['grant', 'No account has the email address nobody@example.com'],
    ['promote', 'Usage: npm run moderator -- grant|revoke EMAIL'],
  ])('exits with status 1 for "%s nobody@example.com"', (action, expectedMessage) => {
    const result = runModeratorCommand(action, 'nobody@example.com');

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
  });
});

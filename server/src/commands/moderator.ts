import { z } from 'zod';
import { AccountsRepository } from '../modules/accounts/accounts.repository.js';
import { parseDatabaseUrl } from '../platform/config.js';
import { Database } from '../platform/database/database.js';
import { runCommand } from '../platform/run-command.js';
import { emailSchema } from '../platform/validation/text.schemas.js';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), emailSchema]);

await runCommand(async () => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) {
    throw new Error('Usage: npm run moderator -- grant|revoke EMAIL');
  }
  const [action, email] = parsedArguments.data;
  const isModerator = action === 'grant';

  const database = new Database(parseDatabaseUrl(process.env));
  const isUpdated = await new AccountsRepository().updateModeratorFlag(database, email, isModerator);
  await database.pool.end();
  if (!isUpdated) {
    throw new Error(`No account has the email address ${email}. Finish sign-up in the app first.`);
  }
  console.log(`${email} is ${isModerator ? 'now' : 'no longer'} a moderator.`);
});

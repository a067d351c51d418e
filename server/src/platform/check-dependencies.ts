import { access, constants, mkdir } from 'node:fs/promises';
import { type Config, createSettingsError } from './config.js';
import { listPendingMigrations } from './database/run-migrations.js';
import { describeError } from './run-command.js';

/** Runs before the server starts. SMTP is not checked, because most of the API works without it. */
export async function checkDependencies(config: Config): Promise<void> {
  await checkSetting('UPLOAD_DIRECTORY', () => assertWritableDirectory(config.uploadDirectory));
  await checkSetting('DATABASE_URL', () => assertMigratedDatabase(config.databaseUrl));
}

async function checkSetting(settingName: string, check: () => Promise<void>): Promise<void> {
  try {
    await check();
  } catch (error) {
    throw createSettingsError([`${settingName}: ${describeError(error)}`]);
  }
}

async function assertWritableDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  await access(directory, constants.W_OK);
}

async function assertMigratedDatabase(databaseUrl: string): Promise<void> {
  const pendingNames = await listPendingMigrations(databaseUrl);
  if (pendingNames.length > 0) {
    throw new Error(`the database has ${pendingNames.length} pending migrations; run "npm run migrate"`);
  }
}

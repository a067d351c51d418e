import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { Database } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../migrations', import.meta.url));

/** Applies the pending migrations in one transaction and returns their names. */
export async function runMigrations(
  databaseUrl: string,
  directory = MIGRATIONS_DIRECTORY,
): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: directory,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
  return migrations.map((migration) => migration.name);
}

export async function listPendingMigrations(databaseUrl: string): Promise<string[]> {
  const appliedNames = await listAppliedMigrations(databaseUrl);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => basename(fileName, '.sql'))
    .filter((name) => !appliedNames.includes(name));
}

async function listAppliedMigrations(databaseUrl: string): Promise<string[]> {
  const database = new Database(databaseUrl);
  try {
    const tables = await database.query("SELECT WHERE to_regclass('migrations') IS NOT NULL");
    const rows =
      tables.length > 0 ? await database.query<{ name: string }>('SELECT name FROM migrations') : [];
    return rows.map((row) => row.name);
  } finally {
    await database.pool.end();
  }
}

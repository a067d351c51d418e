import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { dropDatabase } from '../../dev/database-admin.js';
import { Database, type Queryable } from '../../src/platform/database/database.js';
import { listDataTableNames } from '../support/test-database.js';

const MIGRATIONS_URL = new URL('../../migrations/', import.meta.url);

interface Migration {
  fileName: string;
  sql: string;
}

/** Returns the project's migrations in order. */
export async function readMigrations() {
  const fileNames = await readdir(MIGRATIONS_URL);
  return Promise.all(
    fileNames.toSorted().map(async (fileName) => ({
      fileName,
      sql: await readFile(new URL(fileName, MIGRATIONS_URL), 'utf8'),
    })),
  );
}

/** The directory is removed after the test. */
export async function createMigrationsDirectory(migrations: Migration[]) {
  const directory = await mkdtemp(join(tmpdir(), 'tailwell-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await Promise.all(migrations.map(({ fileName, sql }) => writeFile(join(directory, fileName), sql)));
  return directory;
}

/** The database is dropped after the test. */
export function openTemporaryDatabase(databaseUrl: string) {
  const database = new Database(databaseUrl);
  onTestFinished(async () => {
    await database.pool.end();
    await dropDatabase(databaseUrl);
  });
  return database;
}

export async function countRowsByTable(database: Queryable) {
  const tableNames = await listDataTableNames(database);
  return database.query(
    tableNames.map((name) => `SELECT '${name}' AS name, count(*) FROM ${name}`).join(' UNION ALL '),
  );
}

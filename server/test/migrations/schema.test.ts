import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { runMigrations } from '../../src/platform/database/run-migrations.js';
import { createEmptyDatabase, createTestDatabase } from '../support/test-database.js';
import {
  countRowsByTable,
  createMigrationsDirectory,
  openTemporaryDatabase,
  readMigrations,
} from './migration-fixtures.js';

const FIRST_RELEASE_MIGRATION_COUNT = 18;

// A database never applies a file twice, so an edit would reach new databases only. Add a migration instead.
it('leaves the released migrations unchanged', async () => {
  const releasedChecksums = await readFile(new URL('released.sha256', import.meta.url), 'utf8');
  const migrations = await readMigrations();

  const checksumLines = migrations.map(
    ({ fileName, sql }) => `${createHash('sha256').update(sql).digest('hex')}  migrations/${fileName}`,
  );

  expect(checksumLines).toEqual(expect.arrayContaining(releasedChecksums.trim().split('\n')));
});

it('upgrades a database of release 1.0 without losing a row', async () => {
  const databaseUrl = await createEmptyDatabase();
  const database = openTemporaryDatabase(databaseUrl);
  const firstReleaseMigrations = (await readMigrations()).slice(0, FIRST_RELEASE_MIGRATION_COUNT);
  await runMigrations(databaseUrl, await createMigrationsDirectory(firstReleaseMigrations));
  await database.query(await readFile(new URL('release-1.0-data.sql', import.meta.url), 'utf8'));
  const expectedRowCounts = await countRowsByTable(database);

  await runMigrations(databaseUrl);

  expect(await countRowsByTable(database)).toEqual(expect.arrayContaining(expectedRowCounts));
});

// Without the index, deleting a referenced row reads the whole referencing table.
it('has an index for every foreign key', async () => {
  const database = openTemporaryDatabase(await createTestDatabase());

  const unindexedKeys = await database.query(`
    SELECT conname FROM pg_constraint
    JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
    WHERE contype = 'f' AND NOT EXISTS (
      SELECT FROM pg_index
      WHERE indrelid = conrelid AND indkey[0] = attnum
        AND (indpred IS NULL OR pg_get_expr(indpred, indrelid) = format('(%s IS NOT NULL)', attname))
    )`);

  expect(unindexedKeys).toEqual([]);
});

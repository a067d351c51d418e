import { expect, it } from 'vitest';
import { runMigrations } from '../../src/platform/database/run-migrations.js';
import { createEmptyDatabase } from '../support/test-database.js';
import { createMigrationsDirectory, openTemporaryDatabase } from './migration-fixtures.js';

const CREATION = { fileName: '0001_create.sql', sql: "CREATE TABLE notes AS SELECT 'stored' AS body" };
const DELETION = { fileName: '0002_delete.sql', sql: 'DELETE FROM notes' };
const FAILURE = { fileName: '0003_fail.sql', sql: 'SELECT 1 / 0' };
const INSERTION = { fileName: '0004_insert.sql', sql: "INSERT INTO notes VALUES ('added')" };

/** Returns a database to which CREATION is applied. */
async function createMigratedDatabase() {
  const databaseUrl = await createEmptyDatabase();
  const database = openTemporaryDatabase(databaseUrl);
  await runMigrations(databaseUrl, await createMigrationsDirectory([CREATION]));
  return { databaseUrl, database };
}

it('rolls back every pending migration when one fails', async () => {
  const { databaseUrl, database } = await createMigratedDatabase();
  const directory = await createMigrationsDirectory([CREATION, DELETION, FAILURE]);

  await expect(runMigrations(databaseUrl, directory)).rejects.toThrow('division by zero');

  expect(await database.query('SELECT body FROM notes')).toEqual([{ body: 'stored' }]);
});

it('applies a migration once when two instances migrate concurrently', async () => {
  const { databaseUrl, database } = await createMigratedDatabase();
  const directory = await createMigrationsDirectory([CREATION, INSERTION]);

  await Promise.all([runMigrations(databaseUrl, directory), runMigrations(databaseUrl, directory)]);

  expect(await database.query('SELECT body FROM notes')).toEqual([{ body: 'stored' }, { body: 'added' }]);
});

it('rejects a pending migration whose number is lower than that of an applied one', async () => {
  const { databaseUrl } = await createMigratedDatabase();
  await runMigrations(databaseUrl, await createMigrationsDirectory([CREATION, INSERTION]));
  const directory = await createMigrationsDirectory([CREATION, DELETION, INSERTION]);

  await expect(runMigrations(databaseUrl, directory)).rejects.toThrow('0002_delete');
});

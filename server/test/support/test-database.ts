import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import type pg from 'pg';
import { dropDatabase, getDatabaseUrl, hasDatabase, runAsAdmin } from '../../dev/database-admin.js';
import { loadBundledGeodata } from '../../src/modules/geocoding/geodata-import.js';
import type { Queryable } from '../../src/platform/database/database.js';
import { runMigrations } from '../../src/platform/database/run-migrations.js';

const MIGRATIONS_URL = new URL('../../migrations/', import.meta.url);
export const PRESERVED_TABLE_NAMES = [
  'migrations',
  'cities',
  'city_aliases',
  'postal_codes',
  'geodata_versions',
];

/** Clones a migrated template and returns the clone's URL. Geodata is opt-in because it slows the clone. */
export function createTestDatabase({ hasGeodata = false } = {}) {
  const databaseName = `tailwell_test_${randomUUID().replaceAll('-', '')}`;
  return runAsAdmin(async (admin) => {
    const templateName = await createTemplateIfAbsent(admin, hasGeodata);
    await admin.query(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
    return getDatabaseUrl(databaseName);
  });
}

/** Deletes every row except the geodata. One statement checks the foreign keys only at its end. */
export async function clearDatabase(database: Queryable) {
  const tables = await database.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)",
    [PRESERVED_TABLE_NAMES],
  );
  const deletions = tables.map(({ name }) => `deleted_${name} AS (DELETE FROM ${name})`);
  await database.query(`WITH ${deletions.join(', ')} SELECT`);
}

async function createTemplateIfAbsent(admin: pg.Client, hasGeodata: boolean) {
  const templateName = `tailwell_template_${hashMigrations()}${hasGeodata ? '_geodata' : ''}`;
  await admin.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
  if (!(await hasDatabase(admin, templateName))) {
    // The template gets its name last, so an interrupted run leaves no incomplete template.
    const draftName = `${templateName}_draft`;
    const draftUrl = getDatabaseUrl(draftName);
    await dropDatabase(draftUrl);
    await admin.query(`CREATE DATABASE ${draftName}`);
    await runMigrations(draftUrl);
    if (hasGeodata) {
      await loadBundledGeodata(draftUrl);
    }
    await admin.query(`ALTER DATABASE ${draftName} RENAME TO ${templateName}`);
  }
  await admin.query('SELECT pg_advisory_unlock_all()');
  return templateName;
}

function hashMigrations() {
  const contents = readdirSync(MIGRATIONS_URL).map((fileName) =>
    readFileSync(new URL(fileName, MIGRATIONS_URL)),
  );
  return createHash('sha256').update(Buffer.concat(contents)).digest('hex').slice(0, 12);
}

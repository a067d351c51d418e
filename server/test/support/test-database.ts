import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import type pg from 'pg';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  runAsAdmin,
} from '../../dev/database-admin.js';
import { loadBundledGeodata } from '../../src/modules/geocoding/geodata-import.js';
import { DAY_MS } from '../../src/platform/clock.js';
import type { Queryable } from '../../src/platform/database/database.js';
import { runMigrations } from '../../src/platform/database/run-migrations.js';

const MIGRATIONS_URL = new URL('../../migrations/', import.meta.url);
const GEODATA_URL = new URL('../../geodata/', import.meta.url);
// Enough for a few branches whose migrations differ, each with and without geodata.
const RETAINED_TEMPLATE_COUNT = 6;
export const PRESERVED_TABLE_NAMES = [
  'migrations',
  'cities',
  'city_aliases',
  'postal_codes',
  'geodata_versions',
];

/** Clones a migrated template and returns the clone's URL. Geodata is opt-in because it slows the clone. */
export function createTestDatabase({ hasGeodata = false } = {}) {
  const databaseName = generateDatabaseName();
  return runAsAdmin(async (admin) => {
    await dropAbandonedDatabases(admin);
    const templateName = await createTemplateIfAbsent(admin, hasGeodata);
    await admin.query(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
    return getDatabaseUrl(databaseName);
  });
}

/** Returns the URL of a new database without any table. */
export async function createEmptyDatabase() {
  const databaseUrl = getDatabaseUrl(generateDatabaseName());
  await createDatabaseIfAbsent(databaseUrl);
  return databaseUrl;
}

export async function listDataTableNames(database: Queryable) {
  const tables = await database.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)",
    [PRESERVED_TABLE_NAMES],
  );
  return tables.map(({ name }) => name);
}

/** Deletes every row except the geodata. One statement checks the foreign keys only at its end. */
export async function clearDatabase(database: Queryable) {
  const tableNames = await listDataTableNames(database);
  const deletions = tableNames.map((name) => `deleted_${name} AS (DELETE FROM ${name})`);
  await database.query(`WITH ${deletions.join(', ')} SELECT`);
}

function generateDatabaseName() {
  return `tailwell_test_${Date.now()}_${randomUUID().replaceAll('-', '')}`;
}

async function createTemplateIfAbsent(admin: pg.Client, hasGeodata: boolean) {
  const sourceDirectories = hasGeodata ? [MIGRATIONS_URL, GEODATA_URL] : [MIGRATIONS_URL];
  const templateName = `tailwell_template_${hashDirectories(sourceDirectories)}`;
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
    await dropOldTemplates(admin);
  }
  await admin.query('SELECT pg_advisory_unlock_all()');
  return templateName;
}

async function dropOldTemplates(admin: pg.Client) {
  const { rows } = await admin.query<{ datname: string }>(
    "SELECT datname FROM pg_database WHERE starts_with(datname, 'tailwell_template_') ORDER BY oid DESC OFFSET $1",
    [RETAINED_TEMPLATE_COUNT],
  );
  await dropDatabases(rows);
}

/** An interrupted run leaves its databases behind. Their names contain the time of their creation. */
async function dropAbandonedDatabases(admin: pg.Client) {
  const { rows } = await admin.query<{ datname: string }>(
    "SELECT datname FROM pg_database WHERE substring(datname FROM '^tailwell_test_([0-9]{13})_')::bigint < $1",
    [Date.now() - DAY_MS],
  );
  await dropDatabases(rows);
}

async function dropDatabases(rows: { datname: string }[]) {
  for (const { datname } of rows) {
    await dropDatabase(getDatabaseUrl(datname));
  }
}

function hashDirectories(directoryUrls: URL[]) {
  const contents = directoryUrls.flatMap((directoryUrl) =>
    readdirSync(directoryUrl).map((fileName) => readFileSync(new URL(fileName, directoryUrl))),
  );
  return createHash('sha256').update(Buffer.concat(contents)).digest('hex').slice(0, 12);
}

import pg from 'pg';

/** The dev database. Tests and benchmarks create their own databases on the same PostgreSQL server. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/tailwell';

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Connects to the maintenance database, from which others can be created and dropped. */
export async function runAsAdmin<Result>(operation: (admin: pg.Client) => Promise<Result>): Promise<Result> {
  const admin = new pg.Client(getDatabaseUrl('postgres'));
  await admin.connect();
  try {
    return await operation(admin);
  } finally {
    await admin.end();
  }
}

export async function hasDatabase(admin: pg.Client, databaseName: string): Promise<boolean> {
  const result = await admin.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  return result.rowCount === 1;
}

export function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  return runAsAdmin(async (admin) => {
    if (!(await hasDatabase(admin, databaseName))) {
      await admin.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAsAdmin((admin) => admin.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`));
}

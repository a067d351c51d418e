import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { getDatabaseName, runAsAdmin } from '../../dev/database-admin.js';

export const POLL_OPTIONS = { timeout: 20_000, interval: 20 };

/** Pauses every write to the table until `releaseLock` is called or the test ends. Reads continue. */
export async function lockTable(databaseUrl: string, tableName: string) {
  const client = new pg.Client({ connectionString: databaseUrl, application_name: 'table_lock' });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN EXCLUSIVE MODE`);
  return { releaseLock: () => client.end() };
}

export function waitForBlockedQueries(databaseUrl: string, expectedCount: number) {
  return waitForConnections(databaseUrl, "wait_event_type = 'Lock'", expectedCount);
}

/** Each server has one listener, through which it receives the socket events of the others. */
export function waitForListeners(databaseUrl: string, expectedCount: number) {
  return waitForConnections(databaseUrl, "state = 'idle' AND query LIKE 'LISTEN %'", expectedCount);
}

export function waitForTransactionsToEnd(databaseUrl: string) {
  return waitForConnections(databaseUrl, 'backend_xid IS NOT NULL', 0);
}

/** Ends every connection to the database, except those of lockTable. */
export function terminateConnections(databaseUrl: string) {
  return runAsAdmin(async (admin) => {
    const { rows } = await admin.query<{ pid: number }>(
      `SELECT pid, pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND backend_type = 'client backend' AND application_name <> 'table_lock'`,
      [getDatabaseName(databaseUrl)],
    );
    const processIds = rows.map(({ pid }) => pid);
    await vi.waitUntil(async () => {
      const { rowCount } = await admin.query('SELECT FROM pg_stat_activity WHERE pid = ANY($1)', [
        processIds,
      ]);
      return rowCount === 0;
    }, POLL_OPTIONS);
  });
}

function waitForConnections(databaseUrl: string, conditionSql: string, expectedCount: number) {
  return runAsAdmin((admin) =>
    vi.waitFor(async () => {
      const { rowCount } = await admin.query(
        `SELECT FROM pg_stat_activity WHERE datname = $1 AND backend_type = 'client backend' AND ${conditionSql}`,
        [getDatabaseName(databaseUrl)],
      );
      if (rowCount !== expectedCount) {
        throw new Error(`Expected ${expectedCount} connections with ${conditionSql}, found ${rowCount}`);
      }
    }, POLL_OPTIONS),
  );
}

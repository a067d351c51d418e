import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import { isDeadlock } from './database-errors.js';
import { type QueryOptions, runQuery } from './run-query.js';

const CONNECTION_TIMEOUT_MS = 10_000;

export interface Queryable {
  /** Runs one parameterized statement. Rows have their snake_case column names in camelCase. */
  query<Row>(sql: string, values?: unknown[], options?: QueryOptions): Promise<Row[]>;
}

type CommitCallback = () => void | Promise<void>;

export interface Transaction extends Queryable {
  /** Registers a side effect that must not happen if the transaction rolls back. Its failure is logged. */
  runAfterCommit(callback: CommitCallback): void;
}

export class Database implements Queryable, OnApplicationShutdown {
  readonly pool: pg.Pool;
  private readonly logger = new Logger(Database.name);
  private readonly acquiredClients = new Set<pg.PoolClient>();

  constructor(databaseUrl: string) {
    this.pool = new pg.Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      // A transaction's statements in one Promise.all share a round trip, and still run in order.
      pipeline: true,
      // JIT compilation takes longer than any of this server's queries.
      // The default page cost assumes a spinning disk, and prefers sorting a whole list to reading its index.
      options: '-c jit=off -c random_page_cost=1.1',
    });
    // Without both listeners, a dropped connection is an unhandled 'error' event that ends the process.
    const logConnectionError = (error: Error): void => this.logger.warn(`Connection lost: ${error.message}`);
    this.pool.on('error', logConnectionError);
    this.pool.on('connect', (client) => client.on('error', logConnectionError));

    // The Socket.IO adapter replaces its dropped LISTEN client without releasing it, which would exhaust the pool.
    this.pool.on('acquire', (client) => this.acquiredClients.add(client));
    this.pool.on('release', (_error, client) => this.acquiredClients.delete(client));
    this.pool.on('connect', (client) => client.on('end', () => this.releaseClient(client)));
  }

  query<Row>(sql: string, values?: unknown[], options?: QueryOptions): Promise<Row[]> {
    return runQuery(this.pool, sql, values, options);
  }

  async checkConnection(): Promise<void> {
    await this.query('SELECT 1');
  }

  /**
   * Inside `operation`, query only through `transaction`: waiting for a second connection can deadlock.
   * A cascading delete cannot follow the lock order, so `operation` runs again if PostgreSQL detects a deadlock.
   */
  async runInTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    try {
      return await this.attemptTransaction(operation);
    } catch (error) {
      if (!isDeadlock(error)) {
        throw error;
      }
      this.logger.warn('Repeating a transaction after a deadlock');
      return this.attemptTransaction(operation);
    }
  }

  /** Runs `processBatch`, which returns its row count, in one transaction after another until a batch is short. */
  async runInBatches(
    batchSize: number,
    processBatch: (transaction: Transaction) => Promise<number>,
  ): Promise<void> {
    let rowCount: number;
    do {
      rowCount = await this.runInTransaction(processBatch);
    } while (rowCount === batchSize);
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }

  private async attemptTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const commitCallbacks: CommitCallback[] = [];
    const client = await this.pool.connect();
    let result: Result;
    try {
      await client.query('BEGIN');
      result = await operation({
        query: (sql, values, options) => runQuery(client, sql, values, options),
        runAfterCommit: (callback) => commitCallbacks.push(callback),
      });
      await client.query('COMMIT');
    } catch (error) {
      await client.query('ROLLBACK');
      throw error;
    } finally {
      this.releaseClient(client);
    }
    await this.runCommitCallbacks(commitCallbacks);
    return result;
  }

  private releaseClient(client: pg.PoolClient): void {
    if (this.acquiredClients.has(client)) {
      client.release();
    }
  }

  private async runCommitCallbacks(callbacks: CommitCallback[]): Promise<void> {
    for (const callback of callbacks) {
      try {
        await callback();
      } catch (error) {
        this.logger.error(error);
      }
    }
  }
}

/** For a statement that always returns one row, such as an aggregate or INSERT ... RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}

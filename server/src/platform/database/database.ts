import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import type pg from 'pg';
import { ConnectionPool } from './connection-pool.js';
import { isDeadlock } from './database-errors.js';
import { type QueryOptions, runQuery } from './run-query.js';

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
  readonly pool: ConnectionPool;
  private readonly logger = new Logger(Database.name);

  constructor(databaseUrl: string) {
    this.pool = new ConnectionPool(databaseUrl);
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
      [, result] = await Promise.all([
        client.query('BEGIN'),
        runOperation(client, commitCallbacks, operation),
      ]);
      await client.query('COMMIT');
    } catch (error) {
      await client.query('ROLLBACK');
      throw error;
    } finally {
      this.pool.releaseClient(client);
    }
    await this.runCommitCallbacks(commitCallbacks);
    return result;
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

/**
 * When one branch of a Promise.all rejects, `operation` ends while its other branches continue. Their statements
 * are refused: `client` is then outside the transaction, or inside that of another request.
 */
async function runOperation<Result>(
  client: pg.PoolClient,
  commitCallbacks: CommitCallback[],
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  let hasEnded = false;
  try {
    return await operation({
      query: (sql, values, options) =>
        hasEnded
          ? Promise.reject(new Error('The transaction has ended'))
          : runQuery(client, sql, values, options),
      runAfterCommit: (callback) => commitCallbacks.push(callback),
    });
  } finally {
    hasEnded = true;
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

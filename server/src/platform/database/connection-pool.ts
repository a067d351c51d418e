import { Logger } from '@nestjs/common';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

/** A pool that survives dropped connections. */
export class ConnectionPool extends pg.Pool {
  private readonly logger = new Logger(ConnectionPool.name);
  private readonly acquiredClients = new Set<pg.PoolClient>();

  constructor(databaseUrl: string) {
    super({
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
    this.on('error', logConnectionError);
    this.on('connect', (client) => client.on('error', logConnectionError));

    // The Socket.IO adapter replaces its dropped LISTEN client without releasing it, which would exhaust the pool.
    this.on('acquire', (client) => this.acquiredClients.add(client));
    this.on('release', (_error, client) => this.acquiredClients.delete(client));
    this.on('connect', (client) => client.on('end', () => this.releaseClient(client)));
  }

  /** Does nothing when `client` was already released because its connection ended. */
  releaseClient(client: pg.PoolClient): void {
    if (this.acquiredClients.has(client)) {
      client.release();
    }
  }
}

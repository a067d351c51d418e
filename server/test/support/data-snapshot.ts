import { cp, mkdir, rm } from 'node:fs/promises';
import { PRESERVED_TABLE_NAMES } from './test-database.js';
import type { TestServer } from './test-server.js';

interface Table {
  name: string;
  columnList: string;
}

/** A copy of a server's rows and uploads, for data that is slow to create. */
export class DataSnapshot {
  private tables: Table[] = [];
  private readonly directory: string;

  constructor(private readonly server: TestServer) {
    this.directory = `${server.config.uploadDirectory}-snapshot`;
  }

  removeFiles() {
    return rm(this.directory, { recursive: true, force: true });
  }

  async saveSnapshot() {
    const { database, config } = this.server;
    this.tables = await database.query<Table>(
      `SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS column_list
       FROM information_schema.columns
       WHERE table_schema = 'public' AND table_name <> ALL($1) AND is_generated = 'NEVER'
         AND table_name IN (SELECT tablename FROM pg_tables)
       GROUP BY table_name`,
      [PRESERVED_TABLE_NAMES],
    );
    await database.query('CREATE SCHEMA snapshot');
    for (const { name, columnList } of this.tables) {
      await database.query(`CREATE TABLE snapshot.${name} AS SELECT ${columnList} FROM ${name}`);
    }
    await mkdir(config.uploadDirectory, { recursive: true });
    await cp(config.uploadDirectory, this.directory, { recursive: true });
  }

  /** Requires an empty database and upload directory. */
  async restoreSnapshot() {
    const insertions = this.tables.map(
      ({ name, columnList }) =>
        `inserted_${name} AS (INSERT INTO ${name} (${columnList}) OVERRIDING SYSTEM VALUE TABLE snapshot.${name})`,
    );
    // One statement checks the foreign keys only at its end, so the order of the tables does not matter.
    await this.server.database.query(`WITH ${insertions.join(', ')} SELECT`);
    await cp(this.directory, this.server.config.uploadDirectory, { recursive: true });
  }
}

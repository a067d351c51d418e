import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';

const SERVER_DIRECTORY = new URL('../../server/', import.meta.url);
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tailwell';
const CONNECTION_TIMEOUT_MS = 5000;

export function checkServerPackages(): void {
  // npm writes this file at the end of an installation.
  if (!existsSync(new URL('node_modules/.package-lock.json', SERVER_DIRECTORY))) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix server");
  }
}

export async function checkPostgres(databaseUrl = DEFAULT_DATABASE_URL): Promise<void> {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error(`DATABASE_URL must be a URL such as ${DEFAULT_DATABASE_URL}`);
  }
  // The server creates its own database, so connect to the one that always exists.
  const url = new URL(databaseUrl);
  url.pathname = '/postgres';
  const { Client } = createRequire(SERVER_DIRECTORY)('pg');
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} as "${url.username}": ${error.message || error.code}\n` +
        'Start PostgreSQL 15 or later, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/tailwell',
    );
  });
  await client.end();
}

export async function checkPortIsFree(settingName: string, port: string): Promise<void> {
  const server = createServer();
  await once(server.listen(Number(port)), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot listen on port ${port} (${error.code}). Free it, or set ${settingName} to another port.`,
    );
  });
  await once(server.close(), 'close');
}

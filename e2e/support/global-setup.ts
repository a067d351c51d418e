import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { extname, join } from 'node:path';

import { z } from 'zod';

const PREVIEW_DIRECTORY = join(__dirname, '../../dev');
const EXPORT_DIRECTORY = join(PREVIEW_DIRECTORY, 'dist');

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
};

/** Exports and serves the browser preview, unless E2E_APP_URL names a running one. */
export default async function startPreview(): Promise<void> {
  if (process.env.E2E_APP_URL) return;

  console.log('Exporting the browser preview');
  execSync('npx expo export --platform web', {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const server = createServer(serveExportedFile).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());
  process.env.E2E_APP_URL = `http://127.0.0.1:${port}`;
}

/** Any path that is not a file is a route of the single-page app. */
function serveExportedFile(request: IncomingMessage, response: ServerResponse): void {
  const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
  const requestedPath = join(EXPORT_DIRECTORY, pathname);
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const filePath = isFile ? requestedPath : join(EXPORT_DIRECTORY, 'index.html');

  response.setHeader('Content-Type', CONTENT_TYPES[extname(filePath)] ?? 'application/octet-stream');
  createReadStream(filePath).pipe(response);
}

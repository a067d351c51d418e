// The server of one Playwright worker, which forks this file (e2e/support/server-process.ts).
import { once } from 'node:events';
import { enablePreviewCors } from '../../dev/local-app.js';
import { SocketPushSender } from '../../src/modules/realtime/socket-push-sender.js';
import { PushSender } from '../../src/platform/push-sender.js';
import { runCommand } from '../../src/platform/run-command.js';
import { startTestServer } from '../support/test-server.js';
import { createControlServer } from './control-server.js';

await runCommand(async () => {
  const stopEvent = Promise.race(
    ['disconnect', 'SIGINT', 'SIGTERM'].map((eventName) => once(process, eventName)),
  );
  const server = await startTestServer({
    hasGeodata: true,
    adapters: [{ provide: PushSender, useClass: SocketPushSender }],
    configureApp: enablePreviewCors,
  });
  const controlServer = createControlServer(server);
  const controlUrl = await controlServer.listen({ port: 0, host: '127.0.0.1' });
  if (process.connected) {
    process.send?.(controlUrl);
  }

  await stopEvent;
  await controlServer.close();
  await server.stopServer();
});

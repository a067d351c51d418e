import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const SERVER_DIRECTORY = join(__dirname, '../../server');

export interface ServerProcess {
  controlUrl: string;
  stopServer: () => Promise<void>;
}

/** Starts the server's end-to-end entry, which reports the address of its control routes over IPC. */
export async function startServerProcess(): Promise<ServerProcess> {
  const child = fork('test/e2e/main.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--enable-source-maps', '--import', '@oxc-node/core/register'],
  });
  const exitEvent = once(child, 'exit');

  const controlUrl = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) =>
      reject(new Error(`server/test/e2e/main.ts exited with code ${exitCode}`)),
    );
  });

  return {
    controlUrl,
    async stopServer() {
      if (child.connected) child.disconnect();
      await exitEvent;
    },
  };
}

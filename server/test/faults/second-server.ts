import { fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import type { PushData } from '../../src/platform/push-sender.js';
import { type ApiClient, redirectClient } from '../support/api-client.js';
import { CHILD_ENVIRONMENT } from '../support/child-environment.js';
import { waitForListeners } from '../support/database-activity.js';
import type { TestServer } from '../support/test-server.js';
import type { JobsCommand, ServerReport } from './second-server-main.js';

/** Starts a server in a child process, on the database and upload directory of the first server. */
export async function startSecondServer({ config }: TestServer) {
  const child = fork(new URL('second-server-main.ts', import.meta.url), {
    execArgv: ['--import', '@oxc-node/core/register'],
    env: { ...CHILD_ENVIRONMENT, DATABASE_URL: config.databaseUrl, UPLOAD_DIRECTORY: config.uploadDirectory },
  });
  const exitEvent = once(child, 'exit');
  const reports = new EventEmitter();
  const pushedData: PushData[] = [];
  child.on('message', (report: ServerReport) => reports.emit(report.type, report.payload));
  reports.on('push', (data: PushData) => pushedData.push(data));
  const [url] = await once(reports, 'listening', { signal: AbortSignal.timeout(60_000) });
  await waitForListeners(config.databaseUrl, 2);

  async function sendCommand(command: JobsCommand, awaitedReportType: ServerReport['type']) {
    child.send(command);
    await once(reports, awaitedReportType);
  }

  return {
    pushedData,
    redirectClient: <Client extends ApiClient>(client: Client) => redirectClient(client, url),
    runJobsAt: (time: string) => sendCommand({ time }, 'jobsFinished'),
    /** Resolves when a push message has been sent. The server never records it as sent. */
    runJobsUntilFirstPush: (time: string) => sendCommand({ time, isPushStalled: true }, 'push'),
    async killProcess() {
      child.kill('SIGKILL');
      await exitEvent;
    },
  };
}

// The entry point of the process that second-server.ts forks.
import { ConsoleLogger } from '@nestjs/common';
import { FakeClock } from '../../dev/fake-clock.js';
import { FakeMailer } from '../../dev/fake-mailer.js';
import { createLocalConfig } from '../../dev/local-app.js';
import { createApp } from '../../src/create-app.js';
import { JobsService } from '../../src/modules/jobs/jobs.service.js';
import { Clock } from '../../src/platform/clock.js';
import { Mailer } from '../../src/platform/mail/mailer.js';
import { type PushData, PushSender } from '../../src/platform/push-sender.js';
import { productionAdapters } from '../../src/production-adapters.js';
import { TEST_START_TIME } from '../support/test-server.js';

export interface JobsCommand {
  time: string;
  /** True reports each push message but never resolves, like a sender whose confirmation is outstanding. */
  isPushStalled?: boolean;
}

export type ServerReport =
  | { type: 'listening'; payload: string }
  | { type: 'push'; payload: PushData }
  | { type: 'jobsFinished'; payload?: undefined };

function sendReport(report: ServerReport) {
  process.send?.(report);
}

let isPushStalled = false;
const clock = new FakeClock(TEST_START_TIME);
const pushSender: PushSender = {
  send(_accountId, _title, _body, data) {
    sendReport({ type: 'push', payload: data });
    return isPushStalled ? new Promise(() => {}) : Promise.resolve();
  },
};
const app = await createApp({
  config: createLocalConfig(process.env),
  logger: new ConsoleLogger({ logLevels: ['error'] }),
  adapters: [
    ...productionAdapters,
    { provide: Clock, useValue: clock },
    { provide: Mailer, useClass: FakeMailer },
    { provide: PushSender, useValue: pushSender },
  ],
});

async function runJobs(command: JobsCommand) {
  isPushStalled = command.isPushStalled ?? false;
  clock.setTime(command.time);
  await app.get(JobsService).runJobs();
  clock.setTime(TEST_START_TIME);
  sendReport({ type: 'jobsFinished' });
}

process.on('message', (command: JobsCommand) => void runJobs(command));
process.on('disconnect', () => process.exit());
await app.listen(0, '127.0.0.1');
sendReport({ type: 'listening', payload: await app.getUrl() });

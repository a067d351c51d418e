import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ConsoleLogger, type LogLevel, type Provider } from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { dropDatabase } from '../../dev/database-admin.js';
import { FakeClock } from '../../dev/fake-clock.js';
import { FakeMailer } from '../../dev/fake-mailer.js';
import { FakePushSender } from '../../dev/fake-push-sender.js';
import { createLocalConfig } from '../../dev/local-app.js';
import { createApp } from '../../src/create-app.js';
import {
  RandomSignInCodeGenerator,
  SignInCodeGenerator,
} from '../../src/modules/auth/sign-in-code-generator.js';
import { JobsService } from '../../src/modules/jobs/jobs.service.js';
import { NotificationDispatcher } from '../../src/modules/notifications/notification-dispatcher.js';
import { Clock } from '../../src/platform/clock.js';
import { Database } from '../../src/platform/database/database.js';
import { Mailer } from '../../src/platform/mail/mailer.js';
import { PushSender } from '../../src/platform/push-sender.js';
import { createApiClient } from './api-client.js';
import { clearDatabase, createTestDatabase } from './test-database.js';

/** Monday 5 April 2027, 08:00 in Berlin. */
export const TEST_START_TIME = new Date('2027-04-05T06:00:00Z');

export interface TestServerOptions {
  hasGeodata?: boolean;
  settings?: Record<string, string>;
  /** Replaces the default adapter that has the same token. */
  adapters?: Provider[];
  /** By default, only errors are printed. */
  logLevels?: LogLevel[];
  /** Runs before the server listens. */
  configureApp?: (app: NestFastifyApplication) => void;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real app on a free loopback port, with its own database and upload directory. */
export async function startTestServer(options: TestServerOptions = {}) {
  const clock = new FakeClock(TEST_START_TIME);
  const mailer = new FakeMailer();
  const pushSender = new FakePushSender();
  const config = createLocalConfig({
    DATABASE_URL: options.settings?.DATABASE_URL ?? (await createTestDatabase(options)),
    UPLOAD_DIRECTORY:
      options.settings?.UPLOAD_DIRECTORY ?? (await mkdtemp(join(tmpdir(), 'tailwell-uploads-'))),
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...options.settings,
  });
  const app = await createApp({
    config,
    logger: new ConsoleLogger({ logLevels: options.logLevels ?? ['error'] }),
    adapters: [
      { provide: Clock, useValue: clock },
      { provide: Mailer, useValue: mailer },
      { provide: PushSender, useValue: pushSender },
      { provide: SignInCodeGenerator, useClass: RandomSignInCodeGenerator },
      ...(options.adapters ?? []),
    ],
  });
  options.configureApp?.(app);
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();
  const database = app.get(Database);
  const removeUploads = () => rm(config.uploadDirectory, { recursive: true, force: true });

  return {
    app,
    url,
    config,
    database,
    clock,
    mailer,
    pushSender,
    anonymous: createApiClient(url),
    runJobs: () => app.get(JobsService).runJobs(),
    async resetState() {
      await app.get(NotificationDispatcher).waitForBackgroundPushes();
      await clearDatabase(database);
      await removeUploads();
      clock.setTime(TEST_START_TIME);
      mailer.resetState();
      pushSender.resetState();
    },
    async stopServer() {
      await app.close();
      await dropDatabase(config.databaseUrl);
      await removeUploads();
    },
  };
}

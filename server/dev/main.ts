import { fileURLToPath } from 'node:url';
import { ConsoleLogger } from '@nestjs/common';
import { createApp } from '../src/create-app.js';
import { SignInCodeGenerator } from '../src/modules/auth/sign-in-code-generator.js';
import { loadBundledGeodata } from '../src/modules/geocoding/geodata-import.js';
import { JobScheduler } from '../src/modules/jobs/job-scheduler.js';
import { SocketPushSender } from '../src/modules/realtime/socket-push-sender.js';
import { Clock, SystemClock } from '../src/platform/clock.js';
import { runMigrations } from '../src/platform/database/run-migrations.js';
import { Mailer } from '../src/platform/mail/mailer.js';
import { PushSender } from '../src/platform/push-sender.js';
import { runCommand } from '../src/platform/run-command.js';
import { createDatabaseIfAbsent, DEV_DATABASE_URL } from './database-admin.js';
import { seedDemoData } from './demo-data/seed-demo-data.js';
import { createLocalConfig, enablePreviewCors } from './local-app.js';
import { DemoSignInCodeGenerator, formatTestLogins } from './test-logins.js';

const consoleMailer: Mailer = {
  sendMail: async (mail) => console.log(`Mail to ${mail.to}: ${mail.subject}`),
};

await runCommand(async () => {
  const config = createLocalConfig({
    DATABASE_URL: DEV_DATABASE_URL,
    UPLOAD_DIRECTORY: fileURLToPath(new URL('../.data/uploads', import.meta.url)),
    ...process.env,
  });
  await createDatabaseIfAbsent(config.databaseUrl);
  await runMigrations(config.databaseUrl);
  await loadBundledGeodata(config.databaseUrl);

  const app = await createApp({
    config,
    logger: new ConsoleLogger({ logLevels: ['warn'] }),
    adapters: [
      { provide: Clock, useClass: SystemClock },
      { provide: Mailer, useValue: consoleMailer },
      { provide: PushSender, useClass: SocketPushSender },
      { provide: SignInCodeGenerator, useClass: DemoSignInCodeGenerator },
    ],
  });
  enablePreviewCors(app);
  await app.init();
  await seedDemoData(app);
  await app.listen(config.port, config.host);
  app.get(JobScheduler).startSchedule();
  console.log(`\nThe API is running at http://localhost:${config.port}\n\n${formatTestLogins()}\n`);
});

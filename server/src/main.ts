import { ConsoleLogger } from '@nestjs/common';
import { createApp } from './create-app.js';
import { JobScheduler } from './modules/jobs/job-scheduler.js';
import { checkDependencies } from './platform/check-dependencies.js';
import { parseConfig } from './platform/config.js';
import { runCommand } from './platform/run-command.js';
import { productionAdapters } from './production-adapters.js';

await runCommand(async () => {
  const config = parseConfig(process.env);
  await checkDependencies(config);
  const logger = new ConsoleLogger({ json: true });
  const app = await createApp({ config, logger, adapters: productionAdapters });
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await app.listen(config.port, config.host);
  app.get(JobScheduler).startSchedule();
  logger.log(`Listening on ${await app.getUrl()}`);
});

import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { CronJob } from 'cron';
import { JobsService } from './jobs.service.js';

const EVERY_MINUTE = '* * * * *';

/** An entry point starts the schedule. Tests leave it stopped and call JobsService.runJobs themselves. */
@Injectable()
export class JobScheduler implements BeforeApplicationShutdown {
  private readonly cronJob: CronJob;

  constructor(jobs: JobsService) {
    this.cronJob = CronJob.from({
      cronTime: EVERY_MINUTE,
      onTick: () => jobs.runJobs(),
      waitForCompletion: true,
    });
  }

  startSchedule(): void {
    this.cronJob.start();
  }

  /** Waits for a running tick, which still needs the database. */
  async beforeApplicationShutdown(): Promise<void> {
    await this.cronJob.stop();
  }
}

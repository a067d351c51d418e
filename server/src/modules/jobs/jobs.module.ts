import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ImagesModule } from '../images/images.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { RemindersModule } from '../reminders/reminders.module.js';
import { SessionsModule } from '../sessions/sessions.module.js';
import { JobScheduler } from './job-scheduler.js';
import { JobsService } from './jobs.service.js';

@Module({
  imports: [AuthModule, BookingsModule, ImagesModule, NotificationsModule, RemindersModule, SessionsModule],
  providers: [JobsService, JobScheduler],
})
export class JobsModule {}

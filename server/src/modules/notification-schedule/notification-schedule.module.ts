import { Module } from '@nestjs/common';
import { RemindersModule } from '../reminders/reminders.module.js';
import { NotificationScheduleController } from './notification-schedule.controller.js';
import { NotificationScheduleService } from './notification-schedule.service.js';

@Module({
  imports: [RemindersModule],
  controllers: [NotificationScheduleController],
  providers: [NotificationScheduleService],
})
export class NotificationScheduleModule {}

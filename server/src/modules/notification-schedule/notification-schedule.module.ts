import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { RemindersModule } from '../reminders/reminders.module.js';
import { NotificationScheduleController } from './notification-schedule.controller.js';
import { NotificationScheduleService } from './notification-schedule.service.js';

@Module({
  imports: [BookingsModule, RemindersModule],
  controllers: [NotificationScheduleController],
  providers: [NotificationScheduleService],
})
export class NotificationScheduleModule {}

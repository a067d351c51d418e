import { Module } from '@nestjs/common';
import { AvailabilityModule } from '../availability/availability.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { VetsModule } from '../vets/vets.module.js';
import { BlockedPeriodCreationService } from './blocked-period-creation.service.js';
import { ScheduleController } from './schedule.controller.js';
import { ScheduleRepository } from './schedule.repository.js';
import { ScheduleService } from './schedule.service.js';

@Module({
  imports: [AvailabilityModule, BookingsModule, VetsModule],
  controllers: [ScheduleController],
  providers: [BlockedPeriodCreationService, ScheduleService, ScheduleRepository],
})
export class ScheduleModule {}

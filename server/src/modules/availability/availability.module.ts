import { Module } from '@nestjs/common';
import { VetsModule } from '../vets/vets.module.js';
import { AvailabilityController } from './availability.controller.js';
import { AvailabilityRepository } from './availability.repository.js';
import { AvailabilityService } from './availability.service.js';
import { BlockedPeriodsController } from './blocked-periods.controller.js';
import { BlockedPeriodsRepository } from './blocked-periods.repository.js';
import { BlockedPeriodsService } from './blocked-periods.service.js';

@Module({
  imports: [VetsModule],
  controllers: [AvailabilityController, BlockedPeriodsController],
  providers: [AvailabilityService, AvailabilityRepository, BlockedPeriodsService, BlockedPeriodsRepository],
  exports: [AvailabilityService, BlockedPeriodsService],
})
export class AvailabilityModule {}

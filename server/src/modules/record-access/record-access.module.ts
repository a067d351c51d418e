import { Module } from '@nestjs/common';
import { HealthRecordsModule } from '../health-records/health-records.module.js';
import { PetsModule } from '../pets/pets.module.js';
import { RemindersModule } from '../reminders/reminders.module.js';
import { RecordAccessController } from './record-access.controller.js';
import { RecordAccessRepository } from './record-access.repository.js';
import { RecordAccessService } from './record-access.service.js';

@Module({
  imports: [HealthRecordsModule, PetsModule, RemindersModule],
  controllers: [RecordAccessController],
  providers: [RecordAccessService, RecordAccessRepository],
  exports: [RecordAccessService],
})
export class RecordAccessModule {}

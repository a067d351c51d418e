import { Module } from '@nestjs/common';
import { ImagesModule } from '../images/images.module.js';
import { PetsModule } from '../pets/pets.module.js';
import { RemindersModule } from '../reminders/reminders.module.js';
import { PetRecordsController } from './pet-records.controller.js';
import { PetRecordsService } from './pet-records.service.js';
import { PrescriptionsController } from './prescriptions.controller.js';
import { PrescriptionsRepository } from './prescriptions.repository.js';
import { PrescriptionsService } from './prescriptions.service.js';
import { VaccinationsController } from './vaccinations.controller.js';
import { VaccinationsRepository } from './vaccinations.repository.js';
import { VaccinationsService } from './vaccinations.service.js';

@Module({
  imports: [ImagesModule, PetsModule, RemindersModule],
  controllers: [PetRecordsController, VaccinationsController, PrescriptionsController],
  providers: [
    PetRecordsService,
    VaccinationsService,
    VaccinationsRepository,
    PrescriptionsService,
    PrescriptionsRepository,
  ],
  exports: [PetRecordsService, VaccinationsService, PrescriptionsService],
})
export class HealthRecordsModule {}

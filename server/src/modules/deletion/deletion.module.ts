import { Module } from '@nestjs/common';
import { HealthRecordsModule } from '../health-records/health-records.module.js';
import { ImagesModule } from '../images/images.module.js';
import { PetsModule } from '../pets/pets.module.js';
import { PetDeletionController } from './pet-deletion.controller.js';
import { PetDeletionRepository } from './pet-deletion.repository.js';
import { PetDeletionService } from './pet-deletion.service.js';

@Module({
  imports: [HealthRecordsModule, ImagesModule, PetsModule],
  controllers: [PetDeletionController],
  providers: [PetDeletionService, PetDeletionRepository],
})
export class DeletionModule {}

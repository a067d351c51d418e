import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ConsultationsModule } from '../consultations/consultations.module.js';
import { HealthRecordsModule } from '../health-records/health-records.module.js';
import { ImagesModule } from '../images/images.module.js';
import { PetsModule } from '../pets/pets.module.js';
import { VetsModule } from '../vets/vets.module.js';
import { AccountDeletionController } from './account-deletion.controller.js';
import { AccountDeletionRepository } from './account-deletion.repository.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { PetDeletionController } from './pet-deletion.controller.js';
import { PetDeletionRepository } from './pet-deletion.repository.js';
import { PetDeletionService } from './pet-deletion.service.js';

@Module({
  imports: [
    AccountsModule,
    AuthModule,
    BookingsModule,
    ConsultationsModule,
    HealthRecordsModule,
    ImagesModule,
    PetsModule,
    VetsModule,
  ],
  controllers: [AccountDeletionController, PetDeletionController],
  providers: [AccountDeletionService, AccountDeletionRepository, PetDeletionService, PetDeletionRepository],
})
export class DeletionModule {}

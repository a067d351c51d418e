import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { ImagesModule } from '../images/images.module.js';
import { PetPhotosController } from './pet-photos.controller.js';
import { PetPhotosRepository } from './pet-photos.repository.js';
import { PetPhotosService } from './pet-photos.service.js';
import { PetWeightsController } from './pet-weights.controller.js';
import { PetWeightsRepository } from './pet-weights.repository.js';
import { PetWeightsService } from './pet-weights.service.js';
import { PetsController } from './pets.controller.js';
import { PetsRepository } from './pets.repository.js';
import { PetsService } from './pets.service.js';

@Module({
  imports: [AccountsModule, ImagesModule],
  controllers: [PetsController, PetPhotosController, PetWeightsController],
  providers: [
    PetsService,
    PetsRepository,
    PetPhotosService,
    PetPhotosRepository,
    PetWeightsService,
    PetWeightsRepository,
  ],
  exports: [PetsService, PetPhotosService, PetWeightsService],
})
export class PetsModule {}

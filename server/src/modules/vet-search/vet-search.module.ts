import { Module } from '@nestjs/common';
import { AvailabilityModule } from '../availability/availability.module.js';
import { FavouriteVetsController } from './favourite-vets.controller.js';
import { FavouriteVetsRepository } from './favourite-vets.repository.js';
import { FavouriteVetsService } from './favourite-vets.service.js';
import { VetSearchController } from './vet-search.controller.js';
import { VetSearchRepository } from './vet-search.repository.js';
import { VetSearchService } from './vet-search.service.js';

@Module({
  imports: [AvailabilityModule],
  controllers: [VetSearchController, FavouriteVetsController],
  providers: [VetSearchService, VetSearchRepository, FavouriteVetsService, FavouriteVetsRepository],
})
export class VetSearchModule {}

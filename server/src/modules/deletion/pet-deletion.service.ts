import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { AppError } from '../../platform/errors.js';
import { listRecordImagePaths } from '../health-records/record-image-paths.js';
import { PetRecordsService } from '../health-records/pet-records.service.js';
import { ImagesService } from '../images/images.service.js';
import { PetsService } from '../pets/pets.service.js';
import { PetDeletionRepository } from './pet-deletion.repository.js';

@Injectable()
export class PetDeletionService {
  constructor(
    private readonly clock: Clock,
    private readonly repository: PetDeletionRepository,
    private readonly pets: PetsService,
    private readonly records: PetRecordsService,
    private readonly images: ImagesService,
  ) {}

  /** The pet's records and reminders are deleted with it. Its past bookings and their reviews stay. */
  deletePet(ownerId: string, petId: string): Promise<void> {
    return this.pets.runWithOwnedPet(ownerId, petId, async (transaction) => {
      if (await this.repository.hasUpcomingBooking(transaction, petId, this.clock.now())) {
        throw new AppError(
          'pet_has_upcoming_booking',
          `Pet ${petId} has an active booking that has not ended`,
        );
      }
      const record = await this.records.getPetRecord(transaction, petId);
      await this.images.deleteImages(transaction, listRecordImagePaths(record));
      await this.pets.deletePet(transaction, petId);
    });
  }
}

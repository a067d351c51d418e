import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../platform/database/database.js';
import { PetPhotosService } from '../pets/pet-photos.service.js';
import { PetWeightsService } from '../pets/pet-weights.service.js';
import type { Pet } from '../pets/pets.schemas.js';
import { PetsService } from '../pets/pets.service.js';
import type { PetRecord } from './pet-records.schemas.js';
import { PrescriptionsRepository } from './prescriptions.repository.js';
import { VaccinationsRepository } from './vaccinations.repository.js';

@Injectable()
export class PetRecordsService {
  constructor(
    private readonly pets: PetsService,
    private readonly photos: PetPhotosService,
    private readonly weights: PetWeightsService,
    private readonly vaccinations: VaccinationsRepository,
    private readonly prescriptions: PrescriptionsRepository,
  ) {}

  async getOwnedPetRecord(database: Queryable, ownerId: string, petId: string): Promise<PetRecord> {
    return this.loadRecord(database, await this.pets.getOwnedPet(database, ownerId, petId));
  }

  /** Performs no access check. */
  async getPetRecord(database: Queryable, petId: string): Promise<PetRecord> {
    return this.loadRecord(database, await this.pets.getPet(database, petId));
  }

  private async loadRecord(database: Queryable, pet: Pet): Promise<PetRecord> {
    const [photos, weights, vaccinations, prescriptions] = await Promise.all([
      this.photos.listPhotos(database, pet.id),
      this.weights.listWeights(database, pet.id),
      this.vaccinations.listVaccinations(database, pet.id),
      this.prescriptions.listPrescriptions(database, pet.id),
    ]);
    return { pet, photos, weights, vaccinations, prescriptions };
  }
}

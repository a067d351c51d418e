import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../platform/database/database.js';
import { PetPhotosService } from '../pets/pet-photos.service.js';
import { PetWeightsService } from '../pets/pet-weights.service.js';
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
    const [pet, entries] = await Promise.all([
      this.pets.getOwnedPet(database, ownerId, petId),
      this.loadEntries(database, petId),
    ]);
    return { pet, ...entries };
  }

  /** Performs no access check. */
  async getPetRecord(database: Queryable, petId: string): Promise<PetRecord> {
    const [pet, entries] = await Promise.all([
      this.pets.getPet(database, petId),
      this.loadEntries(database, petId),
    ]);
    return { pet, ...entries };
  }

  private async loadEntries(database: Queryable, petId: string): Promise<Omit<PetRecord, 'pet'>> {
    const [photos, weights, vaccinations, prescriptions] = await Promise.all([
      this.photos.listPhotos(database, petId),
      this.weights.listWeights(database, petId),
      this.vaccinations.listVaccinations(database, petId),
      this.prescriptions.listPrescriptions(database, petId),
    ]);
    return { photos, weights, vaccinations, prescriptions };
  }
}

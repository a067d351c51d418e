import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Queryable, type Transaction } from '../../platform/database/database.js';
import { AppError, createNotFoundError } from '../../platform/errors.js';
import { getLocalDate } from '../../platform/local-time.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { assertNotFutureDate } from './future-date.js';
import type { CreatePetWeightRequest, PetWeight } from './pet-weights.schemas.js';
import { PetWeightsService } from './pet-weights.service.js';
import { PetsRepository } from './pets.repository.js';
import type { CreatePetRequest, Pet, UpdatePetRequest } from './pets.schemas.js';

export const MAX_PET_COUNT = 30;

@Injectable()
export class PetsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: PetsRepository,
    private readonly accounts: AccountsService,
    private readonly weights: PetWeightsService,
  ) {}

  listPets(ownerId: string): Promise<Pet[]> {
    return this.repository.listPets(this.database, ownerId);
  }

  /** Performs no access check. */
  async getPet(database: Queryable, petId: string): Promise<Pet> {
    const pet = await this.repository.findPet(database, petId);
    if (!pet) {
      throw createNotFoundError('Pet', petId);
    }
    return pet;
  }

  /** The access check for everything that belongs to a pet. */
  async getOwnedPet(database: Queryable, ownerId: string, petId: string): Promise<Pet> {
    const pet = await this.getPet(database, petId);
    if (pet.ownerId !== ownerId) {
      throw createNotFoundError('Pet', petId);
    }
    return pet;
  }

  /** The access check for a write. The lock on the owner's account serializes writes to all of their pets. */
  async lockOwnedPet(transaction: Transaction, ownerId: string, petId: string): Promise<Pet> {
    // A transaction runs its statements in order, so the pet is read under the lock.
    const [, pet] = await Promise.all([
      this.accounts.lockAccount(transaction, ownerId),
      this.getOwnedPet(transaction, ownerId, petId),
    ]);
    return pet;
  }

  /** Runs `operation` in a new transaction, after lockOwnedPet. */
  runWithOwnedPet<Result>(
    ownerId: string,
    petId: string,
    operation: (transaction: Transaction, pet: Pet) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runInTransaction(async (transaction) =>
      operation(transaction, await this.lockOwnedPet(transaction, ownerId, petId)),
    );
  }

  createPet(owner: Account, request: CreatePetRequest): Promise<Pet> {
    const createdAt = this.clock.now();
    const today = getLocalDate(createdAt, owner.timeZone);
    assertNotFutureDate('birthDate', request.birthDate, today);
    const { id = randomUUID(), sex = 'unknown', isBirthDateEstimated = false, weightKg } = request;

    return this.database.runInTransaction(async (transaction) => {
      await this.accounts.lockAccount(transaction, owner.id);
      const pets = await this.repository.listPets(transaction, owner.id);
      const storedPet = pets.find((pet) => pet.id === id);
      if (storedPet) {
        return storedPet;
      }
      if (pets.length >= MAX_PET_COUNT) {
        throw new AppError('pet_limit_reached', `The account already has ${MAX_PET_COUNT} pets`);
      }
      const pet = { ...request, id, sex, isBirthDateEstimated, ownerId: owner.id, createdAt };
      await this.repository.insertPet(transaction, pet);
      if (weightKg) {
        await this.weights.addWeight(transaction, id, { measuredOn: today, weightKg });
      }
      return this.getPet(transaction, id);
    });
  }

  updatePet(owner: Account, petId: string, { weightKg, ...details }: UpdatePetRequest): Promise<Pet> {
    return this.runWithOwnedPet(owner.id, petId, async (transaction, pet) => {
      const today = getLocalDate(this.clock.now(), owner.timeZone);
      assertNotFutureDate('birthDate', details.birthDate, today);
      await this.repository.updatePet(transaction, { ...pet, ...details });
      if (weightKg !== undefined && weightKg !== pet.weightKg) {
        await this.weights.addWeight(transaction, petId, { measuredOn: today, weightKg });
      }
      return this.getPet(transaction, petId);
    });
  }

  createWeight(owner: Account, petId: string, request: CreatePetWeightRequest): Promise<PetWeight> {
    return this.runWithOwnedPet(owner.id, petId, (transaction) => {
      assertNotFutureDate('measuredOn', request.measuredOn, getLocalDate(this.clock.now(), owner.timeZone));
      return this.weights.addWeight(transaction, petId, request);
    });
  }

  deleteWeight(ownerId: string, petId: string, weightId: string): Promise<void> {
    return this.runWithOwnedPet(ownerId, petId, (transaction) =>
      this.weights.deleteWeight(transaction, petId, weightId),
    );
  }

  /** Foreign keys delete the pet's records. The caller checks access and deletes the images. */
  deletePet(transaction: Transaction, petId: string): Promise<void> {
    return this.repository.deletePet(transaction, petId);
  }
}

import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { AppError, createNotFoundError } from '../../platform/errors.js';
import { getLocalDate } from '../../platform/local-time.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { PetsService } from '../pets/pets.service.js';
import { VaccinationRemindersService } from '../reminders/vaccination-reminders.service.js';
import { assertVaccinationDates } from './record-date-rules.js';
import { VaccinationsRepository, type VaccinationWrite } from './vaccinations.repository.js';
import {
  type CreateVaccinationRequest,
  MAX_VACCINATION_COUNT,
  type Vaccination,
} from './vaccinations.schemas.js';

@Injectable()
export class VaccinationsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: VaccinationsRepository,
    private readonly pets: PetsService,
    private readonly reminders: VaccinationRemindersService,
  ) {}

  createVaccination(owner: Account, petId: string, request: CreateVaccinationRequest): Promise<Vaccination> {
    return this.database.runInTransaction((transaction) =>
      this.addVaccination(transaction, owner, petId, request),
    );
  }

  async addVaccination(
    transaction: Transaction,
    owner: Account,
    petId: string,
    request: CreateVaccinationRequest,
  ): Promise<Vaccination> {
    await this.pets.lockOwnedPet(transaction, owner.id, petId);
    assertVaccinationDates(request, getLocalDate(this.clock.now(), owner.timeZone));
    const vaccinations = await this.repository.listVaccinations(transaction, petId);
    const storedVaccination = vaccinations.find(({ id }) => id === request.id);
    if (storedVaccination) {
      return storedVaccination;
    }
    if (vaccinations.length >= MAX_VACCINATION_COUNT) {
      throw new AppError('record_limit_reached', `Pet ${petId} has ${MAX_VACCINATION_COUNT} vaccinations`);
    }
    const vaccination = { ...request, id: request.id ?? randomUUID(), petId };
    await this.repository.insertVaccination(transaction, vaccination);
    return this.updateReminders(transaction, owner, vaccination);
  }

  updateVaccination(owner: Account, vaccination: VaccinationWrite): Promise<Vaccination> {
    return this.database.runInTransaction((transaction) =>
      this.replaceVaccination(transaction, owner, vaccination),
    );
  }

  async replaceVaccination(
    transaction: Transaction,
    owner: Account,
    vaccination: VaccinationWrite,
  ): Promise<Vaccination> {
    await this.pets.lockOwnedPet(transaction, owner.id, vaccination.petId);
    assertVaccinationDates(vaccination, getLocalDate(this.clock.now(), owner.timeZone));
    const vaccinations = await this.repository.listVaccinations(transaction, vaccination.petId);
    const previousVaccination = getVaccinationById(vaccinations, vaccination.id);
    await this.repository.updateVaccination(transaction, vaccination);
    return this.updateReminders(transaction, owner, vaccination, previousVaccination);
  }

  /** A foreign key deletes the reminder. Deleting an absent vaccination succeeds, so a retry is safe. */
  deleteVaccination(ownerId: string, petId: string, vaccinationId: string): Promise<void> {
    return this.pets.runWithOwnedPet(ownerId, petId, async (transaction) => {
      await this.repository.deleteVaccination(transaction, petId, vaccinationId);
      const vaccinations = await this.repository.listVaccinations(transaction, petId);
      await this.reminders.updateStatuses(transaction, vaccinations);
    });
  }

  /** Sets the written vaccination's reminder, updates those of the pet's other doses, and returns the vaccination. */
  private async updateReminders(
    transaction: Transaction,
    owner: Account,
    write: VaccinationWrite,
    previousVaccination?: Vaccination,
  ): Promise<Vaccination> {
    const vaccinations = await this.repository.listVaccinations(transaction, write.petId);
    const storedVaccination = getVaccinationById(vaccinations, write.id);
    const canHaveReminder = storedVaccination.nextDueOn !== null && !storedVaccination.isSuperseded;
    const reminderRepeat = canHaveReminder ? (write.reminderRepeat ?? null) : null;
    const vaccination = { ...storedVaccination, reminderRepeat };
    await this.reminders.setReminder(transaction, owner, vaccination, previousVaccination);
    await this.reminders.updateStatuses(transaction, vaccinations);
    return vaccination;
  }
}

function getVaccinationById(vaccinations: Vaccination[], vaccinationId: string): Vaccination {
  const vaccination = vaccinations.find(({ id }) => id === vaccinationId);
  if (!vaccination) {
    throw createNotFoundError('Vaccination', vaccinationId);
  }
  return vaccination;
}

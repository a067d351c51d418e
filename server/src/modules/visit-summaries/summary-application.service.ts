import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { createNotFoundError } from '../../platform/errors.js';
import { getLocalDate } from '../../platform/local-time.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { BookingsService } from '../bookings/bookings.service.js';
import type { PetRecord } from '../health-records/pet-records.schemas.js';
import { PetRecordsService } from '../health-records/pet-records.service.js';
import type { UpdatePrescriptionRequest } from '../health-records/prescriptions.schemas.js';
import { PrescriptionsService } from '../health-records/prescriptions.service.js';
import type { UpdateVaccinationRequest } from '../health-records/vaccinations.schemas.js';
import { VaccinationsService } from '../health-records/vaccinations.service.js';
import { PetWeightsService } from '../pets/pet-weights.service.js';
import {
  findSamePrescription,
  isSameVaccination,
  mergePrescription,
  mergeVaccination,
} from './summary-merge.js';
import { VisitSummariesRepository } from './visit-summaries.repository.js';
import type { VisitSummary } from './visit-summaries.schemas.js';

@Injectable()
export class SummaryApplicationService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: VisitSummariesRepository,
    private readonly accounts: AccountsService,
    private readonly bookings: BookingsService,
    private readonly records: PetRecordsService,
    private readonly weights: PetWeightsService,
    private readonly vaccinations: VaccinationsService,
    private readonly prescriptions: PrescriptionsService,
  ) {}

  /** Adds the summary's entries to the pet's record, once. An entry that the record already has is merged. */
  applySummary(owner: Account, bookingId: string): Promise<VisitSummary> {
    return this.database.runInTransaction(async (transaction) => {
      await this.accounts.lockAccount(transaction, owner.id);
      const { vet } = await this.bookings.getBooking(transaction, owner, bookingId);
      const summary = await this.repository.findSummary(transaction, bookingId);
      if (!summary) {
        throw createNotFoundError('Summary of booking', bookingId);
      }
      if (summary.appliedAt) {
        return summary;
      }
      await this.addEntries(transaction, owner, summary, vet?.name ?? null);
      return this.repository.markApplied(transaction, bookingId, this.clock.now());
    });
  }

  private async addEntries(
    transaction: Transaction,
    owner: Account,
    { petId, visitedOn, weightKg, vaccinations, prescriptions }: VisitSummary,
    vetName: string | null,
  ): Promise<void> {
    // The record refuses a future date, and the clinic's zone can be a day ahead of the owner's.
    const today = getLocalDate(this.clock.now(), owner.timeZone);
    const entryDate = visitedOn < today ? visitedOn : today;

    if (weightKg !== null) {
      await this.weights.addWeight(transaction, petId, { measuredOn: entryDate, weightKg, vetName });
    }
    const record = await this.records.getPetRecord(transaction, petId);
    await this.addVaccinations(
      transaction,
      owner,
      record,
      vaccinations.map((entry) => ({
        ...entry,
        givenOn: entryDate,
        vetName,
        reminderRepeat: entry.nextDueOn === null ? null : 'yearly',
      })),
    );
    await this.addPrescriptions(
      transaction,
      owner,
      record,
      prescriptions.map((entry) => ({ ...entry, startOn: entryDate, prescribedBy: vetName })),
    );
  }

  private async addVaccinations(
    transaction: Transaction,
    owner: Account,
    record: PetRecord,
    entries: UpdateVaccinationRequest[],
  ): Promise<void> {
    for (const entry of entries) {
      const match = record.vaccinations.find((stored) => isSameVaccination(stored, entry));
      if (match) {
        await this.vaccinations.replaceVaccination(transaction, owner, mergeVaccination(match, entry));
      } else {
        await this.vaccinations.addVaccination(transaction, owner, record.pet.id, entry);
      }
    }
  }

  /** A summary can list one drug at several doses, so each stored prescription matches at most one entry. */
  private async addPrescriptions(
    transaction: Transaction,
    owner: Account,
    record: PetRecord,
    entries: UpdatePrescriptionRequest[],
  ): Promise<void> {
    const unmatchedPrescriptions = new Set(record.prescriptions);
    for (const entry of entries) {
      const match = findSamePrescription([...unmatchedPrescriptions], entries, entry);
      if (match) {
        unmatchedPrescriptions.delete(match);
        await this.prescriptions.replacePrescription(transaction, owner, mergePrescription(match, entry));
      } else {
        await this.prescriptions.addPrescription(transaction, owner, record.pet.id, entry);
      }
    }
  }
}

import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { createNotFoundError } from '../../platform/errors.js';
import { getLocalDate } from '../../platform/local-time.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { DELETED_ACCOUNT_NAME } from '../accounts/public-name.js';
import { BookingsService } from '../bookings/bookings.service.js';
import { PrescriptionsService } from '../health-records/prescriptions.service.js';
import { VaccinationsService } from '../health-records/vaccinations.service.js';
import { PetWeightsService } from '../pets/pet-weights.service.js';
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
    private readonly weights: PetWeightsService,
    private readonly vaccinations: VaccinationsService,
    private readonly prescriptions: PrescriptionsService,
  ) {}

  /** Adds the summary's weight, vaccinations and prescriptions to the pet's record, once. */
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
      await this.addEntries(transaction, owner, summary, vet?.name ?? DELETED_ACCOUNT_NAME);
      return this.repository.markApplied(transaction, bookingId, this.clock.now());
    });
  }

  private async addEntries(
    transaction: Transaction,
    owner: Account,
    { petId, visitedOn, weightKg, vaccinations, prescriptions }: VisitSummary,
    vetName: string,
  ): Promise<void> {
    // The record refuses a future date, and the clinic's zone can be a day ahead of the owner's.
    const today = getLocalDate(this.clock.now(), owner.timeZone);
    const entryDate = visitedOn < today ? visitedOn : today;

    if (weightKg !== null) {
      await this.weights.addWeight(transaction, petId, { measuredOn: entryDate, weightKg, vetName });
    }
    for (const vaccination of vaccinations) {
      await this.vaccinations.addVaccination(transaction, owner, petId, {
        ...vaccination,
        givenOn: entryDate,
        vetName,
        reminderRepeat: 'yearly',
      });
    }
    for (const prescription of prescriptions) {
      await this.prescriptions.addPrescription(transaction, owner, petId, {
        ...prescription,
        startOn: entryDate,
        prescribedBy: vetName,
      });
    }
  }
}

import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Queryable, type Transaction } from '../../platform/database/database.js';
import { AppError } from '../../platform/errors.js';
import { getLocalDate } from '../../platform/local-time.js';
import type { VetProfile } from '../vets/vets.schemas.js';
import { VetsService } from '../vets/vets.service.js';
import { BlockedPeriodsRepository } from './blocked-periods.repository.js';
import type { BlockedPeriod } from './blocked-periods.schemas.js';
import {
  assertValidPeriod,
  coversWholeDate,
  createWholeDayPeriod,
  includesDate,
  subtractDate,
} from './local-period.js';

export const MAX_BLOCKED_PERIOD_COUNT = 100;

@Injectable()
export class BlockedPeriodsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: BlockedPeriodsRepository,
    private readonly vets: VetsService,
  ) {}

  async listBlockedPeriods(vetId: string): Promise<BlockedPeriod[]> {
    return this.listCurrentPeriods(this.database, await this.vets.getVetProfile(vetId));
  }

  /** Returns the periods that end today or later. */
  listCurrentPeriods(database: Queryable, vet: VetProfile): Promise<BlockedPeriod[]> {
    return this.repository.listBlockedPeriods(database, vet.id, this.getToday(vet));
  }

  /** `vet` is the result of lockVetProfile in the same transaction. Bookings in the period stay as they are. */
  async addBlockedPeriod(transaction: Transaction, vet: VetProfile, period: BlockedPeriod): Promise<void> {
    assertValidPeriod(period, this.getToday(vet));
    const currentPeriods = await this.listCurrentPeriods(transaction, vet);
    if (currentPeriods.length >= MAX_BLOCKED_PERIOD_COUNT) {
      throw new AppError(
        'blocked_period_limit_reached',
        `A vet has at most ${MAX_BLOCKED_PERIOD_COUNT} current blocked periods`,
      );
    }
    await this.repository.insertBlockedPeriod(transaction, vet.id, period);
  }

  deleteBlockedPeriod(vetId: string, periodId: string): Promise<void> {
    return this.repository.deleteBlockedPeriod(this.database, vetId, periodId);
  }

  blockDate(vetId: string, date: string): Promise<void> {
    return this.database.runInTransaction(async (transaction) => {
      const vet = await this.vets.lockVetProfile(transaction, vetId);
      const currentPeriods = await this.listCurrentPeriods(transaction, vet);
      if (!currentPeriods.some((period) => coversWholeDate(period, date))) {
        await this.addBlockedPeriod(transaction, vet, { id: randomUUID(), ...createWholeDayPeriod(date) });
      }
    });
  }

  /** A period of several days keeps its days before and after `date`. */
  unblockDate(vetId: string, date: string): Promise<void> {
    return this.database.runInTransaction(async (transaction) => {
      const vet = await this.vets.lockVetProfile(transaction, vetId);
      const currentPeriods = await this.listCurrentPeriods(transaction, vet);
      for (const period of currentPeriods.filter((candidate) => includesDate(candidate, date))) {
        await this.repository.deleteBlockedPeriod(transaction, vetId, period.id);
        for (const part of subtractDate(period, date)) {
          await this.repository.insertBlockedPeriod(transaction, vetId, { id: randomUUID(), ...part });
        }
      }
    });
  }

  private getToday(vet: VetProfile): string {
    return getLocalDate(this.clock.now(), vet.timeZone);
  }
}

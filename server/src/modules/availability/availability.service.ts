import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Queryable, type Transaction } from '../../platform/database/database.js';
import { createNotFoundError } from '../../platform/errors.js';
import { getLocalDate } from '../../platform/local-time.js';
import { VetsService } from '../vets/vets.service.js';
import { assertValidRules } from './availability-rules.js';
import { AvailabilityRepository } from './availability.repository.js';
import type { AvailabilityRule, OpenRange, Slot, VetSlots } from './availability.schemas.js';
import { listOpenRanges } from './open-ranges.js';
import { findSlot, generateNextSlots, generateSlotDays } from './slot-generator.js';
import type { VetCalendar } from './vet-calendar.js';

@Injectable()
export class AvailabilityService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: AvailabilityRepository,
    private readonly vets: VetsService,
  ) {}

  listRules(vetId: string): Promise<AvailabilityRule[]> {
    return this.repository.listRules(this.database, vetId);
  }

  /** Existing bookings stay as they are, even outside the new hours. */
  replaceRules(vetId: string, rules: AvailabilityRule[]): Promise<AvailabilityRule[]> {
    assertValidRules(rules);
    return this.database.runInTransaction(async (transaction) => {
      await this.vets.lockVetProfile(transaction, vetId);
      await this.repository.replaceRules(transaction, vetId, rules);
      return this.repository.listRules(transaction, vetId);
    });
  }

  async getCalendar(database: Queryable, vetId: string): Promise<VetCalendar> {
    const calendar = await this.repository.findCalendar(database, vetId, this.clock.now());
    if (!calendar) {
      throw createNotFoundError('Vet profile', vetId);
    }
    return calendar;
  }

  async listSlots(vetId: string): Promise<VetSlots> {
    const now = this.clock.now();
    const calendar = await this.repository.findCalendar(this.database, vetId, now);
    if (!calendar?.isVerified) {
      throw createNotFoundError('Vet', vetId);
    }
    return { timeZone: calendar.timeZone, days: generateSlotDays(calendar, now) };
  }

  /** The caller locks the vet profile first, and checks its status. */
  async findOfferedSlot(transaction: Transaction, vetId: string, startsAt: Date): Promise<Slot | undefined> {
    const now = this.clock.now();
    const calendar = await this.repository.findCalendarForSlot(transaction, vetId, now, startsAt);
    return calendar && findSlot(calendar, now, startsAt);
  }

  /** Returns what a vet's profile shows: the first `slotCount` free slots, and when the vet works today. */
  async getAvailabilityOverview(
    vetId: string,
    slotCount: number,
  ): Promise<{ nextSlots: Slot[]; openRangesToday: OpenRange[] }> {
    const now = this.clock.now();
    const calendar = await this.getCalendar(this.database, vetId);
    return {
      nextSlots: generateNextSlots(calendar, now, slotCount),
      openRangesToday: listOpenRanges(calendar, getLocalDate(now, calendar.timeZone)).map((range) => ({
        opensAt: new Date(range.startMs),
        closesAt: new Date(range.endMs),
      })),
    };
  }

  /** Returns the first `slotCount` free slots of each vet, by vet id. */
  async findNextSlots(vetIds: string[], slotCount: number): Promise<Map<string, Slot[]>> {
    const now = this.clock.now();
    const calendars = await this.repository.listCalendars(this.database, vetIds, now);
    return new Map(
      calendars.map((calendar) => [calendar.vetId, generateNextSlots(calendar, now, slotCount)]),
    );
  }
}

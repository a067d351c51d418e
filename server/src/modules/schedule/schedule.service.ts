import { Injectable } from '@nestjs/common';
import { addMilliseconds, Clock, DAY_MS } from '../../platform/clock.js';
import { Database } from '../../platform/database/database.js';
import { convertToInstant } from '../../platform/local-time.js';
import { AvailabilityService } from '../availability/availability.service.js';
import { generateWorkingRanges } from '../availability/slot-generator.js';
import {
  BOOKABLE_DAY_COUNT,
  generateBookableDates,
  isWithinWorkingTime,
} from '../availability/vet-calendar.js';
import type { Booking } from '../bookings/bookings.schemas.js';
import { BookingsService } from '../bookings/bookings.service.js';
import { ScheduleRepository } from './schedule.repository.js';
import type { Schedule } from './schedule.schemas.js';

// The extra day covers a DST change.
const BOOKING_HORIZON_MS = (BOOKABLE_DAY_COUNT + 1) * DAY_MS;

@Injectable()
export class ScheduleService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: ScheduleRepository,
    private readonly availability: AvailabilityService,
    private readonly bookings: BookingsService,
  ) {}

  async getSchedule(vetId: string): Promise<Schedule> {
    const now = this.clock.now();
    const calendar = await this.availability.getCalendar(this.database, vetId);
    const dates = [...generateBookableDates(now, calendar.timeZone)];
    const dayStarts = dates.map((date) => convertToInstant(date, '00:00', calendar.timeZone));
    const { countsByDayIndex, ...totals } = await this.repository.countBookings(
      this.database,
      vetId,
      now,
      dayStarts,
    );
    return {
      ...totals,
      timeZone: calendar.timeZone,
      hasRules: calendar.rules.length > 0,
      days: dates.map((date, dayIndex) => ({
        date,
        bookingCount: countsByDayIndex[dayIndex] ?? 0,
        isClosed: generateWorkingRanges(calendar, date).length === 0,
      })),
    };
  }

  /** Lists the upcoming active bookings that lie outside the weekly hours or in a blocked period. */
  async listConflictingBookings(vetId: string): Promise<Booking[]> {
    const now = this.clock.now();
    const [calendar, bookings] = await Promise.all([
      this.availability.getCalendar(this.database, vetId),
      this.bookings.listActiveBookings(this.database, vetId, now, addMilliseconds(now, BOOKING_HORIZON_MS)),
    ]);
    return bookings.filter((booking) => !isWithinWorkingTime(calendar, booking));
  }
}

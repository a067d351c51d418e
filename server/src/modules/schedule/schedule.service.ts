import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database } from '../../platform/database/database.js';
import { convertToInstant } from '../../platform/local-time.js';
import { AvailabilityService } from '../availability/availability.service.js';
import { isWithinOpenRange } from '../availability/open-ranges.js';
import { generateOpenSlotRanges } from '../availability/slot-generator.js';
import { getEnclosingRange } from '../availability/time-range.js';
import { generateBookableDates } from '../availability/vet-calendar.js';
import type { Booking } from '../bookings/bookings.schemas.js';
import { BookingsService } from '../bookings/bookings.service.js';
import { ScheduleRepository } from './schedule.repository.js';
import type { Schedule } from './schedule.schemas.js';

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
        isClosed: generateOpenSlotRanges(calendar, date).length === 0,
      })),
    };
  }

  /** Lists the upcoming active bookings that lie outside the weekly hours or in a blocked period. */
  async listConflictingBookings(vetId: string): Promise<Booking[]> {
    const calendar = await this.availability.getCalendar(this.database, vetId);
    const ranges = calendar.bookedRanges.filter((range) => !isWithinOpenRange(calendar, range));
    if (ranges.length === 0) {
      return [];
    }
    const { startMs, endMs } = getEnclosingRange(ranges);
    const bookings = await this.bookings.listActiveBookings(
      this.database,
      vetId,
      new Date(startMs),
      new Date(endMs),
    );
    return bookings.filter((booking) => ranges.some((range) => range.startMs === booking.startsAt.getTime()));
  }
}

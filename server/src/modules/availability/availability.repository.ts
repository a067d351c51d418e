import { Injectable } from '@nestjs/common';
import type { Queryable, Transaction } from '../../platform/database/database.js';
import type { AvailabilityRule } from './availability.schemas.js';
import type { VetCalendar } from './vet-calendar.js';

interface VetCalendarRow extends VetCalendar {
  vetId: string;
  isVerified: boolean;
}

// HH:mm
const TIME_COLUMNS = 'left(start_time::text, 5) AS start, left(end_time::text, 5) AS end';

/** The sorted rules of the enclosing query's vet_profiles row. */
export const AVAILABILITY_RULES_JSON = selectJsonArray(`
  SELECT weekday, ${TIME_COLUMNS}, slot_minutes AS "slotMinutes"
  FROM availability_rules WHERE vet_id = vet_profiles.account_id ORDER BY weekday, start_time`);

// $2 is the current time. Today's date differs by at most 2 days between zones.
const BLOCKED_PERIODS_JSON = selectJsonArray(`
  SELECT start_date AS "startDate", end_date AS "endDate", ${TIME_COLUMNS}
  FROM blocked_periods WHERE vet_id = vet_profiles.account_id AND end_date >= $2::timestamptz::date - 2`);

// A booking that has started ends within the minimum lead time, so it overlaps no offered slot.
const CALENDARS = selectCalendars('starts_at > $2');
// No slot is longer than an hour.
const CALENDARS_FOR_SLOT = selectCalendars(
  "starts_at BETWEEN $3::timestamptz - interval '1 hour' AND $3::timestamptz + interval '1 hour'",
);

@Injectable()
export class AvailabilityRepository {
  async findCalendar(database: Queryable, vetId: string, now: Date): Promise<VetCalendarRow | undefined> {
    const [calendar] = await database.query<VetCalendarRow>(`${CALENDARS} WHERE account_id = $1`, [
      vetId,
      now,
    ]);
    return calendar;
  }

  /** `bookedRanges` has only the bookings that can overlap a slot at `startsAt`. */
  async findCalendarForSlot(
    database: Queryable,
    vetId: string,
    now: Date,
    startsAt: Date,
  ): Promise<VetCalendar | undefined> {
    const [calendar] = await database.query<VetCalendar>(`${CALENDARS_FOR_SLOT} WHERE account_id = $1`, [
      vetId,
      now,
      startsAt,
    ]);
    return calendar;
  }

  listCalendars(database: Queryable, vetIds: string[], now: Date): Promise<VetCalendarRow[]> {
    // The subquery hides the array's length. Without it, PostgreSQL plans again for every short array.
    return database.query(`${CALENDARS} WHERE account_id = ANY(ARRAY(SELECT unnest($1::uuid[])))`, [
      vetIds,
      now,
    ]);
  }

  listRules(database: Queryable, vetId: string): Promise<AvailabilityRule[]> {
    return database.query(
      `SELECT weekday, ${TIME_COLUMNS}, slot_minutes
       FROM availability_rules WHERE vet_id = $1 ORDER BY weekday, start_time`,
      [vetId],
    );
  }

  async replaceRules(transaction: Transaction, vetId: string, rules: AvailabilityRule[]): Promise<void> {
    await transaction.query('DELETE FROM availability_rules WHERE vet_id = $1', [vetId]);
    await transaction.query(
      `INSERT INTO availability_rules (vet_id, weekday, start_time, end_time, slot_minutes)
       SELECT $1, rule.*
       FROM json_to_recordset($2) AS rule (weekday integer, start time, "end" time, "slotMinutes" integer)`,
      [vetId, JSON.stringify(rules)],
    );
  }
}

/** Selects VetCalendarRows with the bookings that meet `bookingCondition` and are active at $2. */
function selectCalendars(bookingCondition: string): string {
  const bookedRangesJson = selectJsonArray(`
    SELECT date_part('epoch', starts_at) * 1000 AS "startMs", date_part('epoch', ends_at) * 1000 AS "endMs"
    FROM bookings
    WHERE vet_id = vet_profiles.account_id AND ${bookingCondition}
      AND (status = 'accepted' OR (status = 'requested' AND expires_at > $2))`);
  return `
    SELECT account_id AS vet_id, status = 'verified' AS is_verified, time_zone, ${AVAILABILITY_RULES_JSON} AS rules,
           ${BLOCKED_PERIODS_JSON} AS blocked_periods, ${bookedRangesJson} AS booked_ranges
    FROM vet_profiles`;
}

function selectJsonArray(rowsSql: string): string {
  return `to_json(ARRAY(SELECT element FROM (${rowsSql}) AS element))`;
}

import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable } from '../../platform/database/database.js';
import { createActiveCondition } from '../bookings/booking-sql.js';

interface BookingCounts {
  requestCount: number;
  unclosedCount: number;
  /** A day without bookings has no entry. */
  countsByDayIndex: Record<number, number>;
}

@Injectable()
export class ScheduleRepository {
  /** `dayStarts` holds the first instant of each bookable day, in order. */
  async countBookings(
    database: Queryable,
    vetId: string,
    now: Date,
    dayStarts: Date[],
  ): Promise<BookingCounts> {
    // The subquery hides the value of $3 from the planner, which therefore reuses its plan.
    const rows = await database.query<BookingCounts>(
      `WITH days AS (
         SELECT width_bucket(starts_at, $3::timestamptz[]) - 1 AS day_index, count(*) AS booking_count
         FROM bookings
         WHERE vet_id = $1 AND starts_at >= (SELECT ($3::timestamptz[])[1])
           AND (${createActiveCondition('$2')} OR status IN ('completed', 'no_show'))
         GROUP BY day_index
       )
       SELECT count(*) FILTER (WHERE status = 'requested') AS request_count,
              count(*) FILTER (WHERE status = 'accepted' AND ends_at <= $2) AS unclosed_count,
              (SELECT coalesce(json_object_agg(day_index, booking_count), '{}') FROM days) AS counts_by_day_index
       FROM bookings WHERE vet_id = $1 AND ${createActiveCondition('$2')}`,
      [vetId, now, dayStarts],
    );
    return getOnlyRow(rows);
  }
}

import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { BookingStatusBadge } from '@/features/bookings/booking-status-badge';
import { RowGroup } from '@/ui';

import { BookingRow } from './booking-row';

export function BookingStatusRows({ bookings, now }: { bookings: Booking[]; now: Date }): ReactElement {
  return (
    <RowGroup>
      {bookings.map((booking) => (
        <BookingRow
          key={booking.id}
          booking={booking}
          now={now}
          badge={<BookingStatusBadge booking={booking} />}
        />
      ))}
    </RowGroup>
  );
}

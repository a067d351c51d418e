import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { BookingRow } from '@/features/schedule/booking-row';
import { Banner, RowGroup, Section } from '@/ui';

export function BlockingBookingsSection({ bookings, now }: { bookings: Booking[]; now: Date }): ReactElement {
  const canCancelAll = bookings.every(({ permissions }) => permissions.canCancel);
  return (
    <Section title="Cancel these visits first">
      <Banner
        tone="warning"
        lead="Owners are expecting you."
        message={
          canCancelAll
            ? 'Open each visit to cancel it.'
            : "Open each visit to cancel it. One in the next 2 hours can't be cancelled, so come back after it."
        }
      />
      <RowGroup>
        {bookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} now={now} />
        ))}
      </RowGroup>
    </Section>
  );
}

import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { formatCount } from '@/core/format';
import { useUnclosedBookings } from '@/core/queries/bookings';
import { AppText, Badge, ListSkeleton, RowGroup, Section } from '@/ui';

import { BookingRow } from './booking-row';

const MAX_ROW_COUNT = 3;

interface UnclosedBookingsSectionProps {
  unclosedCount: number;
  now: Date;
}

export function UnclosedBookingsSection({ unclosedCount, now }: UnclosedBookingsSectionProps): ReactElement {
  const bookingsQuery = useUnclosedBookings();
  return (
    <Section
      title="Still to close"
      trailing={<Badge tone="warning" label={formatCount(unclosedCount, 'visit')} />}
    >
      <QueryView query={bookingsQuery} variant="compact" skeleton={<ListSkeleton count={1} hasPetAvatars />}>
        {(bookings) => (
          <RowGroup>
            {bookings.slice(0, MAX_ROW_COUNT).map((booking) => (
              <BookingRow key={booking.id} booking={booking} now={now} />
            ))}
          </RowGroup>
        )}
      </QueryView>
      <AppText variant="caption" color="textMuted">
        Open a visit to mark it as completed or as a no-show.
      </AppText>
    </Section>
  );
}

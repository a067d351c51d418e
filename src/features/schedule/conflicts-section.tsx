import { type ReactElement, useState } from 'react';

import { formatCount } from '@/core/format';
import { useConflictingBookings } from '@/core/queries/schedule';
import { useNow } from '@/core/time';
import { Banner, Column, RowGroup } from '@/ui';

import { BookingRow } from './booking-row';

const MAX_INITIAL_ROW_COUNT = 3;

export function ConflictsSection(): ReactElement | null {
  const { data: bookings = [] } = useConflictingBookings();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  if (bookings.length === 0) return null;

  const isCollapsed = bookings.length > MAX_INITIAL_ROW_COUNT && !isExpanded;
  return (
    <Column gap="sm">
      <Banner
        tone="warning"
        lead={`${formatCount(bookings.length, 'visit is', 'visits are')} still booked outside your hours.`}
        message="Open a visit to cancel it or call the owner."
        action={isCollapsed ? { label: 'Show visits', onPress: () => setIsExpanded(true) } : undefined}
      />
      {!isCollapsed && (
        <RowGroup>
          {bookings.map((booking) => (
            <BookingRow key={booking.id} booking={booking} now={now} />
          ))}
        </RowGroup>
      )}
    </Column>
  );
}

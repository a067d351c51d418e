import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { BookingStatusBadge } from '@/features/bookings/booking-status-badge';
import { Badge } from '@/ui';

/** The booking's status, or for an accepted booking that has started, whether it has ended. */
export function ProgressBadge({ booking, now }: { booking: Booking; now: Date }): ReactElement {
  if (booking.status !== 'accepted' || new Date(booking.startsAt) > now)
    return <BookingStatusBadge booking={booking} />;
  return new Date(booking.endsAt) > now ? <Badge label="Now" /> : <Badge label="To close" tone="warning" />;
}

import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { useAccount } from '@/core/session';
import { Badge } from '@/ui';

interface BookingStatusBadgeProps {
  booking: Booking;
  /** Uses one-word labels only. */
  isCompact?: boolean;
}

export function BookingStatusBadge({ booking, isCompact = false }: BookingStatusBadgeProps): ReactElement {
  const isOwner = useAccount().role === 'owner';
  switch (booking.status) {
    case 'requested':
      return <Badge label={isOwner && !isCompact ? 'Waiting for the vet' : 'Requested'} tone="warning" />;
    case 'accepted':
      return <Badge label="Confirmed" icon={isOwner ? CheckIcon : undefined} />;
    case 'declined':
      return booking.isExpired ? (
        <Badge label="Expired" tone="neutral" />
      ) : (
        <Badge label="Declined" tone="danger" />
      );
    case 'cancelled':
      return <Badge label={booking.rescheduledToId ? 'Moved' : 'Cancelled'} tone="neutral" />;
    case 'completed':
      return <Badge label="Completed" tone="neutral" />;
    case 'no_show':
      return <Badge label={isOwner ? 'Missed' : 'No-show'} tone="danger" />;
  }
}

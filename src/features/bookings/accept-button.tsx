import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { Button } from '@/ui';

import type { RequestAcceptance } from './use-request-acceptance';

interface AcceptButtonProps {
  booking: Booking;
  acceptance: RequestAcceptance;
  size?: 'regular' | 'small';
}

export function AcceptButton({ booking, acceptance, size }: AcceptButtonProps): ReactElement {
  return (
    <Button
      label="Accept"
      size={size}
      isLoading={acceptance.pendingId === booking.id}
      disabledReason={booking.permissions.canAccept ? null : 'Once you are verified'}
      onPress={() => acceptance.acceptRequest(booking)}
    />
  );
}

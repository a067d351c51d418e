import type { ReactElement } from 'react';

import { useErrorToast } from '@/core/components';
import { type Booking, useTransitionBooking } from '@/core/queries/bookings';
import { Button, useToast } from '@/ui';

import { getPetName } from './booking-text';

export function AcceptButton({
  booking,
  size,
}: {
  booking: Booking;
  size?: 'regular' | 'small';
}): ReactElement {
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const transition = useTransitionBooking();

  function acceptRequest(): void {
    // The booking:updated event can unmount the button first, which would drop the callbacks of `mutate`.
    transition
      .mutateAsync({ id: booking.id, status: 'accepted' })
      .then(() => showToast({ message: `${getPetName(booking)}'s visit is confirmed` }), showErrorToast);
  }

  return (
    <Button
      label="Accept"
      size={size}
      isLoading={transition.isPending && transition.variables.id === booking.id}
      disabledReason={booking.permissions.canAccept ? null : 'Once you are verified'}
      onPress={acceptRequest}
    />
  );
}

import { useErrorToast } from '@/core/components';
import { type Booking, useTransitionBooking } from '@/core/queries/bookings';
import { useToast } from '@/ui';

import { getPetName } from './booking-text';

export interface RequestAcceptance {
  /** The id of the booking whose acceptance is in flight. */
  pendingId: string | null;
  acceptRequest: (booking: Booking) => void;
}

export function useRequestAcceptance(): RequestAcceptance {
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const transition = useTransitionBooking();

  function acceptRequest(booking: Booking): void {
    // The booking:updated event can unmount the caller first, which would drop the callbacks of `mutate`.
    transition
      .mutateAsync({ id: booking.id, status: 'accepted' })
      .then(() => showToast({ message: `${getPetName(booking)}'s visit is confirmed` }), showErrorToast);
  }

  return { pendingId: transition.isPending ? transition.variables.id : null, acceptRequest };
}

import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { useCallOwner } from '@/features/bookings/use-call-owner';
import { Banner } from '@/ui';

/** Renders only between the cancellation cutoff and the start of an accepted booking. */
export function CancellationCutoffBanner({ booking }: { booking: Booking }): ReactElement | null {
  const callOwner = useCallOwner(booking);
  const { canCancel, canClose } = booking.permissions;
  if (booking.status !== 'accepted' || canCancel || canClose) return null;

  return (
    <Banner
      tone="info"
      lead="Starts within 2 hours."
      message="It's too late to cancel in the app."
      action={callOwner && { label: 'Call the owner', onPress: callOwner }}
    />
  );
}

import type { Booking } from '@/core/queries/bookings';

export function hasEnded({ endsAt }: Booking, now: Date): boolean {
  return new Date(endsAt) <= now;
}

export function isUpcoming(booking: Booking, now: Date): boolean {
  return (booking.status === 'requested' || booking.status === 'accepted') && !hasEnded(booking, now);
}

/** Whether the booking was declined, expired, or cancelled by anyone but its owner. */
export function needsReplacement({ status, cancelledBy }: Booking): boolean {
  return status === 'declined' || (status === 'cancelled' && cancelledBy !== 'owner');
}

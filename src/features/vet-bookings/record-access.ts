import type { Booking } from '@/core/queries/bookings';

/** The comparison closes the record of a cached booking, which the server has not updated. */
export function hasRecordAccess({ recordAccessEndsAt }: Booking, now: Date): boolean {
  return recordAccessEndsAt !== null && now < new Date(recordAccessEndsAt);
}

/** Tells the vet why a booking gives no record access. */
export function describeClosedRecord({ pet, vet, status, rescheduledToId }: Booking): string {
  if (pet === null) return "The owner has deleted this pet's record.";
  if (rescheduledToId !== null)
    return 'The record moved with the visit, so you can find it on the new booking.';
  if (status === 'declined' || status === 'cancelled' || status === 'no_show') {
    return "The visit didn't go ahead, so the owner's record is private again.";
  }
  if (status === 'requested') return 'A record is shared only until the request expires.';

  const periodText = `A record is shared until 7 days after the visit ${status === 'completed' ? 'is completed' : 'ends'}`;
  return vet?.isVerified ? `${periodText}.` : `${periodText}, or until your verification is withdrawn.`;
}

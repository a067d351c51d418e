import type { Booking } from '@/core/queries/bookings';
import { openBookingForm } from '@/features/vets/open-booking-form';

/** Opens the form for the same pet. The reason carries over unless the visit took place. */
export function openRebookingForm(booking: Booking, vetId: string, startsAt?: string): void {
  const reason = booking.status === 'completed' ? null : booking.reason;
  openBookingForm({ vetId, startsAt, petId: booking.petId ?? undefined, reason: reason ?? undefined });
}

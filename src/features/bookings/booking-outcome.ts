import type { Account } from '@/core/api';
import type { Booking } from '@/core/queries/bookings';
import { formatDateTime } from '@/core/time';

type Role = Account['role'];

interface Outcome {
  lead: string;
  message: string;
}

/** Explains to `role` why the visit does not take place. Returns null for an active or completed booking. */
export function describeOutcome(booking: Booking, role: Role): Outcome | null {
  if (booking.status === 'declined') return describeDecline(booking, role);
  if (booking.status === 'cancelled') return describeCancellation(booking, role);
  if (booking.status === 'no_show' && role === 'owner') {
    return { lead: 'The vet marked this visit as missed.', message: "If that's a mistake, tell the clinic." };
  }
  return null;
}

function describeDecline({ isExpired, declineReason }: Booking, role: Role): Outcome {
  if (!isExpired) {
    return {
      lead: `${getActorName('vet', role)} declined this request.`,
      message: quoteReason(declineReason),
    };
  }
  return role === 'owner'
    ? { lead: "The vet didn't reply in time.", message: 'Your request has expired.' }
    : { lead: 'This request expired.', message: 'The owner was offered other times.' };
}

function describeCancellation(booking: Booking, role: Role): Outcome {
  const { cancelledBy, cancellationReason, rescheduledToStartsAt, timeZone } = booking;
  if (rescheduledToStartsAt) {
    return {
      lead: `${getActorName('owner', role)} moved this visit.`,
      message: `The new time is ${formatDateTime(rescheduledToStartsAt, timeZone)}.`,
    };
  }
  if (cancelledBy === 'owner' || cancelledBy === 'vet') {
    return {
      lead: `${getActorName(cancelledBy, role)} cancelled this booking.`,
      message: quoteReason(cancellationReason),
    };
  }
  return {
    lead: 'Tailwell cancelled this booking.',
    message: role === 'owner' ? 'The vet is no longer available here.' : 'Your verification was withdrawn.',
  };
}

function getActorName(actor: Role, viewer: Role): string {
  return actor === viewer ? 'You' : `The ${actor}`;
}

function quoteReason(reason: string | null): string {
  return reason ? `“${reason}”` : '';
}

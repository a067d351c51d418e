import type { Booking } from '@/core/queries/bookings';
import { formatRelativeDateTime } from '@/core/time';

import { hasEnded } from '../booking-phase';
import { formatSlotDuration } from '../booking-text';

export interface TimelineStep {
  state: 'done' | 'pending' | 'future' | 'failed';
  label: string;
  detail: string;
}

export function listTimelineSteps(booking: Booking, now: Date): TimelineStep[] {
  const steps: TimelineStep[] = [
    { state: 'done', label: 'Request sent', detail: formatRelativeDateTime(booking.createdAt, now) },
  ];
  if (booking.acceptedAt) {
    steps.push({
      state: 'done',
      label: 'Vet confirmed',
      detail: formatRelativeDateTime(booking.acceptedAt, now),
    });
  }
  return [...steps, ...listStatusSteps(booking, now)];
}

function listStatusSteps(booking: Booking, now: Date): TimelineStep[] {
  const visit: TimelineStep = { state: 'future', label: 'Visit', detail: formatSlotDuration(booking) };
  const closingTime = booking.closedAt ? formatRelativeDateTime(booking.closedAt, now) : '';
  switch (booking.status) {
    case 'requested': {
      const deadline = formatRelativeDateTime(booking.expiresAt, now).replace(/Today|Tomorrow/, (dayName) =>
        dayName.toLowerCase(),
      );
      return [{ state: 'pending', label: 'Vet confirms', detail: `by ${deadline}` }, visit];
    }
    case 'accepted':
      return hasEnded(booking, now)
        ? [{ state: 'pending', label: 'Visit', detail: 'The vet will complete it' }]
        : [visit];
    case 'declined':
      return [
        {
          state: 'failed',
          label: booking.isExpired ? 'Request expired' : 'Vet declined',
          detail: closingTime,
        },
      ];
    case 'cancelled':
      return booking.rescheduledToId
        ? [{ state: 'done', label: 'Moved to a new time', detail: closingTime }]
        : [{ state: 'failed', label: 'Visit cancelled', detail: closingTime }];
    case 'completed':
      return [{ state: 'done', label: 'Visit completed', detail: closingTime }];
    case 'no_show':
      return [{ state: 'failed', label: 'Visit missed', detail: closingTime }];
  }
}

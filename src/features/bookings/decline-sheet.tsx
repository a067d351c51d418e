import type { ReactElement } from 'react';
import { z } from 'zod';

import { limits } from '@/core/api';
import { createRequiredTextSchema } from '@/core/forms';
import { formatDateTime } from '@/core/time';

import { getOwnerName, getPetName } from './booking-text';
import { type BookingSheetProps, TransitionSheet } from './transition-sheet';

const declineSchema = z.object({
  reason: createRequiredTextSchema(limits.TransitionBookingRequest.reason, 'Give the owner a reason.'),
});

export function DeclineSheet({ booking, isOpen, onClose }: BookingSheetProps): ReactElement | null {
  if (!isOpen) return null;
  const time = formatDateTime(booking.startsAt, booking.timeZone);
  return (
    <TransitionSheet
      booking={booking}
      onClose={onClose}
      status="declined"
      schema={declineSchema}
      title="Decline this request?"
      message={`${getPetName(booking)}, ${time}. ${getOwnerName(booking)} will see your reason and your other free times.`}
      reasonLabel="Reason"
      suggestedReasons={[
        'Not free at that time',
        "I don't treat this species",
        'This needs an emergency clinic',
      ]}
      confirmLabel="Decline request"
      dismissLabel="Keep request"
      successMessage="Request declined"
    />
  );
}

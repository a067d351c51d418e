import type { ReactElement } from 'react';
import { z } from 'zod';

import { limits } from '@/core/api';
import { createOptionalTextSchema } from '@/core/forms';
import { useAccount } from '@/core/session';
import { formatDateTime } from '@/core/time';

import { getOwnerName, getPetName, getVetName } from './booking-text';
import { type BookingSheetProps, TransitionSheet } from './transition-sheet';

const cancellationSchema = z.object({
  reason: createOptionalTextSchema(limits.TransitionBookingRequest.reason),
});

const SUGGESTED_REASONS_BY_ROLE = {
  owner: ['Feeling better', "Can't make it", 'Seen elsewhere'],
  vet: ['Called to an emergency', "I'm unwell", 'The clinic is closed'],
};

export function CancelSheet({ booking, isOpen, onClose }: BookingSheetProps): ReactElement | null {
  const { role } = useAccount();
  if (!isOpen) return null;
  const time = formatDateTime(booking.startsAt, booking.timeZone);
  const otherPartyName = role === 'owner' ? getVetName(booking) : getOwnerName(booking);
  return (
    <TransitionSheet
      booking={booking}
      onClose={onClose}
      status="cancelled"
      schema={cancellationSchema}
      title="Cancel this booking?"
      message={`We'll tell ${otherPartyName} that ${getPetName(booking)}'s visit on ${time} is off.`}
      reasonLabel="Reason (optional)"
      suggestedReasons={SUGGESTED_REASONS_BY_ROLE[role]}
      confirmLabel="Cancel booking"
      dismissLabel="Keep booking"
      successMessage="Booking cancelled"
    />
  );
}

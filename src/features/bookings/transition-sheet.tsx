import type { ReactElement } from 'react';
import type { z } from 'zod';

import { limits } from '@/core/api';
import { ReasonFormSheet, type ReasonFormText } from '@/core/forms';
import { type Booking, useTransitionBooking } from '@/core/queries/bookings';

export interface BookingSheetProps {
  booking: Booking;
  isOpen: boolean;
  onClose: () => void;
}

interface TransitionSheetProps extends Omit<BookingSheetProps, 'isOpen'>, ReasonFormText {
  status: 'declined' | 'cancelled';
  schema: z.ZodType<{ reason: string | null }, { reason: string }>;
}

/** Asks for a reason, and then ends the booking with `status`. */
export function TransitionSheet({ booking, status, ...sheetProps }: TransitionSheetProps): ReactElement {
  const transition = useTransitionBooking();
  return (
    <ReasonFormSheet
      {...sheetProps}
      characterLimit={limits.TransitionBookingRequest.reason}
      mutation={transition}
      onSubmit={(reason, onSuccess) => transition.mutate({ id: booking.id, status, reason }, { onSuccess })}
    />
  );
}

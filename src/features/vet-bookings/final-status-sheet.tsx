import type { ReactElement } from 'react';

import { getErrorMessage } from '@/core/api';
import { type Booking, useTransitionBooking } from '@/core/queries/bookings';
import { CancelSheet } from '@/features/bookings/cancel-sheet';
import { DeclineSheet } from '@/features/bookings/decline-sheet';
import { ConfirmSheet, useToast } from '@/ui';

export type FinalStatus = Exclude<Booking['status'], 'requested' | 'accepted'>;

interface StatusSheetProps<Status> {
  booking: Booking;
  status: Status;
  onClose: () => void;
}

const CLOSING_TEXT_BY_STATUS = {
  no_show: {
    title: 'Mark as a no-show?',
    message:
      "We'll tell the owner that they missed the visit, and the pet's record closes. You can't undo this.",
    confirmLabel: 'Mark as no-show',
    successMessage: 'Marked as a no-show',
  },
  completed: {
    title: 'Complete this visit?',
    message: "The pet's record is closed, so the visit will have no summary.",
    confirmLabel: 'Complete visit',
    successMessage: 'Visit completed',
  },
};

/** Asks the vet to confirm a status that cannot be undone, and then sets it. */
export function FinalStatusSheet({ status, ...sheetProps }: StatusSheetProps<FinalStatus>): ReactElement {
  if (status === 'declined') return <DeclineSheet {...sheetProps} isOpen />;
  if (status === 'cancelled') return <CancelSheet {...sheetProps} isOpen />;
  return <ClosingSheet {...sheetProps} status={status} />;
}

function ClosingSheet({ booking, status, onClose }: StatusSheetProps<'completed' | 'no_show'>): ReactElement {
  const transition = useTransitionBooking();
  const { showToast } = useToast();
  const { successMessage, ...sheetText } = CLOSING_TEXT_BY_STATUS[status];

  function handleSuccess(): void {
    onClose();
    showToast({ message: successMessage });
  }

  return (
    <ConfirmSheet
      {...sheetText}
      isOpen
      onClose={onClose}
      isDestructive={status === 'no_show'}
      isLoading={transition.isPending}
      errorMessage={transition.error && getErrorMessage(transition.error)}
      onConfirm={() => transition.mutate({ id: booking.id, status }, { onSuccess: handleSuccess })}
    />
  );
}

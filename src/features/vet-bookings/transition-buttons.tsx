import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { AcceptButton } from '@/features/bookings/accept-button';
import { useRequestAcceptance } from '@/features/bookings/use-request-acceptance';
import { Button, ButtonRow } from '@/ui';

import type { FinalStatus } from './final-status-sheet';
import { openCompletionForm } from './open-completion-form';

interface TransitionButtonsProps {
  /** A request, or an accepted booking that has started. */
  booking: Booking;
  onSelect: (status: FinalStatus) => void;
}

export function TransitionButtons({ booking, onSelect }: TransitionButtonsProps): ReactElement {
  const acceptance = useRequestAcceptance();

  function startCompletion(): void {
    if (booking.recordAccessEndsAt === null) {
      onSelect('completed');
    } else {
      openCompletionForm(booking.id);
    }
  }

  if (booking.status === 'requested') {
    return (
      <ButtonRow>
        <Button label="Decline" variant="outline" onPress={() => onSelect('declined')} />
        <AcceptButton booking={booking} acceptance={acceptance} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <Button label="No-show" variant="outline" onPress={() => onSelect('no_show')} />
      <Button label="Mark completed" onPress={startCompletion} />
    </ButtonRow>
  );
}

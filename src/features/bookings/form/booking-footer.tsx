import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import type { Pet } from '@/core/queries/pets';
import type { Vet } from '@/core/queries/vets';
import { IconLabel } from '@/ui';

import { DisabledSubmitButton, SlotSubmitButton } from './slot-submit-button';

interface BookingFooterProps {
  vet: Vet;
  pet: Pet | undefined;
  startsAt: string | null;
  isLimitReached: boolean;
  isLoading: boolean;
  onSubmit: (fields: { petId: string; startsAt: string }) => void;
}

export function BookingFooter({
  vet,
  pet,
  startsAt,
  isLimitReached,
  isLoading,
  onSubmit,
}: BookingFooterProps): ReactElement {
  if (isLimitReached) return <DisabledSubmitButton label="Booking limit reached" />;
  if (!pet) return <DisabledSubmitButton label="Choose a pet" />;
  return (
    <>
      <IconLabel
        icon={LockSimpleIcon}
        label={`Free to book. This vet will see ${pet.name}'s record.`}
        isCentered
      />
      <SlotSubmitButton
        labelPrefix={vet.isAutoAcceptEnabled ? 'Book' : 'Request'}
        startsAt={startsAt}
        timeZone={vet.timeZone}
        isLoading={isLoading}
        onPress={(selectedStartsAt) => onSubmit({ petId: pet.id, startsAt: selectedStartsAt })}
      />
    </>
  );
}

import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import type { Vet } from '@/core/queries/vets';
import { Button, IconLabel } from '@/ui';

import { DisabledSubmitButton, SlotSubmitButton } from './slot-submit-button';
import type { PetSelection } from './use-pet-selection';

interface BookingFooterProps {
  vet: Vet;
  petSelection: PetSelection;
  startsAt: string | null;
  isLimitReached: boolean;
  isLoading: boolean;
  onSubmit: (fields: { petId: string; startsAt: string }) => void;
}

export function BookingFooter({
  vet,
  petSelection: { pet, isFirstPetNeeded, openPetForm },
  startsAt,
  isLimitReached,
  isLoading,
  onSubmit,
}: BookingFooterProps): ReactElement {
  if (isLimitReached) return <DisabledSubmitButton label="Booking limit reached" />;
  if (isFirstPetNeeded) return <Button label="Add your pet to continue" onPress={openPetForm} />;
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

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { hasErrorCode } from '@/core/api';
import { DeleteSheet } from '@/core/components';
import { type Pet, useDeletePet } from '@/core/queries/pets';
import { AppText, Sheet } from '@/ui';

import { SheetLink } from './sheet-link';

export function DeletePetSheet({ pet, onClose }: { pet: Pet; onClose: () => void }): ReactElement {
  const deletePet = useDeletePet(pet.id);

  if (hasErrorCode(deletePet.error, 'pet_has_upcoming_booking')) {
    return (
      <Sheet
        isOpen
        onClose={onClose}
        title={`${pet.name} has an upcoming visit`}
        footer={<SheetLink label="Open my bookings" href="/bookings" onClose={onClose} />}
      >
        <AppText color="textMuted">
          Nothing was deleted. Cancel the booking first, so that the vet knows.
        </AppText>
      </Sheet>
    );
  }

  return (
    <DeleteSheet
      title={`Delete ${pet.name}?`}
      message="This removes the health record, photos and reminders for good. Past visits and your reviews stay."
      confirmLabel="Delete pet"
      successMessage={`${pet.name}'s record was deleted`}
      mutation={deletePet}
      onClose={onClose}
      // Earlier screens of the stack can show the deleted pet too.
      onDeleted={() => router.dismissTo('/profile')}
    />
  );
}

import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';

import type { Vaccination } from '@/core/queries/vaccinations';
import { useFavouriteVets } from '@/core/queries/vets';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { openBookingForm } from '@/features/vets/open-booking-form';
import { ListRow, ListSkeleton, RowGroup, Sheet } from '@/ui';

const SUGGESTED_VET_COUNT = 3;

interface BookVaccinationSheetProps {
  vaccination: Vaccination;
  onClose: () => void;
}

/** Offers the owner's vets, with the pet and the reason filled in, or the search. */
export function BookVaccinationSheet({ vaccination, onClose }: BookVaccinationSheetProps): ReactElement {
  const { data: vets = [], isPending } = useFavouriteVets();

  function openBooking(vetId: string): void {
    onClose();
    openBookingForm({ vetId, petId: vaccination.petId, reason: `Vaccination: ${vaccination.name}` });
  }

  function openSearch(): void {
    onClose();
    router.dismissTo('/vets');
  }

  return (
    <Sheet isOpen onClose={onClose} title="Choose a vet">
      {isPending ? (
        <ListSkeleton count={2} />
      ) : (
        <RowGroup>
          {vets.slice(0, SUGGESTED_VET_COUNT).map((vet) => (
            <ListRow
              key={vet.id}
              title={vet.name}
              subtitle={vet.clinicName}
              leading={<VetAvatar vet={vet} />}
              onPress={() => openBooking(vet.id)}
            />
          ))}
          <ListRow
            icon={MapPinIcon}
            title="Find a vet nearby"
            subtitle="Booking is always free"
            onPress={openSearch}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}

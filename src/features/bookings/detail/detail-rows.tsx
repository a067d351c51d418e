import { router } from 'expo-router';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';

import { specialtyLabels } from '@/core/format';
import type { Booking, BookingVet } from '@/core/queries/bookings';
import { formatDateTime } from '@/core/time';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { useClinicLinks } from '@/features/vets/use-clinic-links';
import { AppText, ListRow, RowGroup } from '@/ui';

import { getVetName } from '../booking-text';

export function DetailRows({ booking }: { booking: Booking }): ReactElement {
  const { vet, pet, petId, status, recordAccessEndsAt } = booking;
  if (vet === null) {
    return (
      <RowGroup>
        <ListRow
          icon={UserIcon}
          iconTone="neutral"
          title={getVetName(booking)}
          subtitle="This vet has left Tailwell."
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ListRow
        leading={<VetAvatar vet={vet} />}
        title={vet.name}
        subtitle={specialtyLabels[vet.specialty]}
        onPress={vet.isVerified ? () => router.navigate(`/vets/${vet.id}`) : undefined}
      />
      <ClinicRow vet={vet} />
      {pet && recordAccessEndsAt && (
        <ListRow
          icon={LockSimpleIcon}
          title={`${pet.name}'s record is shared`}
          subtitle={
            status === 'completed'
              ? `Until ${formatDateTime(recordAccessEndsAt)}`
              : 'Until 7 days after the visit'
          }
          onPress={() => router.navigate(`/pets/${petId}`)}
        />
      )}
    </RowGroup>
  );
}

function ClinicRow({ vet }: { vet: BookingVet }): ReactElement {
  const { openDirections } = useClinicLinks(vet);
  return (
    <ListRow
      icon={MapPinIcon}
      title={vet.clinicName}
      subtitle={vet.address}
      badge={
        <AppText variant="label" color="primary">
          Directions
        </AppText>
      }
      onPress={openDirections}
    />
  );
}

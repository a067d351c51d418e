import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LoadMoreButton, OfflineBanner, QueryView } from '@/core/components';
import { type Pet, usePetRecord } from '@/core/queries/pets';
import { queryKeys } from '@/core/queries/query-keys';
import { useRefresh } from '@/core/queries/use-refresh';
import type { Vaccination } from '@/core/queries/vaccinations';
import { useFavouriteVets } from '@/core/queries/vets';
import { getToday } from '@/core/time';
import { getVaccinationStatus } from '@/features/pets/vaccinations/vaccination-status';
import { PetPhotoAvatar } from '@/features/photos/pet-photo-avatar';
import { openBookingForm } from '@/features/vets/open-booking-form';
import {
  Badge,
  EmptyState,
  ListRow,
  ListSkeleton,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  StackHeader,
} from '@/ui';

import { NearbyVetsSection } from './nearby-vets-section';
import { VetRows } from './vet-rows';

interface BookVaccinationScreenProps {
  petId: string;
  vaccinationId: string;
}

/** Lists vets. Each opens the booking form with the pet and the reason filled in. */
export function BookVaccinationScreen({ petId, vaccinationId }: BookVaccinationScreenProps): ReactElement {
  const query = usePetRecord(petId);
  const refreshSections = useRefresh(queryKeys.pets, queryKeys.vets);
  const vaccination = query.data?.vaccinations.find(({ id }) => id === vaccinationId);

  return (
    <Screen
      header={<StackHeader title="Choose a vet" fallbackHref={`/pets/${petId}`} />}
      banner={<OfflineBanner query={query} />}
      onRefresh={refreshSections}
    >
      <QueryView query={query} skeleton={<VetChoiceSkeleton />}>
        {({ pet }) =>
          vaccination ? (
            <VetChoiceSections pet={pet} vaccination={vaccination} />
          ) : (
            <EmptyState
              artwork="records"
              title="We can't find this vaccination"
              message="It may have been deleted."
              action={{ label: 'Open the health record', onPress: () => router.dismissTo(`/pets/${petId}`) }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function VetChoiceSkeleton(): ReactElement {
  return (
    <>
      <ListSkeleton count={1} />
      <Skeleton width="25%" height={24} />
      <ListSkeleton />
    </>
  );
}

function VetChoiceSections({ pet, vaccination }: { pet: Pet; vaccination: Vaccination }): ReactElement {
  const favouritesQuery = useFavouriteVets();
  const favouriteVets = favouritesQuery.data ?? [];

  function bookVet(vetId: string): void {
    openBookingForm({ vetId, petId: pet.id, reason: `Vaccination: ${vaccination.name}` });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<PetPhotoAvatar species={pet.species} photoPath={pet.coverPhotoPath} />}
          title={vaccination.name}
          subtitle={`For ${pet.name}`}
          badge={<Badge {...getVaccinationStatus(vaccination, getToday())} />}
        />
      </RowGroup>
      {favouriteVets.length > 0 && (
        <Section title="My vets">
          <VetRows vets={favouriteVets} onSelect={bookVet} />
          <LoadMoreButton query={favouritesQuery} label="Show more of my vets" />
        </Section>
      )}
      <NearbyVetsSection excludedVetIds={favouriteVets.map(({ id }) => id)} onSelect={bookVet} />
    </>
  );
}

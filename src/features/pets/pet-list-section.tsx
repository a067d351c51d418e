import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { SyringeIcon } from 'phosphor-react-native/src/icons/Syringe';
import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { type Pet, usePets } from '@/core/queries/pets';
import { type CalendarDate, getCalendarDate, useNow } from '@/core/time';
import { PetPhotoAvatar } from '@/features/photos/pet-photo-avatar';
import { type Action, Badge, EmptyState, ListRow, RowGroup, Section } from '@/ui';

import { PetListSkeleton } from './pet-list-skeleton';
import { formatShortPetSummary } from './pet-summary';
import { getDueState } from './vaccinations/vaccination-status';

const ADD_PET_ACTION: Action = { label: 'Add pet', onPress: () => router.navigate('/pets/new') };

const DUE_BADGES = {
  overdue: <Badge label="Overdue" tone="danger" icon={SyringeIcon} />,
  dueSoon: <Badge label="Due" tone="warning" icon={SyringeIcon} />,
  upToDate: null,
};

export function PetListSection(): ReactElement {
  const query = usePets();
  const isEmpty = query.data?.length === 0;
  return (
    <Section title="My pets" action={isEmpty ? undefined : ADD_PET_ACTION}>
      <QueryView query={query} variant="compact" skeleton={<PetListSkeleton />}>
        {(pets) => <PetList pets={pets} />}
      </QueryView>
    </Section>
  );
}

function PetList({ pets }: { pets: Pet[] }): ReactElement {
  const today = getCalendarDate(useNow());
  if (pets.length === 0) {
    return (
      <EmptyState
        variant="compact"
        artwork="pets"
        title="No pets yet"
        message="A name and a species are all you need to start."
        action={{ ...ADD_PET_ACTION, icon: PlusIcon }}
      />
    );
  }
  return (
    <RowGroup>
      {pets.map((pet) => (
        <PetRow key={pet.id} pet={pet} today={today} />
      ))}
    </RowGroup>
  );
}

function PetRow({ pet, today }: { pet: Pet; today: CalendarDate }): ReactElement {
  return (
    <ListRow
      title={pet.name}
      subtitle={formatShortPetSummary(pet, today)}
      leading={<PetPhotoAvatar species={pet.species} photoPath={pet.coverPhotoPath} size="lg" />}
      badge={DUE_BADGES[getDueState(pet.nextVaccinationDueOn, today)]}
      onPress={() => router.navigate(`/pets/${pet.id}`)}
    />
  );
}

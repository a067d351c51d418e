import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { usePets } from '@/core/queries/pets';
import { PetChips } from '@/features/photos/pet-chips';
import { ListRow, ListSkeleton, RowGroup, Section } from '@/ui';

interface PetSectionProps {
  selectedPetId: string | null;
  onSelect: (petId: string) => void;
}

export function PetSection(chipProps: PetSectionProps): ReactElement {
  const query = usePets();
  const hasPets = query.data !== undefined && query.data.length > 0;
  return (
    <Section title="Who is it for?" action={hasPets ? { label: 'Add pet', onPress: openPetForm } : undefined}>
      <QueryView query={query} variant="compact" skeleton={<ListSkeleton count={1} />}>
        {(pets) => (pets.length > 0 ? <PetChips pets={pets} {...chipProps} /> : <AddPetRow />)}
      </QueryView>
    </Section>
  );
}

function AddPetRow(): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon={PlusIcon}
        title="Add your pet"
        subtitle="A name and a species are enough."
        onPress={openPetForm}
      />
    </RowGroup>
  );
}

function openPetForm(): void {
  router.navigate('/pets/new');
}

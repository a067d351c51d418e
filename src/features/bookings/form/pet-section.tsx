import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { usePets } from '@/core/queries/pets';
import { PetChips } from '@/features/photos/pet-chips';
import { ListRow, ListSkeleton, RowGroup, Section } from '@/ui';

import type { PetSelection } from './use-pet-selection';

export function PetSection({ selection }: { selection: PetSelection }): ReactElement {
  const { pet, selectPet, openPetForm } = selection;
  const query = usePets();
  const hasPets = query.data !== undefined && query.data.length > 0;
  return (
    <Section title="Who is it for?" action={hasPets ? { label: 'Add pet', onPress: openPetForm } : undefined}>
      <QueryView query={query} variant="compact" skeleton={<ListSkeleton count={1} />}>
        {(pets) =>
          hasPets ? (
            <PetChips pets={pets} selectedPetId={pet?.id ?? null} onSelect={selectPet} />
          ) : (
            <AddPetRow onPress={openPetForm} />
          )
        }
      </QueryView>
    </Section>
  );
}

function AddPetRow({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon={PlusIcon}
        title="Add your pet"
        subtitle="A name and a species are enough."
        onPress={onPress}
      />
    </RowGroup>
  );
}

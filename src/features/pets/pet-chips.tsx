import type { ReactElement } from 'react';

import type { Pet } from '@/core/queries/pets';
import { PetPhotoAvatar } from '@/features/photos/pet-photo-avatar';
import { Chip, ChipRow } from '@/ui';

interface PetChipsProps {
  pets: Pet[];
  /** When present, also as null, the chips are radio buttons. */
  selectedPetId?: string | null;
  onSelect: (petId: string) => void;
}

export function PetChips({ pets, selectedPetId, onSelect }: PetChipsProps): ReactElement {
  return (
    <ChipRow>
      {pets.map((pet) => (
        <Chip
          key={pet.id}
          label={pet.name}
          leading={<PetPhotoAvatar species={pet.species} photoPath={pet.coverPhotoPath} size="sm" />}
          isSelected={selectedPetId === undefined ? undefined : pet.id === selectedPetId}
          onPress={() => onSelect(pet.id)}
        />
      ))}
    </ChipRow>
  );
}

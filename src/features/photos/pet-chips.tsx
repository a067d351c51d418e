import type { ReactElement, ReactNode } from 'react';

import type { Pet } from '@/core/queries/pets';
import { Chip, ChipRow } from '@/ui';

import { PetPhotoAvatar } from './pet-photo-avatar';

interface PetChipsProps {
  pets: Pet[];
  /** When present, also as null, the chips are radio buttons. */
  selectedPetId?: string | null;
  onSelect: (petId: string) => void;
  /** A control after the last chip. */
  trailing?: ReactNode;
}

export function PetChips({ pets, selectedPetId, onSelect, trailing }: PetChipsProps): ReactElement {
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
      {trailing}
    </ChipRow>
  );
}

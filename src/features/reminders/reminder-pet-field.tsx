import type { ReactElement } from 'react';

import { usePets } from '@/core/queries/pets';
import { PetPhotoAvatar } from '@/features/photos/pet-photo-avatar';
import { Chip, ChipRow, Field } from '@/ui';

interface ReminderPetFieldProps {
  value: string | null;
  onChange: (petId: string | null) => void;
}

export function ReminderPetField({ value, onChange }: ReminderPetFieldProps): ReactElement | null {
  const { data: pets = [] } = usePets();
  if (pets.length === 0) return null;

  return (
    <Field label="Pet (optional)">
      <ChipRow>
        {pets.map((pet) => (
          <Chip
            key={pet.id}
            label={pet.name}
            leading={<PetPhotoAvatar species={pet.species} photoPath={pet.coverPhotoPath} size="sm" />}
            isSelected={pet.id === value}
            onPress={() => onChange(pet.id === value ? null : pet.id)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

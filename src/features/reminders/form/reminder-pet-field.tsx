import type { ReactElement } from 'react';

import { usePets } from '@/core/queries/pets';
import { PetChips } from '@/features/photos/pet-chips';
import { Field } from '@/ui';

interface ReminderPetFieldProps {
  value: string | null;
  onChange: (petId: string | null) => void;
}

export function ReminderPetField({ value, onChange }: ReminderPetFieldProps): ReactElement | null {
  const { data: pets = [] } = usePets();
  if (pets.length === 0) return null;

  return (
    <Field label="Pet (optional)">
      <PetChips
        pets={pets}
        selectedPetId={value}
        onSelect={(petId) => onChange(petId === value ? null : petId)}
      />
    </Field>
  );
}

import type { ReactElement } from 'react';

import { speciesLabels } from '@/core/format';
import type { Pet } from '@/core/queries/pets';
import { formatDate } from '@/core/time';

import { AttributeList } from './attribute-list';
import { sexLabels } from './pet-summary';

export function PetAttributes({ pet }: { pet: Pet }): ReactElement {
  return (
    <AttributeList
      attributes={[
        { label: 'Species', value: speciesLabels[pet.species] },
        { label: 'Breed', value: pet.breed },
        { label: 'Sex', value: sexLabels[pet.sex] },
        { label: 'Birth date', value: formatBirthDate(pet) },
        { label: 'Microchip', value: pet.microchipNo },
        { label: 'Notes', value: pet.notes },
      ]}
    />
  );
}

function formatBirthDate({ birthDate, isBirthDateEstimated }: Pet): string | null {
  if (birthDate === null) return null;
  return isBirthDateEstimated
    ? `Around ${formatDate(birthDate, 'monthYear')}`
    : formatDate(birthDate, 'long');
}

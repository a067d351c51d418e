import type { ReactElement } from 'react';

import { speciesLabels } from '@/core/format';
import type { Pet } from '@/core/queries/pets';

import { AttributeList } from './attribute-list';
import { formatBirthDate, sexLabels } from './pet-summary';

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

import type { ReactElement } from 'react';

import { useCreatePet } from '@/core/queries/pets';
import { IconLabel, Section } from '@/ui';

import { RecordFormScreen } from '../forms/record-form-screen';
import { OptionalPetFields, RequiredPetFields } from './pet-fields';
import { usePetForm } from './pet-form';

export function AddPetScreen(): ReactElement {
  const form = usePetForm();
  const createPet = useCreatePet();

  return (
    <RecordFormScreen
      title="Add pet"
      parentHref="/profile"
      form={form}
      mutation={createPet}
      successMessage="Pet added"
    >
      <RequiredPetFields control={form.control} />
      <Section title="More details" trailing={<IconLabel label="Optional" />}>
        <OptionalPetFields control={form.control} />
      </Section>
    </RecordFormScreen>
  );
}

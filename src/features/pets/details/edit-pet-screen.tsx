import type { ReactElement } from 'react';

import { type Pet, useUpdatePet } from '@/core/queries/pets';

import { PetRecordLoader } from '../forms/pet-record-loader';
import { RecordFormScreen } from '../forms/record-form-screen';
import { OptionalPetFields, RequiredPetFields } from './pet-fields';
import { usePetForm } from './pet-form';

const TITLE = 'Edit pet';

export function EditPetScreen({ petId }: { petId: string }): ReactElement {
  return (
    <PetRecordLoader petId={petId} title={TITLE}>
      {({ pet }) => <EditPetForm pet={pet} />}
    </PetRecordLoader>
  );
}

function EditPetForm({ pet }: { pet: Pet }): ReactElement {
  const form = usePetForm(pet);
  const updatePet = useUpdatePet(pet.id);

  return (
    <RecordFormScreen
      title={TITLE}
      parentHref={`/pets/${pet.id}`}
      form={form}
      mutation={updatePet}
      successMessage="Changes saved"
    >
      <RequiredPetFields control={form.control} />
      <OptionalPetFields control={form.control} />
    </RecordFormScreen>
  );
}

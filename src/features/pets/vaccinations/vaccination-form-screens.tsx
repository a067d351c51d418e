import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormDateField, FormTextField } from '@/core/forms';
import { NotFoundScreen } from '@/core/navigation/not-found-screen';
import type { Pet } from '@/core/queries/pets';
import { useSaveVaccination, type Vaccination, type VaccinationRequest } from '@/core/queries/vaccinations';
import { getToday } from '@/core/time';
import { useNotificationPrompt } from '@/features/notifications/use-notification-prompt';

import { PetRecordLoader } from '../forms/pet-record-loader';
import { RecordFormScreen } from '../forms/record-form-screen';
import { ReminderOffer } from './reminder-offer';
import { BatchNumberField, NextDueField, VaccineField } from './vaccination-fields';
import { getVaccinationFormDefaults, vaccinationFormSchema } from './vaccination-form';

export function AddVaccinationScreen({ petId, name }: { petId: string; name?: string }): ReactElement {
  const title = 'Add vaccination';
  return (
    <PetRecordLoader petId={petId} title={title}>
      {({ pet }) => <VaccinationForm title={title} pet={pet} vaccination={{ name }} />}
    </PetRecordLoader>
  );
}

export function EditVaccinationScreen({
  petId,
  vaccinationId,
}: {
  petId: string;
  vaccinationId: string;
}): ReactElement {
  const title = 'Edit vaccination';
  return (
    <PetRecordLoader petId={petId} title={title}>
      {({ pet, vaccinations }) => {
        const vaccination = vaccinations.find(({ id }) => id === vaccinationId);
        return vaccination ? (
          <VaccinationForm title={title} pet={pet} vaccination={vaccination} />
        ) : (
          <NotFoundScreen />
        );
      }}
    </PetRecordLoader>
  );
}

interface VaccinationFormProps {
  title: string;
  pet: Pet;
  /** The stored vaccination, or the initial values of a new one. */
  vaccination: Partial<Vaccination>;
}

function VaccinationForm({ title, pet, vaccination }: VaccinationFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(vaccinationFormSchema),
    defaultValues: getVaccinationFormDefaults(vaccination),
  });
  const { control } = form;
  const [givenOn, nextDueOn] = useWatch({ control, name: ['givenOn', 'nextDueOn'] });
  const saveVaccination = useSaveVaccination(pet.id, vaccination.id);
  const promptForNotifications = useNotificationPrompt();

  function handleSaved({ reminderRepeat }: VaccinationRequest): void {
    if (reminderRepeat) promptForNotifications();
  }

  return (
    <RecordFormScreen
      title={title}
      parentHref={`/pets/${pet.id}`}
      form={form}
      mutation={saveVaccination}
      successMessage="Vaccination saved"
      onSaved={handleSaved}
    >
      <VaccineField species={pet.species} />
      <FormDateField control={control} name="givenOn" label="Given on" maximumDate={getToday()} />
      <NextDueField givenOn={givenOn} />
      {!vaccination.isSuperseded && <ReminderOffer control={control} dueOn={nextDueOn} />}
      <FormTextField
        control={control}
        name="vetName"
        label="Given by (optional)"
        placeholder="Vet or clinic"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <BatchNumberField />
    </RecordFormScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { FormDateField, FormTextField } from '@/core/forms';
import { NotFoundScreen } from '@/core/navigation/not-found-screen';
import { type Prescription, useSavePrescription } from '@/core/queries/prescriptions';
import { useNotificationPrompt } from '@/features/notifications/use-notification-prompt';
import { PhotoField } from '@/features/photos/photo-field';
import { usePhotoMutation } from '@/features/photos/use-photo-mutation';

import { PetRecordLoader } from '../forms/pet-record-loader';
import { RecordFormScreen } from '../forms/record-form-screen';
import { DoseTimesField } from './dose-times-field';
import { DrugFields, EndDateField } from './prescription-fields';
import {
  getPrescriptionFormDefaults,
  type PrescriptionFormOutput,
  prescriptionFormSchema,
} from './prescription-form';

export function AddPrescriptionScreen({ petId }: { petId: string }): ReactElement {
  return <PrescriptionForm title="Add prescription" petId={petId} />;
}

export function EditPrescriptionScreen({
  petId,
  prescriptionId,
}: {
  petId: string;
  prescriptionId: string;
}): ReactElement {
  const title = 'Edit prescription';
  return (
    <PetRecordLoader petId={petId} title={title}>
      {({ prescriptions }) => {
        const prescription = prescriptions.find(({ id }) => id === prescriptionId);
        return prescription ? (
          <PrescriptionForm title={title} petId={petId} prescription={prescription} />
        ) : (
          <NotFoundScreen />
        );
      }}
    </PetRecordLoader>
  );
}

interface PrescriptionFormProps {
  title: string;
  petId: string;
  prescription?: Prescription;
}

function PrescriptionForm({ title, petId, prescription }: PrescriptionFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(prescriptionFormSchema),
    defaultValues: getPrescriptionFormDefaults(prescription),
  });
  const { control } = form;
  const startOn = useWatch({ control, name: 'startOn' });
  const { field: photoField } = useController({ control, name: 'photo' });
  const savePrescription = useSavePrescription(petId, prescription?.id);
  const saveWithPhoto = usePhotoMutation(async ({ photo, ...fields }: PrescriptionFormOutput, uploadPhoto) =>
    savePrescription.mutateAsync({
      ...fields,
      photoPath: photo && (await uploadPhoto(photo, 'prescription')),
    }),
  );
  const promptForNotifications = useNotificationPrompt();

  function handleSaved({ doseTimes }: PrescriptionFormOutput): void {
    if (doseTimes.length > 0) promptForNotifications();
  }

  return (
    <RecordFormScreen
      title={title}
      parentHref={`/pets/${petId}`}
      form={form}
      mutation={saveWithPhoto}
      successMessage="Prescription saved"
      onSaved={handleSaved}
    >
      <DrugFields />
      <FormDateField control={control} name="startOn" label="First day" />
      <EndDateField startOn={startOn} />
      <DoseTimesField control={control} />
      <FormTextField
        control={control}
        name="prescribedBy"
        label="Prescribed by (optional)"
        placeholder="Vet or clinic"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <PhotoField
        label="Photo (optional)"
        hint="The label or the written prescription."
        value={photoField.value}
        onChange={photoField.onChange}
        uploadProgress={saveWithPhoto.uploadProgress}
      />
    </RecordFormScreen>
  );
}

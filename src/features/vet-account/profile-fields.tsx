import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FormTextField } from '@/core/forms';
import { PhotoField } from '@/features/photos/photo-field';
import type { UploadProgress } from '@/features/photos/use-photo-mutation';

import { SpecialtyField } from './specialty-field';
import { StoredLicenceField } from './stored-licence-field';
import { PROFILE_LIMITS, type VetProfileForm } from './vet-profile-form';

export interface FieldGroupProps {
  form: VetProfileForm;
  uploadProgress: UploadProgress;
}

interface FormPhotoFieldProps extends FieldGroupProps {
  name: 'photo' | 'licencePhoto';
  label: string;
  hint?: string;
}

export function PersonalFields(props: FieldGroupProps): ReactElement {
  const { form } = props;
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="First and last name"
        hint="As on your licence, with your title if you use one."
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <SpecialtyField form={form} />
      <FormTextField
        control={form.control}
        name="bio"
        label="Bio"
        placeholder="Your experience, and what owners can expect"
        multiline
        characterLimit={PROFILE_LIMITS.bio}
      />
      <FormPhotoField {...props} name="photo" label="Profile photo (optional)" />
    </>
  );
}

export function LicenceFields(props: FieldGroupProps): ReactElement {
  const licencePhoto = useWatch({ control: props.form.control, name: 'licencePhoto' });
  return (
    <>
      <FormTextField
        control={props.form.control}
        name="licenceNo"
        label="Licence number"
        placeholder="As on your certificate"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {licencePhoto && 'path' in licencePhoto ? (
        <StoredLicenceField form={props.form} />
      ) : (
        <FormPhotoField
          {...props}
          name="licencePhoto"
          label="Licence photo"
          hint="Show the whole certificate, with your name and number easy to read. Only our moderators see it."
        />
      )}
    </>
  );
}

export function ClinicFields({ form }: { form: VetProfileForm }): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="clinicName"
        label="Clinic name"
        placeholder="As owners know it"
        autoComplete="organization"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('clinicPhone')}
      />
      <FormTextField
        control={form.control}
        name="clinicPhone"
        label="Clinic phone (optional)"
        hint="Owners can call it from your profile."
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('feeNote')}
      />
      <FormTextField
        control={form.control}
        name="feeNote"
        label="Visit fee note (optional)"
        placeholder="For example, the price of a check-up"
        hint="Booking is free. Owners pay you at the clinic."
        characterLimit={PROFILE_LIMITS.feeNote}
        returnKeyType="done"
      />
    </>
  );
}

function FormPhotoField({ form, name, ...fieldProps }: FormPhotoFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <PhotoField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { specialtyLabels } from '@/core/format';
import { OptionSheet, PickerField, useSheetState } from '@/ui';

import { SPECIALTY_OPTIONS, type VetProfileForm } from './vet-profile-form';

export function SpecialtyField({ form }: { form: VetProfileForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'specialty' });
  const sheet = useSheetState();
  return (
    <>
      <PickerField
        label="Specialty"
        placeholder="Choose your specialty"
        value={field.value && specialtyLabels[field.value]}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title="Specialty"
        options={SPECIALTY_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDateField, FormTextField } from '@/core/forms';
import type { SummaryPrescription } from '@/core/queries/visit-summaries';
import type { CalendarDate } from '@/core/time';
import { AllergyBanner } from '@/features/pets/allergy-banner';
import { createTextOptions, OptionChips } from '@/features/pets/forms/option-chips';
import {
  COMMON_FREQUENCIES,
  listEndDateOptions,
  prescriptionFormSchema,
} from '@/features/pets/prescriptions/prescription-form';
import { Button, Column, Sheet } from '@/ui';

import type { EntrySheetProps } from './entry-list-field';

interface PrescriptionSheetProps extends EntrySheetProps<SummaryPrescription> {
  allergies: string | null;
  visitedOn: CalendarDate;
}

export function PrescriptionSheet({
  entry,
  allergies,
  visitedOn,
  onSave,
  onClose,
}: PrescriptionSheetProps): ReactElement {
  const { drug, dose, frequency, endOn } = prescriptionFormSchema.shape;
  const schema = z.object({
    drug,
    dose,
    frequency,
    endOn: endOn.refine(
      (date) => date === null || date >= visitedOn,
      "The last day can't be before the visit.",
    ),
  });
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: entry ?? { drug: '', dose: '', frequency: '', endOn: null },
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Prescription"
      isDismissible={!formState.isDirty}
      footer={<Button label={entry ? 'Save changes' : 'Add to summary'} onPress={handleSubmit(onSave)} />}
    >
      <AllergyBanner allergies={allergies} />
      <FormTextField
        control={control}
        name="drug"
        label="Medicine"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('dose')}
      />
      <FormTextField
        control={control}
        name="dose"
        label="Dose"
        placeholder="For example, 1 tablet or 1.5 ml"
        returnKeyType="done"
      />
      <Column gap="sm">
        <FormTextField control={control} name="frequency" label="How often" returnKeyType="done" />
        <OptionChips control={control} name="frequency" options={createTextOptions(COMMON_FREQUENCIES)} />
      </Column>
      <Column gap="sm">
        <FormDateField
          control={control}
          name="endOn"
          label="Last day (optional)"
          placeholder="Ongoing"
          minimumDate={visitedOn}
          isClearable
        />
        <OptionChips control={control} name="endOn" options={listEndDateOptions(visitedOn)} />
      </Column>
    </Sheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDateField, FormTextField } from '@/core/forms';
import type { Species } from '@/core/queries/pets';
import type { SummaryVaccination } from '@/core/queries/visit-summaries';
import { addToDate, type CalendarDate } from '@/core/time';
import { createTextOptions, OptionChips } from '@/features/pets/forms/option-chips';
import { COMMON_VACCINE_NAMES } from '@/features/pets/vaccinations/common-vaccines';
import { listNextDueOptions } from '@/features/pets/vaccinations/next-due-options';
import { vaccinationFormSchema } from '@/features/pets/vaccinations/vaccination-form';
import { Button, Column, Sheet } from '@/ui';

import type { EntrySheetProps } from './entry-list-field';

interface VaccinationSheetProps extends EntrySheetProps<SummaryVaccination> {
  species: Species;
  visitedOn: CalendarDate;
}

export function VaccinationSheet({
  entry,
  species,
  visitedOn,
  onSave,
  onClose,
}: VaccinationSheetProps): ReactElement {
  const { name, nextDueOn, batchNo } = vaccinationFormSchema.in.shape;
  const schema = z.object({
    name,
    nextDueOn: nextDueOn.refine(
      (date) => date === null || date > visitedOn,
      'Choose a date after the visit.',
    ),
    batchNo,
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: entry?.name ?? '',
      nextDueOn: entry?.nextDueOn ?? null,
      batchNo: entry?.batchNo ?? '',
    },
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Vaccination"
      isDismissible={!formState.isDirty}
      footer={<Button label={entry ? 'Save changes' : 'Add to summary'} onPress={handleSubmit(onSave)} />}
    >
      <Column gap="sm">
        <FormTextField
          control={control}
          name="name"
          label="Vaccine"
          autoCorrect={false}
          returnKeyType="done"
        />
        <OptionChips
          control={control}
          name="name"
          options={createTextOptions(COMMON_VACCINE_NAMES[species])}
        />
      </Column>
      <Column gap="sm">
        <FormDateField
          control={control}
          name="nextDueOn"
          label="Next due (optional)"
          minimumDate={addToDate(visitedOn, 1, 'day')}
          isClearable
        />
        <OptionChips control={control} name="nextDueOn" options={listNextDueOptions(visitedOn)} />
      </Column>
      <FormTextField
        control={control}
        name="batchNo"
        label="Batch number (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormDateField, FormTextField } from '@/core/forms';
import type { Species } from '@/core/queries/pets';
import { addToDate, type CalendarDate } from '@/core/time';
import { Column } from '@/ui';

import { createTextOptions, OptionChips } from '../forms/option-chips';
import { COMMON_VACCINE_NAMES } from './common-vaccines';
import { listNextDueOptions } from './next-due-options';

export function VaccineField({ species }: { species: Species }): ReactElement {
  const { control } = useFormContext<{ name: string }>();
  return (
    <Column gap="sm">
      <FormTextField control={control} name="name" label="Vaccine" autoCorrect={false} returnKeyType="done" />
      <OptionChips control={control} name="name" options={createTextOptions(COMMON_VACCINE_NAMES[species])} />
    </Column>
  );
}

export function NextDueField({ givenOn }: { givenOn: CalendarDate }): ReactElement {
  const { control } = useFormContext<{ nextDueOn: CalendarDate | null }>();
  return (
    <Column gap="sm">
      <FormDateField
        control={control}
        name="nextDueOn"
        label="Next due (optional)"
        minimumDate={addToDate(givenOn, 1, 'day')}
        isClearable
      />
      <OptionChips control={control} name="nextDueOn" options={listNextDueOptions(givenOn)} />
    </Column>
  );
}

export function BatchNumberField(): ReactElement {
  const { control } = useFormContext<{ batchNo: string }>();
  return (
    <FormTextField
      control={control}
      name="batchNo"
      label="Batch number (optional)"
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

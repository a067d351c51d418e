import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormDateField, FormTextField } from '@/core/forms';
import type { CalendarDate } from '@/core/time';
import { Column } from '@/ui';

import { createTextOptions, OptionChips } from '../forms/option-chips';
import { COMMON_FREQUENCIES, listEndDateOptions } from './prescription-form';

export function DrugFields(): ReactElement {
  const { control, setFocus } = useFormContext<{ drug: string; dose: string; frequency: string }>();
  return (
    <>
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
    </>
  );
}

export function EndDateField({ startOn }: { startOn: CalendarDate }): ReactElement {
  const { control } = useFormContext<{ endOn: CalendarDate | null }>();
  return (
    <Column gap="sm">
      <FormDateField
        control={control}
        name="endOn"
        label="Last day (optional)"
        placeholder="Ongoing"
        minimumDate={startOn}
        isClearable
      />
      <OptionChips control={control} name="endOn" options={listEndDateOptions(startOn)} />
    </Column>
  );
}

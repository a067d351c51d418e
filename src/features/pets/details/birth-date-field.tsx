import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FormDateField } from '@/core/forms';
import { formatPetAge, getToday } from '@/core/time';
import { Column, RowGroup, SwitchRow } from '@/ui';

import type { PetFormControl } from './pet-form';

export function BirthDateField({ control }: { control: PetFormControl }): ReactElement {
  const birthDate = useWatch({ control, name: 'birthDate' });
  const { field: estimateField } = useController({ control, name: 'isBirthDateEstimated' });
  const today = getToday();

  return (
    <Column gap="sm">
      <FormDateField
        control={control}
        name="birthDate"
        label="Birth date"
        hint={birthDate === null ? 'Not sure? A rough date is fine.' : undefined}
        maximumDate={today}
        isClearable
      />
      {birthDate !== null && birthDate <= today && (
        <RowGroup>
          <SwitchRow
            title="This is an estimate"
            subtitle={`Age shows as ${formatPetAge(birthDate, today, estimateField.value)}`}
            isOn={estimateField.value}
            onChange={estimateField.onChange}
          />
        </RowGroup>
      )}
    </Column>
  );
}

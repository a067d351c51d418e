import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { listOptions, speciesLabels } from '@/core/format';
import { AppText, ChoiceCard, Field, Grid, PetAvatar } from '@/ui';

import type { PetFormControl } from './pet-form';

export function SpeciesField({ control }: { control: PetFormControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'species' });
  return (
    <Field label="Species" error={fieldState.error?.message}>
      <Grid columnCount={4}>
        {listOptions(speciesLabels).map(({ value, label }) => {
          const isSelected = value === field.value;
          return (
            <ChoiceCard
              key={value}
              label={label}
              isSelected={isSelected}
              onPress={() => field.onChange(value)}
            >
              <PetAvatar species={value} />
              <AppText variant={isSelected ? 'label' : 'bodySmall'} color={isSelected ? 'primary' : 'text'}>
                {label}
              </AppText>
            </ChoiceCard>
          );
        })}
      </Grid>
    </Field>
  );
}

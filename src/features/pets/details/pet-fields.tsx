import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { listOptions } from '@/core/format';
import { FormTextField } from '@/core/forms';
import { Field, SegmentedControl } from '@/ui';

import { sexLabels } from '../pet-summary';
import { BirthDateField } from './birth-date-field';
import { type PetFormControl, petLimits } from './pet-form';
import { SpeciesField } from './species-field';

export function RequiredPetFields({ control }: { control: PetFormControl }): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SpeciesField control={control} />
    </>
  );
}

export function OptionalPetFields({ control }: { control: PetFormControl }): ReactElement {
  return (
    <>
      <BirthDateField control={control} />
      <Field label="Sex">
        <Controller
          control={control}
          name="sex"
          render={({ field }) => (
            <SegmentedControl
              label="Sex"
              options={listOptions(sexLabels)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <FormTextField control={control} name="weightKg" label="Weight" suffix="kg" inputMode="decimal" />
      <FormTextField
        control={control}
        name="breed"
        label="Breed"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="allergies"
        label="Allergies"
        hint="Your vet sees these first. Leave blank if none."
        characterLimit={petLimits.allergies}
        multiline
        minLineCount={2}
      />
      <FormTextField
        control={control}
        name="microchipNo"
        label="Microchip number"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Temperament, diet, past operations"
        characterLimit={petLimits.notes}
        multiline
      />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { formatWeight } from '@/core/format';
import { FormDateField, FormTextField } from '@/core/forms';
import { useCreatePetWeight } from '@/core/queries/pet-weights';
import { usePetRecord } from '@/core/queries/pets';
import { getToday } from '@/core/time';
import { Section } from '@/ui';

import { RecordFormScreen } from '../forms/record-form-screen';
import { WeightCard } from './weight-card';
import { weightSchema } from './weight-schema';

const weightFormSchema = z.object({
  weightKg: weightSchema,
  measuredOn: z.string().refine((date) => date <= getToday(), "This date can't be in the future."),
});

export function AddWeightScreen({ petId }: { petId: string }): ReactElement {
  const today = getToday();
  const form = useForm({
    resolver: zodResolver(weightFormSchema),
    defaultValues: { weightKg: '', measuredOn: today },
  });
  const measuredOn = useWatch({ control: form.control, name: 'measuredOn' });
  const createWeight = useCreatePetWeight(petId);
  const weights = usePetRecord(petId).data?.weights ?? [];
  const replacedWeight = weights.find((weight) => weight.measuredOn === measuredOn);

  return (
    <RecordFormScreen
      title="Add weight"
      parentHref={`/pets/${petId}`}
      form={form}
      mutation={createWeight}
      successMessage="Weight saved"
    >
      <FormTextField
        control={form.control}
        name="weightKg"
        label="Weight"
        suffix="kg"
        inputMode="decimal"
        autoFocus
      />
      <FormDateField
        control={form.control}
        name="measuredOn"
        label="Weighed on"
        maximumDate={today}
        hint={
          replacedWeight && `This replaces the ${formatWeight(replacedWeight.weightKg)} saved for that day.`
        }
      />
      {weights.length > 0 && (
        <Section title="So far">
          <WeightCard weights={weights} />
        </Section>
      )}
    </RecordFormScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/core/api';
import { createOptionalTextSchema, createRequiredTextSchema } from '@/core/forms';
import type { Pet, Species } from '@/core/queries/pets';
import { getToday } from '@/core/time';

import { optionalWeightSchema } from '../weights/weight-schema';

export const petLimits = limits.CreatePetRequest;

const petFormSchema = z.object({
  name: createRequiredTextSchema(petLimits.name, "Enter your pet's name."),
  species: z.custom<Species>(Boolean, 'Choose a species.'),
  birthDate: z
    .string()
    .refine((date) => date <= getToday(), "A birth date can't be in the future.")
    .nullable(),
  isBirthDateEstimated: z.boolean(),
  sex: z.custom<Pet['sex']>(),
  weightKg: optionalWeightSchema,
  breed: createOptionalTextSchema(petLimits.breed),
  allergies: createOptionalTextSchema(petLimits.allergies),
  microchipNo: createOptionalTextSchema(petLimits.microchipNo).transform(
    (microchipNo) => microchipNo && microchipNo.replace(/\s/g, '').toUpperCase(),
  ),
  notes: createOptionalTextSchema(petLimits.notes),
});

/** The field shows the latest of the dated weights, so clearing it cannot remove them. */
const weighedPetFormSchema = petFormSchema.refine(({ weightKg }) => weightKg !== undefined, {
  path: ['weightKg'],
  message: 'Enter a weight. To remove one, open the weight history.',
});

type PetFormValues = z.input<typeof petFormSchema>;
type PetFormOutput = z.output<typeof petFormSchema>;
export type PetFormControl = Control<PetFormValues, unknown, PetFormOutput>;

const NEW_PET_VALUES: Partial<PetFormValues> = {
  name: '',
  birthDate: null,
  isBirthDateEstimated: false,
  sex: 'unknown',
  weightKg: '',
  breed: '',
  allergies: '',
  microchipNo: '',
  notes: '',
};

export function usePetForm(pet?: Pet): UseFormReturn<PetFormValues, unknown, PetFormOutput> {
  const storedValues = pet && getFormValues(pet);
  return useForm<PetFormValues, unknown, PetFormOutput>({
    resolver: zodResolver(pet?.weightKg ? weighedPetFormSchema : petFormSchema),
    defaultValues: storedValues ?? NEW_PET_VALUES,
    // A cached pet may be stale. Its refetch updates the unedited fields, which Save would otherwise revert.
    values: storedValues,
    resetOptions: { keepDirtyValues: true },
  });
}

function getFormValues(pet: Pet): PetFormValues {
  return {
    name: pet.name,
    species: pet.species,
    birthDate: pet.birthDate,
    isBirthDateEstimated: pet.isBirthDateEstimated,
    sex: pet.sex,
    weightKg: pet.weightKg?.toString() ?? '',
    breed: pet.breed ?? '',
    allergies: pet.allergies ?? '',
    microchipNo: pet.microchipNo ?? '',
    notes: pet.notes ?? '',
  };
}

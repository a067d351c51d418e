import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { limits, type Schemas } from '@/core/api';
import { createOptionalTextSchema, createRequiredTextSchema } from '@/core/forms';
import type { Vaccination, VaccinationRequest } from '@/core/queries/vaccinations';
import { getToday } from '@/core/time';

const vaccinationLimits = limits.CreateVaccinationRequest;

export const vaccinationFormSchema = z
  .object({
    name: createRequiredTextSchema(vaccinationLimits.name, "Enter the vaccine's name."),
    givenOn: z.string().refine((date) => date <= getToday(), "This date can't be in the future."),
    nextDueOn: z.string().nullable(),
    hasReminder: z.boolean(),
    reminderRepeat: z.custom<Schemas['ReminderRepeat']>(),
    vetName: createOptionalTextSchema(vaccinationLimits.vetName),
    batchNo: createOptionalTextSchema(vaccinationLimits.batchNo),
  })
  .refine(({ givenOn, nextDueOn }) => nextDueOn === null || nextDueOn > givenOn, {
    path: ['nextDueOn'],
    message: 'The next dose must be due after this one was given.',
  })
  .transform(({ hasReminder, reminderRepeat, ...fields }): VaccinationRequest => ({
    ...fields,
    reminderRepeat: hasReminder && fields.nextDueOn !== null ? reminderRepeat : null,
  }));

type VaccinationFormValues = z.input<typeof vaccinationFormSchema>;
export type VaccinationFormControl = Control<VaccinationFormValues, unknown, VaccinationRequest>;

/** The reminder offer is on and yearly, unless the owner has already declined it for this due date. */
export function getVaccinationFormDefaults(vaccination: Partial<Vaccination>): VaccinationFormValues {
  return {
    name: vaccination.name ?? '',
    givenOn: vaccination.givenOn ?? getToday(),
    nextDueOn: vaccination.nextDueOn ?? null,
    hasReminder: !vaccination.nextDueOn || vaccination.reminderRepeat !== null,
    reminderRepeat: vaccination.reminderRepeat ?? 'yearly',
    vetName: vaccination.vetName ?? '',
    batchNo: vaccination.batchNo ?? '',
  };
}

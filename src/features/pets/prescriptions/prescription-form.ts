import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/core/api';
import { createOptionalTextSchema, createRequiredTextSchema } from '@/core/forms';
import type { Prescription } from '@/core/queries/prescriptions';
import { addToDate, type CalendarDate, getToday } from '@/core/time';
import { convertToPhoto, photoSchema } from '@/features/photos/photo';
import type { Option } from '@/ui';

export const COMMON_FREQUENCIES = ['Once a day', 'Twice a day', 'Every 8 hours', 'Once a month', 'As needed'];
const COMMON_COURSE_DAY_COUNTS = [5, 7, 10, 14];

export const prescriptionLimits = limits.CreatePrescriptionRequest;

export const prescriptionFormSchema = z
  .object({
    drug: createRequiredTextSchema(prescriptionLimits.drug, "Enter the medicine's name."),
    dose: createRequiredTextSchema(prescriptionLimits.dose, 'Enter the dose, such as 1 tablet.'),
    frequency: createRequiredTextSchema(prescriptionLimits.frequency, 'Say how often it is given.'),
    startOn: z.string(),
    endOn: z.string().nullable(),
    doseTimes: z.array(z.string()),
    prescribedBy: createOptionalTextSchema(prescriptionLimits.prescribedBy),
    photo: photoSchema.nullable(),
  })
  .refine(({ startOn, endOn }) => endOn === null || endOn >= startOn, {
    path: ['endOn'],
    message: "The last day can't be before the first day.",
  });

type PrescriptionFormValues = z.input<typeof prescriptionFormSchema>;
export type PrescriptionFormOutput = z.output<typeof prescriptionFormSchema>;
export type PrescriptionFormControl = Control<PrescriptionFormValues, unknown, PrescriptionFormOutput>;

export function getPrescriptionFormDefaults(prescription?: Prescription): PrescriptionFormValues {
  return {
    drug: prescription?.drug ?? '',
    dose: prescription?.dose ?? '',
    frequency: prescription?.frequency ?? '',
    startOn: prescription?.startOn ?? getToday(),
    endOn: prescription?.endOn ?? null,
    doseTimes: prescription?.doseTimes ?? [],
    prescribedBy: prescription?.prescribedBy ?? '',
    photo: convertToPhoto(prescription?.photoPath),
  };
}

/** `startOn` counts as the first day of the course. */
export function listEndDateOptions(startOn: CalendarDate): Option<CalendarDate>[] {
  return COMMON_COURSE_DAY_COUNTS.map((dayCount) => ({
    label: `${dayCount} days`,
    value: addToDate(startOn, dayCount - 1, 'day'),
  }));
}

import { z } from 'zod';
import { createPageSchema } from '../../platform/paging.js';
import { instantInputSchema, instantOutputSchema } from '../../platform/validation/time.schemas.js';

const doseOutcomeSchema = z.enum(['given', 'skipped']).meta({ id: 'DoseOutcome' });
export type DoseOutcome = z.output<typeof doseOutcomeSchema>;

const courseSchema = z.object({
  prescriptionId: z.string(),
  petId: z.string(),
  petName: z.string(),
  drug: z.string(),
  dose: z.string(),
  startOn: z.string(),
  endOn: z.string().nullable(),
});
export type Course = z.input<typeof courseSchema>;

export interface CourseRow extends Course {
  /** `endOn`, or the last logged date when the dose times were removed. */
  lastDoseOn: string | null;
}

const doseSchema = z
  .object({
    dueAt: instantOutputSchema,
    status: z.enum(['upcoming', 'due', 'missed', ...doseOutcomeSchema.options]).meta({ id: 'DoseStatus' }),
  })
  .meta({ id: 'Dose' });
export type Dose = z.input<typeof doseSchema>;

/** A medication course with its doses in some period, oldest first. */
export const doseLogSchema = courseSchema.extend({ doses: z.array(doseSchema) }).meta({ id: 'DoseLog' });
export type DoseLog = z.input<typeof doseLogSchema>;

export const doseLogPageSchema = createPageSchema(doseLogSchema).meta({ id: 'DoseLogPage' });

export const recordDoseSchema = z
  .object({
    dueAt: instantInputSchema,
    outcome: doseOutcomeSchema.nullable().describe('Null clears the recorded outcome.'),
  })
  .meta({ id: 'RecordDoseRequest' });
export type RecordDoseRequest = z.output<typeof recordDoseSchema>;

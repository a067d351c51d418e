import { z } from 'zod';
import {
  createNameSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
} from '../../platform/validation/text.schemas.js';
import { calendarDateSchema, timeOfDaySchema } from '../../platform/validation/time.schemas.js';
import { imagePathSchema } from '../images/images.schemas.js';

export const MAX_PRESCRIPTION_COUNT = 200;
const MAX_DOSE_TIME_COUNT = 6;

export const prescriptionSchema = z
  .object({
    id: z.string(),
    petId: z.string(),
    drug: z.string(),
    dose: z.string(),
    frequency: z.string(),
    startOn: z.string(),
    endOn: z.string().nullable(),
    prescribedBy: z.string().nullable(),
    photoPath: z.string().nullable(),
    doseTimes: z.array(z.string()),
    hasDoseLog: z.boolean().describe('True when the prescription has dose times or doses from earlier ones.'),
  })
  .meta({ id: 'Prescription' });
export type Prescription = z.input<typeof prescriptionSchema>;

const doseTimesSchema = z
  .array(timeOfDaySchema)
  .max(MAX_DOSE_TIME_COUNT)
  .overwrite((times) => [...new Set(times)].sort());

export const updatePrescriptionSchema = z
  .object({
    drug: createNameSchema(80),
    dose: createRequiredTextSchema(60),
    frequency: createRequiredTextSchema(80),
    startOn: calendarDateSchema,
    endOn: calendarDateSchema.nullish(),
    prescribedBy: createOptionalTextSchema(80),
    photoPath: imagePathSchema.nullish(),
    doseTimes: doseTimesSchema.optional().describe('Local times of the daily doses of a medication course.'),
  })
  .meta({ id: 'UpdatePrescriptionRequest' });
export type UpdatePrescriptionRequest = z.output<typeof updatePrescriptionSchema>;

export const createPrescriptionSchema = updatePrescriptionSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreatePrescriptionRequest' });
export type CreatePrescriptionRequest = z.output<typeof createPrescriptionSchema>;

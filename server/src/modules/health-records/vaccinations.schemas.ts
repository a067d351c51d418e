import { z } from 'zod';
import {
  createNameSchema,
  createOptionalTextSchema,
  idSchema,
} from '../../platform/validation/text.schemas.js';
import { calendarDateSchema } from '../../platform/validation/time.schemas.js';
import { reminderRepeatSchema } from '../reminders/reminders.schemas.js';

export const MAX_VACCINATION_COUNT = 200;

export const vaccinationSchema = z
  .object({
    id: z.string(),
    petId: z.string(),
    name: z.string(),
    givenOn: z.string(),
    nextDueOn: z.string().nullable(),
    batchNo: z.string().nullable(),
    vetName: z.string().nullable(),
    isSuperseded: z
      .boolean()
      .describe('True when the pet has a later dose with the same name, ignoring case.'),
    reminderRepeat: reminderRepeatSchema.nullable().describe('Null when the vaccination has no reminder.'),
  })
  .meta({ id: 'Vaccination' });
export type Vaccination = z.input<typeof vaccinationSchema>;

export const updateVaccinationSchema = z
  .object({
    name: createNameSchema(80),
    givenOn: calendarDateSchema,
    nextDueOn: calendarDateSchema.nullish(),
    batchNo: createOptionalTextSchema(40),
    vetName: createOptionalTextSchema(80),
    reminderRepeat: reminderRepeatSchema.nullish().describe('Sets a reminder at 09:00 on nextDueOn.'),
  })
  .meta({ id: 'UpdateVaccinationRequest' });
export type UpdateVaccinationRequest = z.output<typeof updateVaccinationSchema>;

export const createVaccinationSchema = updateVaccinationSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreateVaccinationRequest' });
export type CreateVaccinationRequest = z.output<typeof createVaccinationSchema>;

import { z } from 'zod';
import { createPageSchema } from '../../platform/paging.js';
import { createRequiredTextSchema } from '../../platform/validation/text.schemas.js';
import { vetProfileSchema } from '../vets/vets.schemas.js';

export const vetProfilePageSchema = createPageSchema(vetProfileSchema).meta({ id: 'VetProfilePage' });

export const vetSubmissionSchema = vetProfileSchema
  .extend({
    version: z.string().describe('Changes whenever the vet edits the submitted details.'),
    lastRejectionReason: z
      .string()
      .nullable()
      .describe('Unlike rejectionReason, it outlasts a resubmission.'),
  })
  .meta({ id: 'VetSubmission' });
export type VetSubmission = z.input<typeof vetSubmissionSchema>;

export const verifiedVetQuerySchema = z.object({
  query: createRequiredTextSchema(100).describe(
    'Each word must occur in the name, clinic or licence number.',
  ),
});
export type VerifiedVetQuery = z.output<typeof verifiedVetQuerySchema>;

const expectedVersionSchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/, 'must be the version of a vet submission')
  .optional()
  .describe('The version that the moderator saw. Any other current version gives 409 submission_changed.');

export const verifyVetSchema = z
  .object({ version: expectedVersionSchema })
  .meta({ id: 'VerifyVetRequest' })
  .optional();
export type VerifyVetRequest = z.output<typeof verifyVetSchema>;

export const rejectVetSchema = z
  .object({ reason: createRequiredTextSchema(300), version: expectedVersionSchema })
  .meta({ id: 'RejectVetRequest' });
export type RejectVetRequest = z.output<typeof rejectVetSchema>;

export const revokeVetSchema = rejectVetSchema.omit({ version: true }).meta({ id: 'RevokeVetRequest' });
export type RevokeVetRequest = z.output<typeof revokeVetSchema>;

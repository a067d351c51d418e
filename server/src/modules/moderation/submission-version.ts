import { createHash } from 'node:crypto';
import { saveVetProfileSchema, type VetProfile } from '../vets/vets.schemas.js';

const SUBMITTED_FIELD_NAMES = Object.keys(saveVetProfileSchema.shape);

export function getSubmissionVersion(profile: VetProfile): string {
  return createHash('sha256').update(JSON.stringify(profile, SUBMITTED_FIELD_NAMES)).digest('hex');
}

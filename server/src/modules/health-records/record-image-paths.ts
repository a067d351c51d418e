import type { PetRecord } from './pet-records.schemas.js';

export function listRecordImagePaths({ photos, prescriptions }: PetRecord): string[] {
  return [...photos.map(({ path }) => path), ...prescriptions.flatMap(({ photoPath }) => photoPath ?? [])];
}

import { DAY_MS } from '../../platform/clock.js';
import type { Pet } from '../pets/pets.schemas.js';
import type { PetSnapshot } from './consultations.schemas.js';

/** `today` is the calendar date (YYYY-MM-DD) in the owner's time zone. */
export function createPetSnapshot({ species, birthDate, weightKg }: Pet, today: string): PetSnapshot {
  const ageInDays = birthDate === null ? null : (Date.parse(today) - Date.parse(birthDate)) / DAY_MS;
  return { species, ageInDays, weightKg };
}

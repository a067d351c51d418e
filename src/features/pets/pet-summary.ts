import { joinDetails, speciesLabels } from '@/core/format';
import type { Pet } from '@/core/queries/pets';
import { type CalendarDate, formatDate, formatPetAge } from '@/core/time';

export const sexLabels: Record<Pet['sex'], string> = { male: 'Male', female: 'Female', unknown: 'Unknown' };

/** "Beagle · Male · 4 years 3 months". */
export function formatPetSummary(pet: Pet, today: CalendarDate): string {
  return joinDetails(formatBreed(pet), pet.sex !== 'unknown' && sexLabels[pet.sex], formatAge(pet, today));
}

/** "Beagle · 4 years 3 months". */
export function formatShortPetSummary(pet: Pet, today: CalendarDate): string {
  return joinDetails(formatBreed(pet), formatAge(pet, today));
}

export function formatBirthDate({ birthDate, isBirthDateEstimated }: Pet): string | null {
  if (birthDate === null) return null;
  return isBirthDateEstimated
    ? `Around ${formatDate(birthDate, 'monthYear')}`
    : formatDate(birthDate, 'long');
}

function formatBreed(pet: Pet): string {
  return pet.breed ?? speciesLabels[pet.species];
}

/** A no-break space keeps each number on the line of its unit. */
function formatAge({ birthDate, isBirthDateEstimated }: Pet, today: CalendarDate): string | null {
  return birthDate && formatPetAge(birthDate, today, isBirthDateEstimated).replace(/(\d) /g, '$1\u00a0');
}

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

function formatAge(pet: Pet, today: CalendarDate): string | null {
  return pet.birthDate && formatPetAge(pet.birthDate, today, pet.isBirthDateEstimated);
}

import type { Species } from '@/core/queries/pets';

export const COMMON_VACCINE_NAMES: Record<Species, string[]> = {
  dog: ['DHP', 'Leptospirosis', 'Rabies', 'Kennel cough'],
  cat: ['Cat flu', 'Panleukopenia', 'Feline leukaemia', 'Rabies'],
  rabbit: ['Myxomatosis', 'RHD'],
  bird: ['Polyomavirus', 'Paramyxovirus'],
  fish: [],
  reptile: [],
  other: ['Rabies', 'Distemper', 'Tetanus'],
};

import { formatWeight, speciesLabels } from '@/core/format';
import type { Question } from '@/core/queries/questions';
import { addToDate, formatShortPetAge, getCalendarDate } from '@/core/time';

const MAX_BUTTON_NAME_LENGTH = 20;

type QuestionPet = Pick<Question, 'petSnapshot' | 'createdAt'>;

/** "Cat, 9 years", as on the day of the question. Null for a question without a pet. */
export function formatSpeciesAndAge({ petSnapshot, createdAt }: QuestionPet): string | null {
  if (!petSnapshot) return null;
  const speciesLabel = speciesLabels[petSnapshot.species];
  if (petSnapshot.ageInDays === null) return speciesLabel;

  const askedOn = getCalendarDate(createdAt);
  return `${speciesLabel}, ${formatShortPetAge(addToDate(askedOn, -petSnapshot.ageInDays, 'day'), askedOn)}`;
}

/** "Cat, 9 years, 4.6 kg" */
export function formatPetSnapshot(question: QuestionPet): string | null {
  const speciesAndAge = formatSpeciesAndAge(question);
  const weightKg = question.petSnapshot?.weightKg;
  return weightKg ? `${speciesAndAge}, ${formatWeight(weightKg)}` : speciesAndAge;
}

/**
 * "Dr Amara Okafor" becomes "Dr Okafor". Any other form is unchanged, because its last word may be part of a
 * surname ("van der Berg") or a qualification ("MRCVS").
 */
export function formatShortVetName(name: string): string {
  return name.replace(/^(Dr\.?) \S+ (\S*[^A-Z.])$/, '$1 $2');
}

/** "Book Dr Okafor", unless the name is too long for a button. */
export function formatBookLabel(vetName: string): string {
  const shortName = formatShortVetName(vetName);
  return shortName.length <= MAX_BUTTON_NAME_LENGTH ? `Book ${shortName}` : 'Book this vet';
}

import { formatWeight, speciesLabels } from '@/core/format';
import type { Question } from '@/core/queries/questions';
import { addToDate, formatShortPetAge, getCalendarDate } from '@/core/time';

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

/** "Dr Amara Okafor" becomes "Dr Okafor". A name without the title is unchanged. */
export function formatShortVetName(name: string): string {
  return name.replace(/^(Dr\.?) .* (\S+)$/i, '$1 $2');
}

export const DELETED_ACCOUNT_NAME = 'Former user';

export const speciesLabels = {
  dog: 'Dog',
  cat: 'Cat',
  bird: 'Bird',
  rabbit: 'Rabbit',
  fish: 'Fish',
  reptile: 'Reptile',
  other: 'Other',
};

export const specialtyLabels = {
  general: 'General practice',
  small_animals: 'Small animals',
  birds: 'Birds',
  exotics: 'Exotics',
  livestock: 'Livestock',
  surgery: 'Surgery',
  dermatology: 'Dermatology',
};

export const categoryLabels = {
  nutrition: 'Nutrition',
  vaccination: 'Vaccination',
  behaviour: 'Behaviour',
  grooming: 'Grooming',
  diseases: 'Diseases',
  first_aid: 'First aid',
};

/** Converts a label table to the options of a picker, in declaration order. */
export function listOptions<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  const options = [];
  for (const value in labels) options.push({ value, label: labels[value] });
  return options;
}

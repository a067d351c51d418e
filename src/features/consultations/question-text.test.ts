import { formatBookLabel, formatPetSnapshot, formatShortVetName } from './question-text';

it.each([
  [{ species: 'cat', ageInDays: 3400, weightKg: 4.6 }, 'Cat, 9 years, 4.6 kg'],
  [{ species: 'dog', ageInDays: 160, weightKg: null }, 'Dog, 5 months'],
  [{ species: 'bird', ageInDays: null, weightKg: 0.035 }, 'Bird, 35 g'],
  [null, null],
] as const)('formatPetSnapshot formats %j as %j', (petSnapshot, expectedText) => {
  expect(formatPetSnapshot({ petSnapshot, createdAt: '2027-01-12T09:00:00Z' })).toBe(expectedText);
});

it.each([
  ['Dr Amara Okafor', 'Dr Okafor'],
  ['Dr. Siobhán O’Neill', 'Dr. O’Neill'],
  ['Dr Jan van der Berg', 'Dr Jan van der Berg'],
  ['Dr Amara Okafor MRCVS', 'Dr Amara Okafor MRCVS'],
  ['Dr Okafor MRCVS', 'Dr Okafor MRCVS'],
  ['Dr Okafor', 'Dr Okafor'],
  ['Drew Anne Lee', 'Drew Anne Lee'],
])('formatShortVetName formats %j as %j', (name, expectedName) => {
  expect(formatShortVetName(name)).toBe(expectedName);
});

it.each([
  ['Dr Amara Okafor', 'Book Dr Okafor'],
  ['Dr Amara Okafor BVSc MRCVS', 'Book this vet'],
])('formatBookLabel formats %j as %j', (vetName, expectedLabel) => {
  expect(formatBookLabel(vetName)).toBe(expectedLabel);
});

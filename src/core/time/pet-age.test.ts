import { formatPetAge } from './pet-age';

it.each([
  ['2026-01-15', '2027-03-14', '1 year 1 month'],
  ['2026-01-15', '2027-03-15', '1 year 2 months'],
  ['2025-03-15', '2027-03-15', '2 years'],
  ['2026-10-15', '2027-03-15', '5 months'],
  ['2027-01-31', '2027-02-28', '1 month'],
  ['2027-03-03', '2027-03-15', '12 days'],
])('formats a birth date of %s on %s as "%s"', (birthDate, today, expectedText) => {
  expect(formatPetAge(birthDate, today)).toBe(expectedText);
});

it('keeps only the largest unit of an estimated age', () => {
  expect(formatPetAge('2023-11-01', '2027-03-15', true)).toBe('about 3 years');
});

import { buildVaccination } from '@dev/in-memory-api/routes/pet-records';

import { getVaccinationStatus } from './vaccination-status';

const TODAY = '2027-01-12';

it.each([
  ['2027-01-11', 'Overdue'],
  ['2027-01-12', 'Due today'],
  ['2027-01-13', 'Due tomorrow'],
  ['2027-01-26', 'Due in 14 days'],
  ['2027-01-27', 'Up to date'],
  [null, 'No due date'],
])(`labels nextDueOn %s as "%s" on ${TODAY}`, (nextDueOn, expectedLabel) => {
  const vaccination = buildVaccination({ petId: 'pet', nextDueOn });

  expect(getVaccinationStatus(vaccination, TODAY).label).toBe(expectedLabel);
});

it('does not label a superseded dose as overdue', () => {
  const vaccination = buildVaccination({ petId: 'pet', nextDueOn: '2026-06-01', isSuperseded: true });

  expect(getVaccinationStatus(vaccination, TODAY).label).toBe('Earlier dose');
});

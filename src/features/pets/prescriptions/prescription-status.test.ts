import { buildPrescription } from '@dev/in-memory-api/routes/pet-records';

import { getPrescriptionStatus } from './prescription-status';

it.each([
  ['2027-01-09', 'Starts 10 Jan'],
  ['2027-01-10', 'Day 1 of 10'],
  ['2027-01-19', 'Day 10 of 10'],
  ['2027-01-20', 'Ended'],
])('labels a course from 10 to 19 January on %s as "%s"', (today, expectedLabel) => {
  const prescription = buildPrescription({ petId: 'pet', startOn: '2027-01-10', endOn: '2027-01-19' });

  expect(getPrescriptionStatus(prescription, today).label).toBe(expectedLabel);
});

it('labels a started prescription without endOn as active', () => {
  const prescription = buildPrescription({ petId: 'pet', startOn: '2027-01-10', endOn: null });

  expect(getPrescriptionStatus(prescription, '2030-01-01').label).toBe('Active');
});

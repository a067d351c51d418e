import { buildPrescription, buildVaccination } from '@dev/in-memory-api/routes/pet-records';
import { buildPet } from '@dev/in-memory-api/routes/pets';
import { buildSharedRecord } from '@dev/in-memory-api/routes/record-access';

import { renderHealthSummary } from './document';

const TODAY = '2027-01-12';
const OWNER = { name: 'Maya Rossi', phone: null };

it("escapes users' text in every field", () => {
  const text = '<script>';
  const pet = buildPet({ name: text, breed: text, allergies: text, microchipNo: text, notes: text });
  const record = buildSharedRecord({
    pet,
    weights: [{ id: 'weight-1', measuredOn: TODAY, weightKg: 4.5, vetName: text }],
    vaccinations: [buildVaccination({ petId: pet.id, name: text, batchNo: text, vetName: text })],
    prescriptions: [
      buildPrescription({ petId: pet.id, drug: text, dose: text, frequency: text, prescribedBy: text }),
    ],
  });

  expect(renderHealthSummary(record, { name: text, phone: text }, TODAY)).not.toContain(text);
});

it('lists an ended prescription apart from the current ones', () => {
  const prescriptions = [
    buildPrescription({ petId: 'pet-1', drug: 'Ear drops', endOn: '2027-01-11' }),
    buildPrescription({ petId: 'pet-1', drug: 'Meloxicam', endOn: TODAY }),
  ];

  const markup = renderHealthSummary(buildSharedRecord({ prescriptions }), OWNER, TODAY);

  expect(markup).toMatch(/Current medication.*Meloxicam.*Past medication.*Ear drops/s);
});

it('marks past medication in the table head, which repeats on each page', () => {
  const prescriptions = [buildPrescription({ petId: 'pet-1', endOn: '2027-01-11' })];

  const markup = renderHealthSummary(buildSharedRecord({ prescriptions }), OWNER, TODAY);

  expect(markup).toContain('<th>Past medicine</th>');
});

it('states that no allergy is recorded', () => {
  expect(renderHealthSummary(buildSharedRecord(), OWNER, TODAY)).toMatch(
    /Allergies:<\/strong>\s+none recorded/,
  );
});

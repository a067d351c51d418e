import { screen } from '@testing-library/react-native';

import { buildVaccination } from '@dev/in-memory-api/routes/pet-records';
import { buildPet } from '@dev/in-memory-api/routes/pets';
import { buildReminder } from '@dev/in-memory-api/routes/reminders';
import { buildVet } from '@dev/in-memory-api/routes/vets';
import { buildOwnerAccount, createInMemoryApi, pressButton, renderApp } from '@dev/testing';

async function renderWithDueVaccination(url: string) {
  const api = createInMemoryApi();
  api.pets.push(buildPet(), buildPet({ id: 'miso', name: 'Miso' }));
  api.petRecords.vaccinations.push(
    buildVaccination({ id: 'rabies', petId: 'miso', nextDueOn: '2027-01-18' }),
  );
  api.reminders.push(buildReminder({ id: 'booster', petId: 'miso', sourceVaccinationId: 'rabies' }));
  api.vets.push(buildVet({ name: 'Dr Priya Nair', isSaved: true }), buildVet({ name: 'Dr Tomas Lind' }));
  return renderApp({ url, api, account: buildOwnerAccount(), now: '2027-01-12T09:00:00Z' });
}

it.each([
  ['a saved vet', /Dr Priya Nair/],
  ['a nearby vet', /Dr Tomas Lind/],
])('fills in the pet and the reason when booking %s', async (_description, vetName) => {
  await renderWithDueVaccination('/pets/miso');

  await pressButton('Book Rabies');
  await pressButton(vetName);

  expect(screen.getByRole('radio', { name: 'Miso' })).toBeChecked();
  expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Vaccination: Rabies');
});

it("opens from the vaccination's reminder", async () => {
  const { getPathname } = await renderWithDueVaccination('/reminders/booster');

  await pressButton(/Book the vaccination/);

  expect(getPathname()).toBe('/pets/miso/book/rabies');
});

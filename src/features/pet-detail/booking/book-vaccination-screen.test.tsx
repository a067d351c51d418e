import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildVaccination } from '@dev/in-memory-api/routes/pet-records';
import { buildPet } from '@dev/in-memory-api/routes/pets';
import { buildReminder } from '@dev/in-memory-api/routes/reminders';
import { buildVet, type VetRecord } from '@dev/in-memory-api/routes/vets';
import { buildOwnerAccount, createInMemoryApi, pressButton, renderApp } from '@dev/testing';

function renderWithDueVaccination(url: string, vets: VetRecord[] = []) {
  const api = createInMemoryApi();
  api.pets.push(buildPet(), buildPet({ id: 'miso', name: 'Miso' }));
  api.petRecords.vaccinations.push(
    buildVaccination({ id: 'rabies', petId: 'miso', nextDueOn: '2027-01-18' }),
  );
  api.reminders.push(buildReminder({ id: 'booster', petId: 'miso', sourceVaccinationId: 'rabies' }));
  api.vets.push(...vets);
  return renderApp({ url, api, account: buildOwnerAccount(), now: '2027-01-12T09:00:00Z' });
}

it.each([
  ['a saved vet', /Dr Priya Nair/],
  ['a nearby vet', /Dr Tomas Lind/],
])('fills in the pet and the reason when booking %s', async (_description, vetName) => {
  const vets = [buildVet({ name: 'Dr Priya Nair', isSaved: true }), buildVet({ name: 'Dr Tomas Lind' })];
  await renderWithDueVaccination('/pets/miso', vets);

  await pressButton('Book Rabies');
  await pressButton(vetName);

  expect(screen.getByRole('radio', { name: 'Miso' })).toBeChecked();
  expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Vaccination: Rabies');
});

it('loads the second page of nearby vets', async () => {
  const firstPage = Array.from({ length: 20 }, () => buildVet());
  await renderWithDueVaccination('/pets/miso/book/rabies', [
    ...firstPage,
    buildVet({ name: 'Dr Tomas Lind' }),
  ]);

  await pressButton('Show more vets');

  expect(screen.getByText('Dr Tomas Lind')).toBeOnTheScreen();
});

it('applies a change of city to the mounted Vets tab', async () => {
  await renderWithDueVaccination('/vets');
  act(() => router.navigate('/pets/miso/book/rabies'));

  await pressButton('Change the search area');
  await pressButton(/Your city/);
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Search area, Bristol/ })).toBeOnTheScreen();
});

it("opens from the vaccination's reminder", async () => {
  const { getPathname } = await renderWithDueVaccination('/reminders/booster');

  await pressButton(/Book the vaccination/);

  expect(getPathname()).toBe('/pets/miso/book/rabies');
});

it('links to the health record when the vaccination no longer exists', async () => {
  const { getPathname } = await renderWithDueVaccination('/pets/miso/book/deleted');

  await pressButton('Open the health record');

  expect(getPathname()).toBe('/pets/miso');
});

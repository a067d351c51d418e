import { screen, type userEvent } from '@testing-library/react-native';

import { buildPet } from '@dev/in-memory-api/routes/pets';
import { pressButton } from '@dev/testing';
import { renderVetBookingRoute } from '@dev/testing/render-vet-booking-route';

type User = ReturnType<typeof userEvent.setup>;

async function addVaccination(user: User, name: string) {
  await pressButton('Add a vaccination');
  await user.press(screen.getByRole('radio', { name }));
  await pressButton('Add to summary');
}

it('completes the booking without a summary when the form is blank', async () => {
  const { api } = await renderVetBookingRoute('/complete');

  await pressButton('Complete visit');

  expect(api.bookings).toMatchObject([{ status: 'completed' }]);
  expect(api.visitSummaries).toEqual([]);
});

it('sends a weight that was typed with a decimal comma', async () => {
  const { user, api } = await renderVetBookingRoute('/complete');

  await user.paste(screen.getByLabelText('Weight (optional)'), '12,4');
  await pressButton('Complete visit');

  expect(api.visitSummaries).toMatchObject([{ weightKg: 12.4 }]);
});

it('replaces a vaccination that is edited', async () => {
  const { user, api } = await renderVetBookingRoute('/complete');
  await addVaccination(user, 'Rabies');

  await user.press(screen.getByText('Rabies'));
  await user.press(screen.getByRole('radio', { name: '1 year' }));
  await pressButton('Save changes');
  await pressButton('Complete visit');

  expect(api.visitSummaries).toMatchObject([{ vaccinations: [{ name: 'Rabies', nextDueOn: '2028-01-13' }] }]);
});

it('omits a vaccination that is removed', async () => {
  const { user, api } = await renderVetBookingRoute('/complete');
  await addVaccination(user, 'Rabies');
  await addVaccination(user, 'DHP');

  await pressButton('Remove vaccination 1');
  await pressButton('Complete visit');

  expect(api.visitSummaries).toMatchObject([{ vaccinations: [{ name: 'DHP' }] }]);
});

it("shows the pet's allergies while the vet writes a prescription", async () => {
  await renderVetBookingRoute('/complete', {
    record: { pet: buildPet({ allergies: 'penicillin' }) },
  });

  await pressButton('Add a prescription');

  expect(screen.getByText(/penicillin/)).toBeOnTheScreen();
});

it('refuses a prescription without a dose', async () => {
  await renderVetBookingRoute('/complete');
  await pressButton('Add a prescription');

  await pressButton('Add to summary');

  expect(screen.getByText('Enter the dose, such as 1 tablet.')).toBeOnTheScreen();
});

it('keeps the note when completing fails offline', async () => {
  const { user, setOnline } = await renderVetBookingRoute('/complete');
  await setOnline(false);

  await user.paste(screen.getByLabelText('Note for the owner (optional)'), 'A mild strain');
  await pressButton('Complete visit');

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A mild strain')).toBeOnTheScreen();
});

it('refuses a blank summary for a booking that is already completed', async () => {
  await renderVetBookingRoute('/complete', { booking: { status: 'completed' } });

  await pressButton('Send summary');

  expect(screen.getByText('Write a note, or add something below.')).toBeOnTheScreen();
});

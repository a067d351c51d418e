import { type Actors, expect, test, uploadPhoto } from './support';
import { createAcceptedBooking, transitionBooking } from './support/bookings';

async function createBookingWithRecords(actors: Actors) {
  const vet = await actors.createVerifiedVet();
  const owner = await actors.createOwnerWithPet();
  const params = { path: { id: owner.pet.id } };
  await owner.api.POST('/pets/{id}/photos', { params, body: { path: await uploadPhoto(owner, 'pet') } });
  await owner.api.POST('/pets/{id}/vaccinations', {
    params,
    body: { name: 'Rabies', givenOn: '2026-06-01' },
  });
  await owner.api.POST('/pets/{id}/prescriptions', {
    params,
    body: { drug: 'Meloxicam', dose: '1.5 ml', frequency: 'Once a day', startOn: '2027-04-01' },
  });
  return { vet, owner, booking: await createAcceptedBooking(owner, vet) };
}

test("the booked vet reads the pet's records and photos, and cannot change them", async ({
  actors,
  openApp,
}) => {
  const { vet, booking } = await createBookingWithRecords(actors);

  const page = await openApp(vet, `/visits/${booking.id}`);

  await expect(page.getByRole('button', { name: /^Meloxicam/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo 1' }).locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  const editButtons = page.getByRole('button', { name: /^(Add|Edit|Delete|Remove)/ });
  await expect(editButtons).toHaveCount(0);
  await page.getByRole('button', { name: /^Rabies/ }).click();
  await expect(page.getByRole('dialog', { name: 'Rabies' })).toContainText('1 Jun 2026');
  await expect(editButtons).toHaveCount(0);
});

test('the records are gone 8 days after completion', async ({ actors, openApp, server }) => {
  const { vet, booking } = await createBookingWithRecords(actors);
  await server.setTime(booking.endsAt);
  await transitionBooking(vet, booking.id, 'completed');
  const page = await openApp(vet, `/visits/${booking.id}`);
  const recordRows = page.getByRole('button', { name: /^(Rabies|Meloxicam|Photo 1)/ });
  await expect(recordRows).toHaveCount(3);

  await server.advanceClock({ days: 8 });
  await page.reload();

  await expect(page.getByText('A record is shared until 7 days after the visit is completed.')).toBeVisible();
  await expect(recordRows).toHaveCount(0);
});

test('the owner sees who can read the record, until when, and when they opened it', async ({
  actors,
  openApp,
  server,
}) => {
  const { vet, owner, booking } = await createBookingWithRecords(actors);
  await vet.api.GET('/bookings/{id}/pet-record', { params: { path: { id: booking.id } } });
  await server.advanceClock({ hours: 2 });

  const page = await openApp(owner, `/pets/${owner.pet.id}`);

  const readerRow = page.getByRole('button', { name: vet.name });
  await expect(readerRow).toContainText('Until Tue 13 Apr, 10:30');
  await expect(readerRow).toContainText('Last opened 2 h ago');
});

import { expect, test } from './support';
import type { Actor } from './support/actors';
import { createCompletedBooking } from './support/bookings';

function postReview(owner: Actor, bookingId: string, stars: number) {
  return owner.api.POST('/bookings/{id}/review', { params: { path: { id: bookingId } }, body: { stars } });
}

test("ratings of 5 and 4 show as 4.5 (2) on the vet's profile", async ({ actors, openApp, server }) => {
  const vet = await actors.createVerifiedVet();
  const firstOwner = await actors.createOwnerWithPet();
  const secondOwner = await actors.createOwnerWithPet();
  const firstBooking = await createCompletedBooking(server, firstOwner, vet);
  await createCompletedBooking(server, secondOwner, vet, '2027-04-07T09:00:00.000Z');
  await postReview(firstOwner, firstBooking.id, 5);
  const page = await openApp(secondOwner, `/vets/${vet.id}`);

  await page.getByRole('button', { name: 'Rate your visit' }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('button', { name: 'Post review' }).click();

  await expect(page.getByText('4.5 (2)').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rate your visit' })).toHaveCount(0);
});

test('a second rating of the same booking is refused', async ({ actors, openApp, server }) => {
  const vet = await actors.createVerifiedVet();
  const owner = await actors.createOwnerWithPet();
  const booking = await createCompletedBooking(server, owner, vet);
  const page = await openApp(owner, `/bookings/${booking.id}/review`);
  await page.getByRole('radio', { name: '1 star' }).click();
  await postReview(owner, booking.id, 5);

  await page.getByRole('button', { name: 'Post review' }).click();

  await expect(page.getByText('You rated this visit 5 out of 5')).toBeVisible();
});

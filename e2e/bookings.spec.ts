import { json } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import { expect, readData, test } from './support';
import { createAcceptedBooking, requestBooking, transitionBooking, TUESDAY_10_AM } from './support/bookings';

function submitTuesdayRequest(page: Page) {
  return page.getByRole('button', { name: 'Request Tue 6 Apr, 10:00' }).click();
}

test('an owner with one pet books in 3 taps from Home', async ({ actors, openApp }) => {
  await actors.createVerifiedVet();
  const page = await openApp(await actors.createOwnerWithPet());

  await page.getByRole('tab', { name: 'Vets' }).click();
  await page.getByRole('button', { name: 'Book Mon 5 Apr, 10:00 with Dr Amara Okafor' }).click();
  await page.getByRole('button', { name: 'Request Mon 5 Apr, 10:00' }).click();

  await expect(page.getByText('Waiting for the vet')).toBeVisible();
});

test('the second owner to confirm a slot sees "Slot just taken"', async ({ actors, openApp }) => {
  const vet = await actors.createVerifiedVet();
  const url = `/book/${vet.id}?startsAt=${TUESDAY_10_AM}`;
  const firstPage = await openApp(await actors.createOwnerWithPet(), url);
  const secondPage = await openApp(await actors.createOwnerWithPet(), url);
  await expect(secondPage.getByRole('radio', { name: '10:00' })).toBeChecked();

  await submitTuesdayRequest(firstPage);
  await expect(firstPage.getByText('Waiting for the vet')).toBeVisible();
  await submitTuesdayRequest(secondPage);

  await expect(secondPage.getByText('Slot just taken')).toBeVisible();
  await expect(secondPage.getByRole('radio', { name: '10:00' })).toBeHidden();
});

test('a retry after a lost response opens the same booking', async ({ actors, openApp, server }) => {
  const vet = await actors.createVerifiedVet();
  const owner = await actors.createOwnerWithPet();
  const page = await openApp(owner, `/book/${vet.id}?startsAt=${TUESDAY_10_AM}`);
  await page.route(`${server.apiUrl}/bookings`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await submitTuesdayRequest(page);
  await expect(page.getByText("You're offline.")).toBeVisible();

  await submitTuesdayRequest(page);

  await expect(page.getByText('Waiting for the vet')).toBeVisible();
  expect((await readData(owner.api.GET('/bookings'))).items).toHaveLength(1);
});

test("the owner's open screen changes without a touch when the vet accepts", async ({ actors, openApp }) => {
  const vet = await actors.createVerifiedVet();
  const owner = await actors.createOwnerWithPet();
  const booking = await requestBooking(owner, vet);
  const page = await openApp(owner, `/bookings/${booking.id}`);
  await expect(page.getByText('Waiting for the vet')).toBeVisible();

  await transitionBooking(vet, booking.id, 'accepted');

  await expect(page.getByText('Vet confirmed')).toBeVisible();
});

test('a vet with auto-accept confirms a booking at once', async ({ actors, openApp }) => {
  const vet = await actors.createVerifiedVet();
  await vet.api.PUT('/me/vet-profile/auto-accept', { body: { isEnabled: true } });
  const page = await openApp(await actors.createOwnerWithPet(), `/book/${vet.id}?startsAt=${TUESDAY_10_AM}`);
  await expect(page.getByText('Instant confirmation')).toBeVisible();

  await page.getByRole('button', { name: 'Book Tue 6 Apr, 10:00' }).click();

  await expect(page.getByText('Vet confirmed')).toBeVisible();
});

test('an expired request offers other slots', async ({ actors, openApp, server }) => {
  const owner = await actors.createOwnerWithPet();
  const booking = await requestBooking(owner, await actors.createVerifiedVet());
  await server.advanceClock({ hours: 24 });
  const page = await openApp(owner, `/bookings/${booking.id}`);
  await expect(page.getByText("The vet didn't reply in time")).toBeVisible();

  await page.getByRole('button', { name: 'Wed 7 Apr, 09:00' }).click();
  await page.getByRole('button', { name: 'Request Wed 7 Apr, 09:00' }).click();

  await expect(page.getByText('Waiting for the vet')).toBeVisible();
});

test('an owner reschedules a confirmed booking', async ({ actors, openApp }) => {
  const owner = await actors.createOwnerWithPet();
  const booking = await createAcceptedBooking(owner, await actors.createVerifiedVet());
  const page = await openApp(owner, `/bookings/${booking.id}`);

  await page.getByRole('button', { name: 'Reschedule' }).click();
  await page.getByRole('radio', { name: /^Thu 8/ }).click();
  await page.getByRole('radio', { name: '14:00' }).click();
  await page.getByRole('button', { name: 'Move to Thu 8 Apr, 14:00' }).click();

  await expect(page.getByText('Moved from Tue 6 Apr, 10:00')).toBeVisible();
  await expect(page.getByText('Thu 8 Apr, 14:00', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('an owner adds a booking to the calendar', async ({ actors, openApp }) => {
  const owner = await actors.createOwnerWithPet();
  const booking = await createAcceptedBooking(owner, await actors.createVerifiedVet());
  const page = await openApp(owner, `/bookings/${booking.id}`);
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Add to calendar' }).click();

  expect(await json(await (await download).createReadStream())).toEqual({
    title: "Biscuit's visit with Dr Amara Okafor",
    startsAt: TUESDAY_10_AM,
    endsAt: '2027-04-06T09:30:00.000Z',
    location: 'Harbourside Vets, 12 Canons Road, Bristol',
  });
});

import { act, screen } from '@testing-library/react-native';

import { buildPermissions } from '@dev/in-memory-api/routes/bookings';
import { buildPrescription, buildVaccination } from '@dev/in-memory-api/routes/pet-records';
import { buildPet } from '@dev/in-memory-api/routes/pets';
import { pressButton, readStoredText } from '@dev/testing';
import { renderVetBookingRoute } from '@dev/testing/render-vet-booking-route';

const pet = buildPet({ allergies: 'penicillin' });
const record = {
  pet,
  vaccinations: [buildVaccination({ petId: pet.id, name: 'Rabies' })],
  prescriptions: [buildPrescription({ petId: pet.id, drug: 'Meloxicam' })],
  photos: [{ id: 'photo-1', path: 'wound.jpg', sortOrder: 0 }],
};

describe('the record', () => {
  it("shows the pet's allergies", async () => {
    await renderVetBookingRoute('', { record });

    expect(screen.getByText(/penicillin/)).toBeOnTheScreen();
  });

  it('states that no allergies are recorded', async () => {
    await renderVetBookingRoute('', { record: { pet: buildPet({ allergies: null }) } });

    expect(screen.getByText('No allergies recorded')).toBeOnTheScreen();
  });

  it('opens a vaccination without Edit and Delete', async () => {
    const { user } = await renderVetBookingRoute('', { record });

    await user.press(screen.getByText('Rabies'));

    expect(screen.getByText('Given on')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
  });

  it('is not written to the device, unlike the booking', async () => {
    const { device } = await renderVetBookingRoute('', {
      record,
      booking: { status: 'completed', reason: 'Limping' },
      summary: { note: 'A mild strain' },
    });

    const storedText = await readStoredText(device);

    expect(storedText).toContain('Limping');
    expect(storedText).not.toMatch(/penicillin|Rabies|Meloxicam|wound\.jpg|A mild strain/);
  });

  it('is replaced by an allergy warning after a restart without a connection', async () => {
    const booking = { pet: { ...pet, hasAllergies: true } };
    const { setOnline, restartApp, getPathname } = await renderVetBookingRoute('', { record, booking });
    await setOnline(false);

    await restartApp(getPathname());

    expect(screen.getByText(/Load the record to see which/)).toBeOnTheScreen();
  });

  it('is not requested again after a transition ends the access', async () => {
    const { api } = await renderVetBookingRoute('', { record });

    await pressButton('No-show');
    await pressButton('Mark as no-show');

    expect(api.recordAccess.recordRequestCount).toBe(1);
  });

  it('closes when the access window ends while the phone is offline', async () => {
    const { setOnline } = await renderVetBookingRoute('', {
      record,
      booking: { recordAccessEndsAt: '2027-01-13T11:00:20.000Z' },
    });
    await setOnline(false);

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.queryByText(/penicillin/)).not.toBeOnTheScreen();
    expect(screen.getByText('A record is shared until 7 days after the visit ends.')).toBeOnTheScreen();
  });
});

describe('the booking', () => {
  it('is confirmed by Accept', async () => {
    const permissions = buildPermissions({ canAccept: true, canDecline: true });
    await renderVetBookingRoute('', { booking: { status: 'requested', permissions } });

    await pressButton('Accept');

    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  });

  it('is declined with a reason', async () => {
    const permissions = buildPermissions({ canDecline: true });
    const { user, api } = await renderVetBookingRoute('', { booking: { status: 'requested', permissions } });

    await pressButton('Decline');
    await user.paste(screen.getByLabelText('Reason'), 'In surgery');
    await pressButton('Decline request');

    expect(api.bookings).toMatchObject([{ status: 'declined', declineReason: 'In surgery' }]);
  });

  it('is cancelled from the menu', async () => {
    const { user, api } = await renderVetBookingRoute('', {
      booking: { permissions: buildPermissions({ canCancel: true }) },
    });

    await pressButton('More options');
    await user.press(screen.getByRole('menuitem', { name: 'Cancel booking' }));
    await pressButton('Cancel booking');

    expect(api.bookings).toMatchObject([{ status: 'cancelled' }]);
  });

  it('offers a call to the owner after the cancellation cutoff', async () => {
    const { device } = await renderVetBookingRoute('', {
      booking: { permissions: buildPermissions() },
    });

    await pressButton('Call the owner');

    expect(device.links.callPhoneNumber).toHaveBeenCalledWith('07700 900123');
  });

  it('closes the record after a confirmed no-show', async () => {
    await renderVetBookingRoute('', { record });

    await pressButton('No-show');
    await pressButton('Mark as no-show');

    expect(screen.getByText(/The visit didn't go ahead/)).toBeOnTheScreen();
  });

  it('is completed without the summary form when the record is closed', async () => {
    const { api } = await renderVetBookingRoute('', { booking: { recordAccessEndsAt: null } });

    await pressButton('Mark completed');
    expect(screen.getByText('Complete this visit?')).toBeOnTheScreen();
    await pressButton('Complete visit');

    expect(api.bookings).toMatchObject([{ status: 'completed' }]);
  });

  it('shows the time that the owner moved it from', async () => {
    await renderVetBookingRoute('', { booking: { rescheduledFromStartsAt: '2027-01-12T09:00:00.000Z' } });

    expect(screen.getByText('Was Tue 12 Jan, 09:00')).toBeOnTheScreen();
  });
});

it('shows a deleted owner as "Former user", without initials', async () => {
  await renderVetBookingRoute('', { booking: { owner: null, ownerId: null } });

  expect(screen.getByText('Former user')).toBeOnTheScreen();
  expect(screen.queryByText('FU', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

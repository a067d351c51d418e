import { describe, expect, it } from 'vitest';
import { createTestModerator } from '../support/accounts.js';
import {
  setUpAcceptedBooking,
  setUpEndedBooking,
  setUpRequestedBooking,
  transitionBooking,
} from '../support/bookings.js';
import { addTestPrescription, addTestVaccination } from '../support/health-records.js';
import { addTestPhoto } from '../support/pets.js';
import { openPetRecord } from '../support/record-access.js';
import { useTestServer } from '../support/use-test-server.js';
import { changeVetProfile, createVerifiedVet } from '../support/vets.js';

const server = await useTestServer();

describe('GET /bookings/{id}/pet-record', () => {
  it("returns the booked pet's whole record", async () => {
    const { vet, owner, booking } = await setUpRequestedBooking(server, {
      allergies: 'penicillin',
      weightKg: 12.4,
    });
    const photo = await addTestPhoto(owner, owner.pet.id);
    const vaccination = await addTestVaccination(owner, owner.pet.id);
    const prescription = await addTestPrescription(owner, owner.pet.id);

    const response = await openPetRecord(vet, booking.id);

    expect(response.body).toMatchObject({
      pet: { id: owner.pet.id, allergies: 'penicillin' },
      weights: [{ weightKg: 12.4 }],
      photos: [photo],
      vaccinations: [vaccination],
      prescriptions: [prescription],
    });
  });

  it('includes the dose log of a medication course', async () => {
    const { vet, owner, booking } = await setUpAcceptedBooking(server);
    await addTestPrescription(owner, owner.pet.id, { endOn: '2027-04-05', doseTimes: ['20:00'] });
    server.clock.setTime(booking.startsAt);

    const response = await openPetRecord(vet, booking.id);

    expect(response.body.doseLogs).toMatchObject([{ drug: 'Meloxicam', doses: [{ status: 'missed' }] }]);
  });

  it('returns 404 to another vet', async () => {
    const { booking } = await setUpAcceptedBooking(server);

    expect(await openPetRecord(await createVerifiedVet(server), booking.id)).toMatchObject({ status: 404 });
  });
});

describe('the access window', () => {
  it.each([
    ['2027-04-06T06:59:59Z', 200],
    ['2027-04-06T07:00:00Z', 404],
  ])('of a request ends at its expiry: %s gives %i', async (time, status) => {
    server.clock.setTime('2027-04-05T07:00:00Z');
    const { vet, booking } = await setUpRequestedBooking(server);

    server.clock.setTime(time);

    expect(await openPetRecord(vet, booking.id)).toMatchObject({ status });
  });

  it.each([
    ['2027-04-13T08:29:59Z', 200],
    ['2027-04-13T08:30:00Z', 404],
  ])('of an accepted booking ends 7 days after endsAt: %s gives %i', async (time, status) => {
    const { vet, booking } = await setUpAcceptedBooking(server);

    server.clock.setTime(time);

    expect(await openPetRecord(vet, booking.id)).toMatchObject({ status });
  });

  it.each([
    ['2027-04-15T11:59:59Z', 200],
    ['2027-04-15T12:00:00Z', 404],
  ])('of a completed booking ends 7 days after completedAt: %s gives %i', async (time, status) => {
    const { vet, booking } = await setUpAcceptedBooking(server);
    server.clock.setTime('2027-04-08T12:00:00Z');
    await transitionBooking(vet, booking.id, 'completed');

    server.clock.setTime(time);

    expect(await openPetRecord(vet, booking.id)).toMatchObject({ status });
  });

  it('ends when the vet declines', async () => {
    const { vet, booking } = await setUpRequestedBooking(server);

    await transitionBooking(vet, booking.id, 'declined', 'In surgery');

    expect(await openPetRecord(vet, booking.id)).toMatchObject({ status: 404 });
  });

  it('ends when the owner cancels', async () => {
    const { vet, owner, booking } = await setUpAcceptedBooking(server);

    await transitionBooking(owner, booking.id, 'cancelled');

    expect(await openPetRecord(vet, booking.id)).toMatchObject({ status: 404 });
  });

  it('ends with a no-show', async () => {
    const { vet, booking } = await setUpEndedBooking(server);

    await transitionBooking(vet, booking.id, 'no_show');

    expect(await openPetRecord(vet, booking.id)).toMatchObject({ status: 404 });
  });

  it("of a past booking ends when the vet's verification is revoked", async () => {
    const { vet, booking } = await setUpEndedBooking(server);
    const moderator = await createTestModerator(server);

    await moderator.post(`/moderation/vets/${vet.id}/revoke`, { reason: 'The licence has lapsed.' });

    expect(await openPetRecord(vet, booking.id)).toMatchObject({ status: 404 });
  });

  it('stays open while a changed licence is pending', async () => {
    const { vet, booking } = await setUpAcceptedBooking(server);

    await changeVetProfile(vet, { licenceNo: 'RCVS 7099999' });

    expect(await openPetRecord(vet, booking.id)).toMatchObject({ status: 200 });
  });

  it('ends when a changed licence is rejected', async () => {
    const { vet, booking } = await setUpAcceptedBooking(server);
    const moderator = await createTestModerator(server);
    await changeVetProfile(vet, { licenceNo: 'RCVS 7099999' });

    await moderator.post(`/moderation/vets/${vet.id}/reject`, { reason: 'The number is not registered.' });

    expect(await openPetRecord(vet, booking.id)).toMatchObject({ status: 404 });
  });
});

import { describe, expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import { setUpEndedBooking } from '../support/bookings.js';
import { addTestVaccination, getPetRecord } from '../support/health-records.js';
import { listReminders } from '../support/reminders.js';
import { useTestServer } from '../support/use-test-server.js';
import { applySummary, setUpBookingWithSummary } from '../support/visit-summaries.js';

const server = await useTestServer();

describe('POST /bookings/{id}/summary/apply', () => {
  it("adds each entry with the visit's date and the vet's name", async () => {
    const { vet, owner, booking } = await setUpBookingWithSummary(server);
    server.clock.setTime('2027-05-01T08:00:00Z');

    await applySummary(owner, booking.id);

    expect(await getPetRecord(owner, owner.pet.id)).toMatchObject({
      weights: [{ weightKg: 12.4, measuredOn: '2027-04-06', vetName: vet.name }],
      vaccinations: [{ name: 'Rabies', batchNo: 'K7731', givenOn: '2027-04-06', vetName: vet.name }],
      prescriptions: [{ drug: 'Meloxicam', startOn: '2027-04-06', prescribedBy: vet.name }],
    });
  });

  it("replaces the earlier dose's reminder with one for the next due date", async () => {
    const { owner, booking } = await setUpBookingWithSummary(server);
    await addTestVaccination(owner, owner.pet.id, { nextDueOn: '2027-04-10', reminderRepeat: 'yearly' });

    await applySummary(owner, booking.id);

    expect(await listReminders(owner)).toMatchObject([
      { status: 'cancelled', dueAt: '2027-04-10T07:00:00.000Z' },
      { status: 'active', dueAt: '2028-04-06T07:00:00.000Z' },
    ]);
  });

  it('adds the entries once for concurrent requests', async () => {
    const { owner, booking } = await setUpBookingWithSummary(server);

    const responses = await Promise.all([applySummary(owner, booking.id), applySummary(owner, booking.id)]);

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect((await getPetRecord(owner, owner.pet.id)).vaccinations).toHaveLength(1);
  });

  it("uses the owner's date when the clinic's zone is a day ahead", async () => {
    const { owner, booking } = await setUpBookingWithSummary(server);
    await owner.patch('/me', { timeZone: 'Pacific/Honolulu' });

    await applySummary(owner, booking.id);

    expect(await getPetRecord(owner, owner.pet.id)).toMatchObject({
      vaccinations: [{ givenOn: '2027-04-05' }],
    });
  });

  it("names no vet after the vet's account is deleted", async () => {
    const { vet, owner, booking } = await setUpBookingWithSummary(server);
    await vet.delete('/me');

    await applySummary(owner, booking.id);

    expect((await getPetRecord(owner, owner.pet.id)).vaccinations).toMatchObject([{ vetName: null }]);
  });

  it('returns 404 when the booking has no summary', async () => {
    const { owner, booking } = await setUpEndedBooking(server);

    expect(await applySummary(owner, booking.id)).toMatchObject({ status: 404 });
  });

  it('returns 404 to another owner', async () => {
    const { booking } = await setUpBookingWithSummary(server);

    expect(await applySummary(await createTestOwner(server), booking.id)).toMatchObject({ status: 404 });
  });

  it('returns 403 to the vet', async () => {
    const { vet, booking } = await setUpBookingWithSummary(server);

    expect(await applySummary(vet, booking.id)).toMatchObject({ status: 403 });
  });
});

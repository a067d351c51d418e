import { describe, expect, it } from 'vitest';
import { getSuccessBody } from '../support/api-client.js';
import { addTestPrescription, addTestVaccination, getPetRecord } from '../support/health-records.js';
import { uploadTestImage } from '../support/images.js';
import { listReminders } from '../support/reminders.js';
import { useTestServer } from '../support/use-test-server.js';
import { applySummary, setUpBookingWithSummary } from '../support/visit-summaries.js';

const server = await useTestServer();
const VISITED_ON = '2027-04-06';

describe("a stored vaccination of the summary's vaccine and date", () => {
  it("takes the vet's values, whatever the case of its name", async () => {
    const { vet, owner, booking } = await setUpBookingWithSummary(server);
    const { id } = await addTestVaccination(owner, owner.pet.id, { name: 'rabies', givenOn: VISITED_ON });

    await applySummary(owner, booking.id);

    expect((await getPetRecord(owner, owner.pet.id)).vaccinations).toMatchObject([
      { id, name: 'Rabies', nextDueOn: '2028-04-06', batchNo: 'K7731', vetName: vet.name },
    ]);
  });

  it('keeps the fields that the vet left blank', async () => {
    const { vet, owner, booking } = await setUpBookingWithSummary(server, {
      vaccinations: [{ name: 'Rabies' }],
    });
    const fields = { givenOn: VISITED_ON, nextDueOn: '2030-04-06', batchNo: 'A214', reminderRepeat: null };
    await addTestVaccination(owner, owner.pet.id, fields);

    await applySummary(owner, booking.id);

    expect((await getPetRecord(owner, owner.pet.id)).vaccinations).toMatchObject([
      { ...fields, vetName: vet.name },
    ]);
  });

  it("keeps its reminder, which moves to the vet's due date", async () => {
    const { owner, booking } = await setUpBookingWithSummary(server);
    await addTestVaccination(owner, owner.pet.id, {
      givenOn: VISITED_ON,
      nextDueOn: '2030-04-06',
      reminderRepeat: 'none',
    });

    await applySummary(owner, booking.id);

    expect(await listReminders(owner)).toMatchObject([{ dueAt: '2028-04-06T07:00:00.000Z', repeat: 'none' }]);
  });
});

describe("a stored prescription of the summary's drug", () => {
  it("takes the vet's values, whatever the case of its drug", async () => {
    const { vet, owner, booking } = await setUpBookingWithSummary(server);
    const { id } = await addTestPrescription(owner, owner.pet.id, {
      drug: 'meloxicam',
      dose: '15 ml',
      startOn: VISITED_ON,
    });

    await applySummary(owner, booking.id);

    expect((await getPetRecord(owner, owner.pet.id)).prescriptions).toMatchObject([
      { id, drug: 'Meloxicam', dose: '1.5 ml', endOn: '2027-04-15', prescribedBy: vet.name },
    ]);
  });

  it('keeps its photo and dose times', async () => {
    const { vet, owner, booking } = await setUpBookingWithSummary(server);
    const photoPath = await uploadTestImage(owner, 'prescription');
    const fields = { startOn: VISITED_ON, doseTimes: ['20:00'], photoPath };
    await addTestPrescription(owner, owner.pet.id, fields);

    await applySummary(owner, booking.id);

    expect((await getPetRecord(owner, owner.pet.id)).prescriptions).toMatchObject([
      { ...fields, prescribedBy: vet.name },
    ]);
  });

  it('merges with the entry of its own dose when the summary lists two doses', async () => {
    const prescriptions = [
      { drug: 'Meloxicam', dose: '3 ml', frequency: 'Once', endOn: VISITED_ON },
      { drug: 'Meloxicam', dose: '1.5 ml', frequency: 'Once a day' },
    ];
    const { owner, booking } = await setUpBookingWithSummary(server, { prescriptions });
    await addTestPrescription(owner, owner.pet.id, {
      dose: '1.5 ml',
      startOn: VISITED_ON,
      doseTimes: ['20:00'],
    });

    await applySummary(owner, booking.id);

    const record = await getPetRecord(owner, owner.pet.id);
    expect(record.prescriptions).toHaveLength(2);
    expect(record.prescriptions).toContainEqual(
      expect.objectContaining({ dose: '1.5 ml', doseTimes: ['20:00'] }),
    );
    expect(record.prescriptions).toContainEqual(expect.objectContaining({ dose: '3 ml', doseTimes: [] }));
  });

  it('stays separate when it started on another date', async () => {
    const { owner, booking } = await setUpBookingWithSummary(server);
    await addTestPrescription(owner, owner.pet.id, { startOn: '2027-03-01' });

    await applySummary(owner, booking.id);

    expect((await getPetRecord(owner, owner.pet.id)).prescriptions).toMatchObject([
      { startOn: VISITED_ON },
      { startOn: '2027-03-01' },
    ]);
  });
});

describe("a stored weight of the summary's date", () => {
  it("is replaced by the vet's", async () => {
    const { vet, owner, booking } = await setUpBookingWithSummary(server);
    await getSuccessBody(
      owner.post(`/pets/${owner.pet.id}/weights`, { measuredOn: VISITED_ON, weightKg: 12 }),
    );

    await applySummary(owner, booking.id);

    expect((await getPetRecord(owner, owner.pet.id)).weights).toMatchObject([
      { weightKg: 12.4, vetName: vet.name },
    ]);
  });
});

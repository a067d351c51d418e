import { describe, expect, it } from 'vitest';
import { createTestModerator, createTestOwner } from '../support/accounts.js';
import { setUpAcceptedBooking } from '../support/bookings.js';
import { addTestPrescription } from '../support/health-records.js';
import { getImageStatus, uploadTestImage } from '../support/images.js';
import { addTestPhoto, createOwnerWithPet, createTestPet, type OwnerWithPet } from '../support/pets.js';
import { useTestServer } from '../support/use-test-server.js';
import { createPendingVet, getVetProfile } from '../support/vets.js';

const server = await useTestServer();

async function attachPetPhoto(owner: OwnerWithPet, petId = owner.pet.id) {
  const { path } = await addTestPhoto(owner, petId);
  return path;
}

async function attachPrescriptionPhoto(owner: OwnerWithPet, petId = owner.pet.id) {
  const photoPath = await uploadTestImage(owner, 'prescription');
  await addTestPrescription(owner, petId, { photoPath });
  return photoPath;
}

describe.each([
  ['pet', attachPetPhoto],
  ['prescription', attachPrescriptionPhoto],
])('a %s photo', (_purpose, attachPhoto) => {
  it('is served to the owner', async () => {
    const owner = await createOwnerWithPet(server);

    expect(await getImageStatus(owner, await attachPhoto(owner))).toBe(200);
  });

  it('is served to the booked vet', async () => {
    const { vet, owner } = await setUpAcceptedBooking(server);

    expect(await getImageStatus(vet, await attachPhoto(owner))).toBe(200);
  });

  it('is refused to the vet when the access window ends', async () => {
    const { vet, owner, booking } = await setUpAcceptedBooking(server);
    const path = await attachPhoto(owner);

    server.clock.setTime(booking.recordAccessEndsAt);

    expect(await getImageStatus(vet, path)).toBe(404);
  });

  it("is refused to the vet of the owner's other pet", async () => {
    const { vet, owner } = await setUpAcceptedBooking(server);
    const unbookedPet = await createTestPet(owner, { name: 'Miso' });

    expect(await getImageStatus(vet, await attachPhoto(owner, unbookedPet.id))).toBe(404);
  });

  it.each([
    ['another owner', createTestOwner],
    ['a moderator', createTestModerator],
  ])('is refused to %s', async (_viewerName, createViewer) => {
    const path = await attachPhoto(await createOwnerWithPet(server));

    expect(await getImageStatus(await createViewer(server), path)).toBe(404);
  });
});

describe('a licence photo', () => {
  it('is served to a moderator', async () => {
    const { licencePhotoPath } = await getVetProfile(await createPendingVet(server));

    expect(await getImageStatus(await createTestModerator(server), licencePhotoPath)).toBe(200);
  });

  it('is refused even to its vet', async () => {
    const vet = await createPendingVet(server);
    const { licencePhotoPath } = await getVetProfile(vet);

    expect(await getImageStatus(vet, licencePhotoPath)).toBe(404);
  });
});

describe('an image without a record', () => {
  it.each(['licence', 'profile', 'pet', 'prescription', 'question', 'cover'])(
    'is refused to a moderator before it is attached, with purpose %s',
    async (purpose) => {
      const path = await uploadTestImage(await createTestOwner(server), purpose);

      expect(await getImageStatus(await createTestModerator(server), path)).toBe(404);
    },
  );

  it('is refused to its uploader after its removal', async () => {
    const owner = await createOwnerWithPet(server);
    const photo = await addTestPhoto(owner, owner.pet.id);

    await owner.delete(`/pets/${owner.pet.id}/photos/${photo.id}`);

    expect(await getImageStatus(owner, photo.path)).toBe(404);
  });
});

import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getPetRecord } from '../support/health-records.js';
import { listStoredFiles, uploadTestImage } from '../support/images.js';
import { addTestPhoto, createOwnerWithPet, type OwnerWithPet } from '../support/pets.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

function addPhotos(owner: OwnerWithPet, photoCount: number) {
  return Promise.all(Array.from({ length: photoCount }, () => addTestPhoto(owner, owner.pet.id)));
}

it('uses the first photo as the cover', async () => {
  const owner = await createOwnerWithPet(server);
  const firstPhoto = await addTestPhoto(owner, owner.pet.id);
  await addTestPhoto(owner, owner.pet.id);

  expect((await owner.get('/pets')).body.items).toMatchObject([{ coverPhotoPath: firstPhoto.path }]);
});

it('moves the chosen cover to the start', async () => {
  const owner = await createOwnerWithPet(server);
  const firstPhoto = await addTestPhoto(owner, owner.pet.id);
  const secondPhoto = await addTestPhoto(owner, owner.pet.id);

  await owner.post(`/pets/${owner.pet.id}/photos/${secondPhoto.id}/cover`);

  expect(await getPetRecord(owner, owner.pet.id)).toMatchObject({
    pet: { coverPhotoPath: secondPhoto.path },
    photos: [{ id: secondPhoto.id }, { id: firstPhoto.id }],
  });
});

it('returns 409 photo_limit_reached for an eleventh photo', async () => {
  const owner = await createOwnerWithPet(server);
  await addPhotos(owner, 10);

  const response = await owner.post(`/pets/${owner.pet.id}/photos`, {
    path: await uploadTestImage(owner, 'pet'),
  });

  expect(response).toMatchObject({ status: 409, body: { code: 'photo_limit_reached' } });
});

it('stores the tenth photo once when it is sent twice with one id', async () => {
  const owner = await createOwnerWithPet(server);
  await addPhotos(owner, 9);
  const request = { id: randomUUID(), path: await uploadTestImage(owner, 'pet') };
  await owner.post(`/pets/${owner.pet.id}/photos`, request);

  const response = await owner.post(`/pets/${owner.pet.id}/photos`, request);

  expect(response).toMatchObject({ status: 201, body: request });
  expect((await getPetRecord(owner, owner.pet.id)).photos).toHaveLength(10);
});

it('refuses an upload with another purpose', async () => {
  const owner = await createOwnerWithPet(server);

  const response = await owner.post(`/pets/${owner.pet.id}/photos`, {
    path: await uploadTestImage(owner, 'question'),
  });

  expect(response.body.code).toBe('image_not_attachable');
});

it('removes the files of a deleted photo', async () => {
  const owner = await createOwnerWithPet(server);
  const photo = await addTestPhoto(owner, owner.pet.id);

  await owner.delete(`/pets/${owner.pet.id}/photos/${photo.id}`);

  expect(listStoredFiles(server)).toEqual([]);
});

it("keeps a photo that is addressed through another owner's pet", async () => {
  const owner = await createOwnerWithPet(server);
  const otherOwner = await createOwnerWithPet(server);
  const photo = await addTestPhoto(owner, owner.pet.id);

  await otherOwner.delete(`/pets/${otherOwner.pet.id}/photos/${photo.id}`);

  expect((await getPetRecord(owner, owner.pet.id)).photos).toHaveLength(1);
});

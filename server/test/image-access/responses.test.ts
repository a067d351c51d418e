import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTestOwner } from '../support/accounts.js';
import { createApiClient } from '../support/api-client.js';
import { createTestQuestion } from '../support/consultations.js';
import { createTestImage, getImageStatus, uploadTestImage } from '../support/images.js';
import { addTestPhoto, createOwnerWithPet } from '../support/pets.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

describe('GET /images/{path}', () => {
  it('returns the full size by default', async () => {
    const owner = await createTestOwner(server);
    const upload = await owner.post('/uploads?purpose=pet', await createTestImage(1600, 1200).toBuffer());

    const response = await owner.get(`/images/${upload.body.path}`);

    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(await sharp(response.body).metadata()).toMatchObject({ width: 1600 });
  });

  it('returns the thumbnail for size=thumbnail', async () => {
    const owner = await createTestOwner(server);
    const upload = await owner.post('/uploads?purpose=pet', await createTestImage(1600, 1200).toBuffer());

    const response = await owner.get(`/images/${upload.body.path}?size=thumbnail`);

    expect(await sharp(response.body).metadata()).toMatchObject({ width: 400 });
  });

  it('forbids caching a pet photo', async () => {
    const owner = await createOwnerWithPet(server);
    const { path } = await addTestPhoto(owner, owner.pet.id);

    const response = await owner.get(`/images/${path}`);

    expect(response.headers.get('cache-control')).toBe('no-store');
  });

  it('lets the client cache a public photo for an hour', async () => {
    const owner = await createTestOwner(server);
    const path = await uploadTestImage(owner, 'question');
    await createTestQuestion(owner, { photoPaths: [path] });

    const response = await owner.get(`/images/${path}`);

    expect(response.headers.get('cache-control')).toBe('private, max-age=3600');
  });

  it('returns 400 for a path that is not the name of an upload', async () => {
    const owner = await createTestOwner(server);

    expect(await getImageStatus(owner, '..%2Fphoto.jpg')).toBe(400);
  });

  it('returns 401 without a session', async () => {
    const path = await uploadTestImage(await createTestOwner(server), 'question');

    expect(await getImageStatus(createApiClient(server.url), path)).toBe(401);
  });
});

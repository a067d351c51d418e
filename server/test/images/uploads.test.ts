import sharp from 'sharp';
import { expect, it } from 'vitest';
import type { ImageSize } from '../../src/modules/images/images.schemas.js';
import { ImagesService, MAX_UNATTACHED_IMAGE_COUNT } from '../../src/modules/images/images.service.js';
import { DAY_MS } from '../../src/platform/clock.js';
import { createTestOwner } from '../support/accounts.js';
import { createTestImage, getImageStatus, listStoredFiles, uploadTestImage } from '../support/images.js';
import { addTestPhoto, createOwnerWithPet } from '../support/pets.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();

const CAMERA_PHOTO = await createTestImage(4032, 3024)
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 27/1 0/1' } })
  .withMetadata({ orientation: 6 })
  .toBuffer();

async function uploadCameraPhoto(size: ImageSize) {
  const owner = await createTestOwner(server);
  const { body } = await owner.post('/uploads?purpose=pet', CAMERA_PHOTO);
  return sharp(await server.app.get(ImagesService).readImage(body.path, size)).metadata();
}

it('stores a rotated camera photo upright with a long edge of 1600 pixels', async () => {
  expect(await uploadCameraPhoto('full')).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
});

it('stores a thumbnail', async () => {
  expect(await uploadCameraPhoto('thumbnail')).toMatchObject({ width: 300, height: 400 });
});

it('strips the metadata', async () => {
  expect(await uploadCameraPhoto('full')).not.toHaveProperty('exif');
});

it.each([
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['a truncated JPEG', CAMERA_PHOTO.subarray(0, CAMERA_PHOTO.length / 2)],
  ['an empty body', Buffer.alloc(0)],
])('returns 400 image_invalid and stores nothing for %s', async (_description, bytes) => {
  const owner = await createTestOwner(server);

  const response = await owner.post('/uploads?purpose=pet', bytes);

  expect(response).toMatchObject({ status: 400, body: { code: 'image_invalid' } });
  expect(listStoredFiles(server)).toEqual([]);
});

it('returns 413 for more than 10 MB', async () => {
  const owner = await createTestOwner(server);

  // The server closes a real connection during the upload, which races with the response.
  const response = await server.app.inject({
    method: 'POST',
    url: '/uploads?purpose=pet',
    headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'image/jpeg' },
    payload: Buffer.alloc(10 * 1024 * 1024 + 1),
  });

  expect([response.statusCode, response.json().code]).toEqual([413, 'payload_too_large']);
});

it('returns 415 for a JSON body', async () => {
  const owner = await createTestOwner(server);

  expect(await owner.post('/uploads?purpose=pet', {})).toMatchObject({ status: 415 });
});

it('returns 429 upload_limit_reached after MAX_UNATTACHED_IMAGE_COUNT unattached uploads', async () => {
  const owner = await createTestOwner(server);
  await server.database.query(
    `INSERT INTO images (path, uploader_id, purpose, created_at)
     SELECT gen_random_uuid() || '.jpg', $1, 'pet', $2 FROM generate_series(1, $3)`,
    [owner.id, server.clock.now(), MAX_UNATTACHED_IMAGE_COUNT],
  );

  const response = await owner.post('/uploads?purpose=pet', await createTestImage().toBuffer());

  expect(response).toMatchObject({ status: 429, body: { code: 'upload_limit_reached' } });
});

it('purges an upload that is still unattached after one day', async () => {
  await uploadTestImage(await createTestOwner(server), 'pet');
  server.clock.advanceTime(DAY_MS + 1);

  await server.runJobs();

  expect(listStoredFiles(server)).toEqual([]);
});

it('does not purge an attached upload', async () => {
  const owner = await createOwnerWithPet(server);
  const { path } = await addTestPhoto(owner, owner.pet.id);
  server.clock.advanceTime(DAY_MS + 1);

  await server.runJobs();

  expect(await getImageStatus(owner, path)).toBe(200);
});

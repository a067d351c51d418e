import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { afterEach, describe, expect, it } from 'vitest';
import { ImagesRepository } from '../../src/modules/images/images.repository.js';
import { createTestOwner } from '../support/accounts.js';
import { type ApiClient, getSuccessBody } from '../support/api-client.js';
import { createTestImage, getImageStatus, listStoredFiles } from '../support/images.js';
import { addTestPhoto, createOwnerWithPet } from '../support/pets.js';
import { useTestServer } from '../support/use-test-server.js';

const STORAGE_UNAVAILABLE = { status: 503, body: { code: 'storage_unavailable' } };

const server = await useTestServer({ logLevels: [] });
const { uploadDirectory } = server.config;
const movedDirectory = `${uploadDirectory}-moved`;

/** Puts a file at the directory's path. Unlike file permissions, that also stops the root user. */
async function startOutage() {
  await mkdir(uploadDirectory, { recursive: true });
  await rename(uploadDirectory, movedDirectory);
  await writeFile(uploadDirectory, '');
}

async function endOutage() {
  await rm(uploadDirectory);
  await rename(movedDirectory, uploadDirectory);
}

async function postImage(client: ApiClient) {
  return client.post('/uploads?purpose=pet', await createTestImage().toBuffer());
}

afterEach(() => rm(movedDirectory, { recursive: true, force: true }));

describe('during an outage', () => {
  it('returns 503 storage_unavailable for an upload', async () => {
    const owner = await createTestOwner(server);

    await startOutage();

    expect(await postImage(owner)).toMatchObject(STORAGE_UNAVAILABLE);
  });

  it('returns 503 storage_unavailable for a stored image', async () => {
    const owner = await createOwnerWithPet(server);
    const { path } = await addTestPhoto(owner, owner.pet.id);

    await startOutage();

    expect(await owner.get(`/images/${path}`)).toMatchObject(STORAGE_UNAVAILABLE);
  });

  it('does not count a failed upload toward the limit of unattached uploads', async () => {
    const owner = await createTestOwner(server);
    await startOutage();

    await postImage(owner);

    expect(await server.app.get(ImagesRepository).countUnattachedImages(server.database, owner.id)).toBe(0);
  });
});

describe('after an outage', () => {
  it('stores an upload that failed during it', async () => {
    const owner = await createTestOwner(server);
    await startOutage();
    await postImage(owner);
    await endOutage();

    const { path } = await getSuccessBody(postImage(owner));

    expect(await getImageStatus(owner, path)).toBe(200);
  });

  it('removes the files of an account that was deleted during it', async () => {
    const owner = await createOwnerWithPet(server);
    await addTestPhoto(owner, owner.pet.id);
    await startOutage();
    await getSuccessBody(owner.delete('/me'));
    await endOutage();

    await server.runJobs();

    expect(listStoredFiles(server)).toEqual([]);
  });
});

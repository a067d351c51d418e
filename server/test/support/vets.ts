import { createTestAccount, createTestModerator, type TestAccount } from './accounts.js';
import { getSuccessBody } from './api-client.js';
import { uploadTestImage } from './images.js';
import type { TestServer } from './test-server.js';

const KILOMETRES_PER_DEGREE_OF_LATITUDE = 111.32;

export const BERLIN_CENTER = { lat: 52.52, lng: 13.405 };

export const VET_PROFILE_FIELDS = {
  specialty: 'small_animals',
  licenceNo: 'RCVS 7012345',
  clinicName: 'Elm Street Vets',
  address: '14 Elm Street, Berlin',
  ...BERLIN_CENTER,
  timeZone: 'Europe/Berlin',
  bio: 'Twelve years with dogs, cats and rabbits.',
};

/** Returns the position that is `distanceKm` north of BERLIN_CENTER. */
export function getPositionAtDistance(distanceKm: number) {
  return { ...BERLIN_CENTER, lat: BERLIN_CENTER.lat + distanceKm / KILOMETRES_PER_DEGREE_OF_LATITUDE };
}

export function createVetWithoutProfile(server: TestServer) {
  return createTestAccount(server, { role: 'vet', name: 'Dr Amara Okafor' });
}

/** `fields` overrides the request of PUT /me/vet-profile. */
export async function createPendingVet(server: TestServer, fields: object = {}): Promise<TestAccount> {
  const vet = await createVetWithoutProfile(server);
  const licencePhotoPath = await uploadTestImage(vet, 'licence');
  const profile = await getSuccessBody(
    vet.put('/me/vet-profile', { ...VET_PROFILE_FIELDS, licencePhotoPath, ...fields }),
  );
  return { ...vet, name: profile.name };
}

export async function createVerifiedVet(server: TestServer, fields: object = {}) {
  const vet = await createPendingVet(server, fields);
  const moderator = await createTestModerator(server);
  await getSuccessBody(moderator.post(`/moderation/vets/${vet.id}/verify`));
  return vet;
}

export function getVetProfile(vet: TestAccount) {
  return getSuccessBody(vet.get('/me/vet-profile'));
}

/** Sends the stored profile again with `changes`, and returns the response. */
export async function changeVetProfile(vet: TestAccount, changes: object) {
  return vet.put('/me/vet-profile', { ...(await getVetProfile(vet)), ...changes });
}

import { createTestOwner } from './accounts.js';
import { type ApiClient, getSuccessBody } from './api-client.js';
import { uploadTestImage } from './images.js';
import type { TestServer } from './test-server.js';

export type OwnerWithPet = Awaited<ReturnType<typeof createOwnerWithPet>>;

export function createTestPet(owner: ApiClient, fields: object = {}): Promise<{ id: string; name: string }> {
  return getSuccessBody(owner.post('/pets', { name: 'Biscuit', species: 'dog', ...fields }));
}

export async function createOwnerWithPet(server: TestServer, petFields: object = {}) {
  const owner = await createTestOwner(server);
  return { ...owner, pet: await createTestPet(owner, petFields) };
}

export async function addTestPhoto(owner: ApiClient, petId: string): Promise<{ id: string; path: string }> {
  return getSuccessBody(owner.post(`/pets/${petId}/photos`, { path: await uploadTestImage(owner, 'pet') }));
}

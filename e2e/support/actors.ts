import { readFile } from 'node:fs/promises';

import { createApiClient, readData, type ApiClient } from '@/core/api/client';
import type { paths } from '@/core/api/schema';

import { DEFAULT_CITY, DEFAULT_TIME_ZONE, getPositionAtDistance } from './defaults';
import { PHOTO_PATH } from './pickers';
import type { TestServer } from './test-server';

type RequestBody<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : never;
type AccountFields = RequestBody<paths['/me']['post']>;
type PetFields = RequestBody<paths['/pets']['post']>;
type VetFields = RequestBody<paths['/me/vet-profile']['put']>;
type UploadPurpose = paths['/uploads']['post']['parameters']['query']['purpose'];

const DAILY_AVAILABILITY_RULES = [1, 2, 3, 4, 5, 6, 7].map(
  (weekday) => ({ weekday, start: '09:00', end: '17:00', slotMinutes: 30 }) as const,
);

export interface Session {
  email: string;
  token: string;
  /** The app's own typed client. A call rejects unless its status is 2xx. */
  api: ApiClient;
}

export interface Actor extends Session {
  id: string;
  name: string;
}

/** Creates the accounts of a test through the product's own routes. */
export class Actors {
  private emailCount = 0;

  constructor(private readonly server: TestServer) {}

  /** Without `email`, the session belongs to a new address that has no account yet. */
  async signInAs(email = `user${++this.emailCount}@example.com`): Promise<Session> {
    const token = await this.server.createSession(email);
    const api = createApiClient({
      apiUrl: this.server.apiUrl,
      fetch,
      getToken: () => token,
      onUnauthorized: async () => {},
    });
    return { email, token, api };
  }

  createOwner(fields: Partial<AccountFields> = {}): Promise<Actor> {
    return this.createAccount({ role: 'owner', name: 'Maya Rossi', city: DEFAULT_CITY, ...fields });
  }

  async createOwnerWithPet(petFields: Partial<PetFields> = {}, ownerFields: Partial<AccountFields> = {}) {
    const owner = await this.createOwner(ownerFields);
    const pet = await readData(
      owner.api.POST('/pets', { body: { name: 'Biscuit', species: 'dog', ...petFields } }),
    );
    return { ...owner, pet };
  }

  async createModerator(): Promise<Actor> {
    const moderator = await this.createOwner({ name: 'Morgan Ellis' });
    await this.server.grantModerator(moderator.email);
    return moderator;
  }

  createVetWithoutProfile(name = 'Dr Amara Okafor'): Promise<Actor> {
    return this.createAccount({ role: 'vet', name });
  }

  /** The clinic is 2 km from DEFAULT_POSITION and has no opening hours. */
  async createPendingVet(fields: Partial<VetFields> = {}): Promise<Actor> {
    const vet = await this.createVetWithoutProfile(fields.name);
    await vet.api.PUT('/me/vet-profile', {
      body: {
        specialty: 'general',
        licenceNo: '7012345',
        licencePhotoPath: await uploadPhoto(vet, 'licence'),
        clinicName: 'Harbourside Vets',
        address: '12 Canons Road, Bristol',
        ...getPositionAtDistance(2),
        timeZone: DEFAULT_TIME_ZONE,
        bio: 'Looks after dogs, cats and rabbits.',
        ...fields,
      },
    });
    return vet;
  }

  /** The clinic is 2 km from DEFAULT_POSITION and has 30-minute slots every day from 09:00 to 17:00. */
  async createVerifiedVet(fields: Partial<VetFields> = {}): Promise<Actor> {
    const vet = await this.createPendingVet(fields);
    const moderator = await this.createModerator();
    await moderator.api.POST('/moderation/vets/{id}/verify', { params: { path: { id: vet.id } } });
    await vet.api.PUT('/me/availability', { body: { rules: DAILY_AVAILABILITY_RULES } });
    return vet;
  }

  private async createAccount(fields: Omit<AccountFields, 'timeZone'>): Promise<Actor> {
    const session = await this.signInAs();
    const { id, name } = await readData(
      session.api.POST('/me', { body: { timeZone: DEFAULT_TIME_ZONE, ...fields } }),
    );
    return { ...session, id, name };
  }
}

/** Returns the path of a new upload, which one record can then attach. */
export async function uploadPhoto({ api }: Session, purpose: UploadPurpose): Promise<string> {
  const bytes = await readFile(PHOTO_PATH);
  const { path } = await readData(
    api.POST('/uploads', {
      params: { query: { purpose } },
      headers: { 'Content-Type': 'image/jpeg' },
      body: PHOTO_PATH,
      bodySerializer: () => bytes,
    }),
  );
  return path;
}

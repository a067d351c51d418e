import { randomUUID } from 'expo-crypto';

import type { Pet } from '@/core/queries/pets';

import { deleteRecordById, insertRecordOnce } from '../record-writes';
import { getRecordById } from '../route-error';
import type { Router } from '../route-types';

export function buildPet(overrides: Partial<Pet> = {}): Pet {
  return {
    id: randomUUID(),
    ownerId: randomUUID(),
    name: 'Biscuit',
    species: 'dog',
    breed: null,
    sex: 'unknown',
    birthDate: null,
    isBirthDateEstimated: false,
    weightKg: null,
    allergies: null,
    microchipNo: null,
    notes: null,
    coverPhotoPath: null,
    nextVaccinationDueOn: null,
    createdAt: '2027-01-01T09:00:00.000Z',
    ...overrides,
  };
}

export function registerPetRoutes(router: Router): Pet[] {
  const pets: Pet[] = [];

  router.get('/pets', () => ({ items: pets, nextCursor: null }));
  router.get('/pets/{id}', ({ params }) => getRecordById(pets, params.id));
  router.post('/pets', ({ account, body }) =>
    insertRecordOnce(pets, buildPet({ ...body, ownerId: account.id })),
  );
  router.patch('/pets/{id}', ({ params, body }) => Object.assign(getRecordById(pets, params.id), body));
  router.delete('/pets/{id}', ({ params }) => deleteRecordById(pets, params.id));

  return pets;
}

import type { Pet } from '@/core/queries/pets';
import type { Prescription } from '@/core/queries/prescriptions';
import type { Vaccination } from '@/core/queries/vaccinations';

import { createInMemoryApi } from '../in-memory-api';
import { buildOwnerAccount } from '../in-memory-api/routes/accounts';
import { buildPrescription, buildVaccination } from '../in-memory-api/routes/pet-records';
import { buildPet } from '../in-memory-api/routes/pets';
import type { FakeDevice } from './fake-device';
import { renderApp } from './render-app';

interface PetRouteOptions {
  pet?: Partial<Pet>;
  vaccinations?: Partial<Vaccination>[];
  prescriptions?: Partial<Prescription>[];
  weights?: { measuredOn: string; weightKg: number }[];
  photoCount?: number;
  device?: FakeDevice;
}

/** Opens `/pets/{id}` plus `pathSuffix` for an owner with one pet, on 12 January 2027. */
export function renderPetRoute(pathSuffix: string, options: PetRouteOptions = {}) {
  const { vaccinations = [], prescriptions = [], weights = [], photoCount = 0, device } = options;
  const api = createInMemoryApi();
  const pet = buildPet(options.pet);
  const petId = pet.id;

  api.pets.push(pet);
  api.petRecords.vaccinations.push(...vaccinations.map((fields) => buildVaccination({ ...fields, petId })));
  api.petRecords.prescriptions.push(
    ...prescriptions.map((fields) => buildPrescription({ ...fields, petId })),
  );
  api.petRecords.weights.push(
    ...weights.map((fields) => ({ ...fields, id: fields.measuredOn, petId, vetName: null })),
  );
  for (let index = 0; index < photoCount; index++) {
    api.petRecords.photos.push({ id: `photo-${index + 1}`, petId, path: `${index}.jpg`, sortOrder: index });
  }

  const url = `/pets/${petId}${pathSuffix}`;
  return renderApp({ url, api, device, account: buildOwnerAccount(), now: '2027-01-12T09:00:00Z' });
}

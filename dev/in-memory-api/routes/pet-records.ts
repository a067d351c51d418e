import { randomUUID } from 'expo-crypto';

import type { PetPhoto } from '@/core/queries/pet-photos';
import type { PetWeight } from '@/core/queries/pet-weights';
import type { Pet } from '@/core/queries/pets';
import type { Prescription } from '@/core/queries/prescriptions';
import type { Vaccination } from '@/core/queries/vaccinations';

import { deleteRecordById, insertRecordOnce } from '../record-writes';
import { getRecordById } from '../route-error';
import type { Router } from '../route-types';

type WithPetId<Item> = Item & { petId: string };

interface PetRecordState {
  photos: WithPetId<PetPhoto>[];
  weights: WithPetId<PetWeight>[];
  vaccinations: Vaccination[];
  prescriptions: Prescription[];
}

export function buildVaccination(overrides: WithPetId<Partial<Vaccination>>): Vaccination {
  return {
    id: randomUUID(),
    name: 'Rabies',
    givenOn: '2026-01-18',
    nextDueOn: null,
    batchNo: null,
    vetName: null,
    isSuperseded: false,
    reminderRepeat: null,
    ...overrides,
  };
}

export function buildPrescription(overrides: WithPetId<Partial<Prescription>>): Prescription {
  return {
    id: randomUUID(),
    drug: 'Meloxicam',
    dose: '1.5 ml',
    frequency: 'Once a day',
    startOn: '2027-01-10',
    endOn: null,
    prescribedBy: null,
    photoPath: null,
    doseTimes: [],
    hasDoseLog: false,
    ...overrides,
  };
}

export function registerPetRecordRoutes(router: Router, pets: Pet[]): PetRecordState {
  const state = {
    photos: registerPhotoRoutes(router),
    weights: registerWeightRoutes(router),
    vaccinations: registerVaccinationRoutes(router),
    prescriptions: registerPrescriptionRoutes(router),
  };

  router.get('/pets/{id}/record', ({ params }) => {
    const belongsToPet = ({ petId }: { petId: string }): boolean => petId === params.id;
    return {
      pet: getRecordById(pets, params.id),
      photos: state.photos.filter(belongsToPet),
      weights: state.weights.filter(belongsToPet),
      vaccinations: state.vaccinations.filter(belongsToPet),
      prescriptions: state.prescriptions.filter(belongsToPet),
    };
  });

  return state;
}

function registerPhotoRoutes(router: Router): PetRecordState['photos'] {
  const photos: PetRecordState['photos'] = [];
  router.post('/pets/{id}/photos', ({ params, body }) =>
    insertRecordOnce(photos, { id: randomUUID(), ...body, petId: params.id, sortOrder: photos.length }),
  );
  router.post('/pets/{id}/photos/{photoId}/cover', ({ params }) => {
    const photo = getRecordById(photos, params.photoId);
    deleteRecordById(photos, photo.id);
    photos.unshift(photo);
  });
  router.delete('/pets/{id}/photos/{photoId}', ({ params }) => deleteRecordById(photos, params.photoId));
  return photos;
}

function registerWeightRoutes(router: Router): PetRecordState['weights'] {
  const weights: PetRecordState['weights'] = [];
  router.post('/pets/{id}/weights', ({ params, body }) =>
    insertRecordOnce(weights, { ...body, id: randomUUID(), petId: params.id, vetName: null }),
  );
  router.delete('/pets/{id}/weights/{weightId}', ({ params }) => deleteRecordById(weights, params.weightId));
  return weights;
}

function registerVaccinationRoutes(router: Router): Vaccination[] {
  const vaccinations: Vaccination[] = [];
  router.post('/pets/{id}/vaccinations', ({ params, body }) =>
    insertRecordOnce(vaccinations, buildVaccination({ ...body, petId: params.id })),
  );
  router.put('/pets/{id}/vaccinations/{vaccinationId}', ({ params, body }) =>
    Object.assign(getRecordById(vaccinations, params.vaccinationId), body),
  );
  router.delete('/pets/{id}/vaccinations/{vaccinationId}', ({ params }) =>
    deleteRecordById(vaccinations, params.vaccinationId),
  );
  return vaccinations;
}

function registerPrescriptionRoutes(router: Router): Prescription[] {
  const prescriptions: Prescription[] = [];
  router.post('/pets/{id}/prescriptions', ({ params, body }) =>
    insertRecordOnce(prescriptions, buildPrescription({ ...body, petId: params.id })),
  );
  router.put('/pets/{id}/prescriptions/{prescriptionId}', ({ params, body }) =>
    Object.assign(getRecordById(prescriptions, params.prescriptionId), body),
  );
  router.delete('/pets/{id}/prescriptions/{prescriptionId}', ({ params }) =>
    deleteRecordById(prescriptions, params.prescriptionId),
  );
  return prescriptions;
}

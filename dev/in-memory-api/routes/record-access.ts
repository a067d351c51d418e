import type { Booking } from '@/core/queries/bookings';
import type { RecordReader, SharedPetRecord } from '@/core/queries/record-access';

import { getRecordById, RouteError } from '../route-error';
import type { Router } from '../route-types';
import { buildPet } from './pets';

interface RecordAccessState {
  sharedRecords: SharedPetRecord[];
  readers: RecordReader[];
  recordRequestCount: number;
}

export function buildSharedRecord(overrides: Partial<SharedPetRecord> = {}): SharedPetRecord {
  return {
    pet: buildPet(),
    photos: [],
    weights: [],
    vaccinations: [],
    prescriptions: [],
    doseLogs: [],
    ...overrides,
  };
}

export function registerRecordAccessRoutes(router: Router, bookings: Booking[]): RecordAccessState {
  const state: RecordAccessState = { sharedRecords: [], readers: [], recordRequestCount: 0 };

  router.get('/bookings/{id}/pet-record', ({ params }) => {
    state.recordRequestCount += 1;
    const { petId, recordAccessEndsAt } = getRecordById(bookings, params.id);
    const record = state.sharedRecords.find(({ pet }) => pet.id === petId);
    if (!record || recordAccessEndsAt === null) throw new RouteError(404, 'not_found');
    return record;
  });
  router.get('/pets/{id}/record-readers', () => ({ items: state.readers, nextCursor: null }));

  return state;
}

import { randomUUID } from 'expo-crypto';

import type { FavouriteVet, NearbyVet, Vet } from '@/core/queries/vets';

import { getRecordById } from '../route-error';
import type { Router } from '../route-types';

const PAGE_SIZE = 20;

/** One record serves the search, the profile and My vets. Its distance and slots are fixture data. */
export type VetRecord = Vet & NearbyVet & FavouriteVet;

export function buildVet(overrides: Partial<VetRecord> = {}): VetRecord {
  return {
    id: randomUUID(),
    name: 'Dr Amara Okafor',
    specialty: 'small_animals',
    clinicName: 'Elm Street Vets',
    clinicPhone: '0117 496 0142',
    address: '14 Elm Street, Bristol',
    lat: 51.4639,
    lng: -2.6069,
    timeZone: 'Europe/London',
    feeNote: null,
    bio: 'Twelve years with dogs, cats and rabbits.',
    photoPath: null,
    isVerified: true,
    isAutoAcceptEnabled: false,
    ratingAvg: null,
    ratingCount: 0,
    distanceKm: 1.2,
    nextSlots: [],
    openingHours: [],
    openRangesToday: [],
    isSaved: false,
    lastBookingAt: null,
    lastBookingPetId: null,
    ...overrides,
  };
}

export function registerVetRoutes(router: Router): VetRecord[] {
  const vets: VetRecord[] = [];

  router.get('/vets', ({ query: { radius, specialty, minRating = '0', name = '', cursor = '0' } }) => {
    const matchingVets = vets.filter(
      (vet) =>
        vet.distanceKm <= Number(radius) &&
        (specialty === undefined || vet.specialty === specialty) &&
        (vet.ratingAvg ?? 0) >= Number(minRating) &&
        vet.name.includes(name),
    );
    const endIndex = Number(cursor) + PAGE_SIZE;
    return {
      items: matchingVets.slice(Number(cursor), endIndex),
      nextCursor: endIndex < matchingVets.length ? String(endIndex) : null,
    };
  });

  router.get('/vets/{id}', ({ params }) => getRecordById(vets, params.id));

  router.get('/me/favourite-vets', () => ({
    items: vets.filter((vet) => vet.isSaved || vet.lastBookingAt !== null),
    nextCursor: null,
  }));

  router.put('/me/favourite-vets/{id}', ({ params }) => {
    getRecordById(vets, params.id).isSaved = true;
  });

  router.delete('/me/favourite-vets/{id}', ({ params }) => {
    getRecordById(vets, params.id).isSaved = false;
  });

  return vets;
}

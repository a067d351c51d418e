import { buildVet } from '@dev/in-memory-api/routes/vets';

import { findNextOverlappingVet } from './overlapping-vets';

const CLINIC_POSITION = { lat: 51.46, lng: -2.6 };

it('skips a vet at another position', () => {
  const selectedVet = buildVet(CLINIC_POSITION);
  const expectedVet = buildVet({ ...CLINIC_POSITION, lat: 51.4601 });
  const vets = [selectedVet, buildVet({ ...CLINIC_POSITION, lat: 51.461 }), expectedVet];

  expect(findNextOverlappingVet(vets, selectedVet)).toBe(expectedVet);
});

it('returns the first vet after the last', () => {
  const expectedVet = buildVet(CLINIC_POSITION);
  const selectedVet = buildVet(CLINIC_POSITION);
  const vets = [expectedVet, buildVet(CLINIC_POSITION), selectedVet];

  expect(findNextOverlappingVet(vets, selectedVet)).toBe(expectedVet);
});

it('returns undefined for the only vet at a position', () => {
  const selectedVet = buildVet();

  expect(findNextOverlappingVet([selectedVet], selectedVet)).toBeUndefined();
});

import type { NearbyVet } from '@/core/queries/vets';

/** About 30 m. Markers that are closer, as those of one clinic's vets are, cover each other at any zoom. */
const MAX_OFFSET_DEGREES = 0.0003;

/** Cycles through the vets at the position of `selectedVet`. Returns undefined when it has no other vet. */
export function findNextOverlappingVet(vets: NearbyVet[], selectedVet: NearbyVet): NearbyVet | undefined {
  const selectedIndex = vets.indexOf(selectedVet);
  const otherVets = [...vets.slice(selectedIndex + 1), ...vets.slice(0, selectedIndex)];
  return otherVets.find(
    ({ lat, lng }) => Math.hypot(lat - selectedVet.lat, lng - selectedVet.lng) < MAX_OFFSET_DEGREES,
  );
}

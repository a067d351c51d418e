import type { VetFilters } from '@/core/queries/vets';

export const RADII_KM = [5, 10, 25, 50];
export const DEFAULT_FILTERS: VetFilters = { radius: 10 };

export interface FilterProps {
  filters: VetFilters;
  onFiltersChange: (filters: VetFilters) => void;
}

export function findWiderRadius(radiusKm: number): number | undefined {
  return RADII_KM.find((candidateKm) => candidateKm > radiusKm);
}

/** True when something other than distance can exclude a vet. */
export function hasAttributeFilter({ name, specialty, minRating }: VetFilters): boolean {
  return Boolean(name?.trim() || specialty || minRating);
}

export function clearAttributeFilters({ radius, sort }: VetFilters): VetFilters {
  return { radius, sort };
}

import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import type { operations } from '@/core/api/schema';
import type { Position } from '@/core/device/types/location';
import { useApi } from '@/core/services';

import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export type Vet = Schemas['Vet'];
export type NearbyVet = Schemas['NearbyVet'];
export type FavouriteVet = Schemas['FavouriteVet'];
export type VetFilters = Omit<operations['searchVets']['parameters']['query'], keyof Position | 'cursor'>;

/** Fetches nothing without `origin`. */
export function useNearbyVets(origin: Position | undefined, filters: VetFilters): PagedQuery<NearbyVet> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.vets, 'nearby', origin, filters],
    fetchPage:
      origin &&
      ((cursor) => readData(api.GET('/vets', { params: { query: { ...origin, ...filters, cursor } } }))),
    placeholderData: keepPreviousData,
  });
}

/** `distanceKm` is measured from `origin`, and is null without it. */
export function useVet(id: string, origin?: Position): UseQueryResult<Vet> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.vets, 'detail', id, origin],
    queryFn: () => readData(api.GET('/vets/{id}', { params: { path: { id }, query: origin } })),
    placeholderData: keepPreviousData,
  });
}

export function useFavouriteVets(): PagedQuery<FavouriteVet> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.vets, 'favourites'],
    fetchPage: (cursor) => readData(api.GET('/me/favourite-vets', { params: { query: { cursor } } })),
    meta: { isPersisted: true },
  });
}

export function useSetVetSaved(): ApiMutation<unknown, { id: string; isSaved: boolean }> {
  const api = useApi();
  return useApiMutation({
    mutationFn: ({ id, isSaved }) =>
      isSaved
        ? api.PUT('/me/favourite-vets/{id}', { params: { path: { id } } })
        : api.DELETE('/me/favourite-vets/{id}', { params: { path: { id } } }),
    invalidatedKeys: [queryKeys.vets],
  });
}

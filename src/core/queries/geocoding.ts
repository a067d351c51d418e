import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import type { Position } from '@/core/device/types/location';
import { useApi } from '@/core/services';

import type { City } from './cities';
import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export type GeocodeMatch = Schemas['GeocodeMatch'];

/** `data` is null when no postal code or city matches `address`. */
export function useGeocodeMatch(address: string): UseQueryResult<GeocodeMatch | null> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.geocoding, address],
    queryFn: () => readData(api.GET('/geocode', { params: { query: { address } } })),
    select: ({ match }) => match,
    enabled: address !== '',
    placeholderData: keepPreviousData,
  });
}

export function useFindNearestCity(): ApiMutation<City, Position> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (position) => readData(api.GET('/cities/nearest', { params: { query: position } })),
    invalidatedKeys: [],
  });
}

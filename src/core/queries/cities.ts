import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { queryKeys } from './query-keys';

export type City = Schemas['City'];
export type CitySearchResult = Schemas['CitySearchResult'];

export function useCitySearch(query: string): UseQueryResult<CitySearchResult[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.cities, query],
    queryFn: () => readData(api.GET('/cities', { params: { query: { query } } })),
    select: ({ items }) => items,
    placeholderData: keepPreviousData,
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { queryKeys } from './query-keys';

export type Slot = Schemas['Slot'];
export type SlotDay = Schemas['SlotDay'];
export type VetSlots = Schemas['VetSlots'];

export function useSlots(vetId: string): UseQueryResult<VetSlots> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.slots, vetId],
    queryFn: () => readData(api.GET('/vets/{id}/slots', { params: { path: { id: vetId } } })),
    // Other owners take slots at any time, so a screen never opens with the list of an earlier one.
    gcTime: 0,
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { queryKeys } from './query-keys';

export type SharedPetRecord = Schemas['SharedPetRecord'];
export type RecordReader = Schemas['RecordReader'];

/** The record belongs to another account, so it is not persisted and leaves memory with its screen. */
export function useSharedPetRecord(bookingId: string, isEnabled: boolean): UseQueryResult<SharedPetRecord> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.sharedPetRecords, bookingId],
    queryFn: () => readData(api.GET('/bookings/{id}/pet-record', { params: { path: { id: bookingId } } })),
    enabled: isEnabled,
    gcTime: 0,
  });
}

export function useRecordReaders(petId: string): UseQueryResult<RecordReader[]> {
  const api = useApi();
  const params = { path: { id: petId } };
  return useQuery({
    queryKey: [...queryKeys.recordAccess, petId],
    queryFn: async () => (await readData(api.GET('/pets/{id}/record-readers', { params }))).items,
    meta: { isPersisted: true },
  });
}

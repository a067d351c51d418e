import { useQueries, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { type ApiClient, readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';
import { useAccount } from '@/core/session';

import { BOOKING_DEPENDENT_KEYS, queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export type Pet = Schemas['Pet'];
export type PetRecord = Schemas['PetRecord'];
export type Species = Schemas['Species'];

/** Reminders show a pet's name, and vaccinations and prescriptions create reminders. */
export const PET_AND_REMINDER_KEYS = [queryKeys.pets, queryKeys.reminders];

export function usePets(): UseQueryResult<Pet[]> {
  const api = useApi();
  const { role } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.pets, 'list'],
    queryFn: async () => (await readData(api.GET('/pets'))).items,
    enabled: role === 'owner',
    meta: { isPersisted: true },
  });
}

export function usePetRecord(petId: string): UseQueryResult<PetRecord> {
  return useQuery(createPetRecordQuery(useApi(), petId));
}

/** Keeps each pet's record in the persisted cache, so that it is readable offline without having been opened. */
export function usePetRecordPrefetch(): void {
  const api = useApi();
  const { data: pets = [] } = usePets();
  useQueries({
    queries: pets.map((pet) => ({ ...createPetRecordQuery(api, pet.id), notifyOnChangeProps: [] })),
  });
}

export function useCreatePet(): ApiMutation<Pet, Schemas['CreatePetRequest']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body, id) => readData(api.POST('/pets', { body: { ...body, id } })),
    reconcileRecord: ({ id }, { weightKg, ...fields }) => {
      const body = { ...fields, weightKg: weightKg ?? undefined };
      return readData(api.PATCH('/pets/{id}', { params: { path: { id } }, body }));
    },
    invalidatedKeys: [queryKeys.pets],
  });
}

export function useUpdatePet(id: string): ApiMutation<Pet, Schemas['UpdatePetRequest']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body) => readData(api.PATCH('/pets/{id}', { params: { path: { id } }, body })),
    invalidatedKeys: [...PET_AND_REMINDER_KEYS, queryKeys.bookings],
  });
}

export function useDeletePet(id: string): ApiMutation<unknown> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.DELETE('/pets/{id}', { params: { path: { id } } }),
    invalidatedKeys: [...PET_AND_REMINDER_KEYS, ...BOOKING_DEPENDENT_KEYS],
  });
}

function createPetRecordQuery(api: ApiClient, id: string): UseQueryOptions<PetRecord> {
  return {
    queryKey: [...queryKeys.pets, 'record', id],
    queryFn: () => readData(api.GET('/pets/{id}/record', { params: { path: { id } } })),
    meta: { isPersisted: true },
  };
}

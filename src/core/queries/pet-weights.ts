import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export type PetWeight = Schemas['PetWeight'];

export function useCreatePetWeight(petId: string): ApiMutation<PetWeight, Schemas['CreatePetWeightRequest']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body) => readData(api.POST('/pets/{id}/weights', { params: { path: { id: petId } }, body })),
    invalidatedKeys: [queryKeys.pets],
  });
}

export function useDeletePetWeight(petId: string, weightId: string): ApiMutation<unknown> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () =>
      api.DELETE('/pets/{id}/weights/{weightId}', { params: { path: { id: petId, weightId } } }),
    invalidatedKeys: [queryKeys.pets],
  });
}

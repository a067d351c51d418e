import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { queryKeys } from './query-keys';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export type PetPhoto = Schemas['PetPhoto'];

export const MAX_PET_PHOTO_COUNT = 10;

/** An owner's bookings show the pet's cover photo. */
const COVER_PHOTO_KEYS = [queryKeys.pets, queryKeys.bookings];

export function useCreatePetPhoto(petId: string): ApiMutation<PetPhoto, Schemas['CreatePetPhotoRequest']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body) => readData(api.POST('/pets/{id}/photos', { params: { path: { id: petId } }, body })),
    invalidatedKeys: COVER_PHOTO_KEYS,
  });
}

export function useSetCoverPhoto(petId: string): ApiMutation<unknown, string> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (photoId) =>
      api.POST('/pets/{id}/photos/{photoId}/cover', { params: { path: { id: petId, photoId } } }),
    invalidatedKeys: COVER_PHOTO_KEYS,
  });
}

export function useDeletePetPhoto(petId: string, photoId: string): ApiMutation<unknown> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.DELETE('/pets/{id}/photos/{photoId}', { params: { path: { id: petId, photoId } } }),
    invalidatedKeys: COVER_PHOTO_KEYS,
  });
}

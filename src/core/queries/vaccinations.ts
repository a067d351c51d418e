import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { PET_AND_REMINDER_KEYS } from './pets';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export type Vaccination = Schemas['Vaccination'];
export type VaccinationRequest = Schemas['UpdateVaccinationRequest'];

const VACCINATION_PATH = '/pets/{id}/vaccinations/{vaccinationId}';

/** Creates a vaccination, or replaces the one with `vaccinationId`. */
export function useSaveVaccination(
  petId: string,
  vaccinationId?: string,
): ApiMutation<Vaccination, VaccinationRequest> {
  const api = useApi();

  function createVaccination(id: string, body: VaccinationRequest): Promise<Vaccination> {
    return readData(
      api.POST('/pets/{id}/vaccinations', { params: { path: { id: petId } }, body: { ...body, id } }),
    );
  }

  function replaceVaccination(id: string, body: VaccinationRequest): Promise<Vaccination> {
    return readData(api.PUT(VACCINATION_PATH, { params: { path: { id: petId, vaccinationId: id } }, body }));
  }

  return useApiMutation({
    mutationFn: (body, clientId) =>
      vaccinationId ? replaceVaccination(vaccinationId, body) : createVaccination(clientId, body),
    reconcileRecord: ({ id }, body) => replaceVaccination(id, body),
    invalidatedKeys: PET_AND_REMINDER_KEYS,
  });
}

export function useDeleteVaccination({ petId, id }: Vaccination): ApiMutation<unknown> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.DELETE(VACCINATION_PATH, { params: { path: { id: petId, vaccinationId: id } } }),
    invalidatedKeys: PET_AND_REMINDER_KEYS,
  });
}

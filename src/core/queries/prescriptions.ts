import { readData, type Schemas } from '@/core/api';
import { useApi } from '@/core/services';

import { PET_AND_REMINDER_KEYS } from './pets';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

export type Prescription = Schemas['Prescription'];
export type PrescriptionRequest = Schemas['UpdatePrescriptionRequest'];

const PRESCRIPTION_PATH = '/pets/{id}/prescriptions/{prescriptionId}';

/** Creates a prescription, or replaces the one with `prescriptionId`. */
export function useSavePrescription(
  petId: string,
  prescriptionId?: string,
): ApiMutation<Prescription, PrescriptionRequest> {
  const api = useApi();

  function createPrescription(id: string, body: PrescriptionRequest): Promise<Prescription> {
    return readData(
      api.POST('/pets/{id}/prescriptions', { params: { path: { id: petId } }, body: { ...body, id } }),
    );
  }

  function replacePrescription(id: string, body: PrescriptionRequest): Promise<Prescription> {
    return readData(
      api.PUT(PRESCRIPTION_PATH, { params: { path: { id: petId, prescriptionId: id } }, body }),
    );
  }

  return useApiMutation({
    mutationFn: (body, clientId) =>
      prescriptionId ? replacePrescription(prescriptionId, body) : createPrescription(clientId, body),
    reconcileRecord: ({ id }, body) => replacePrescription(id, body),
    invalidatedKeys: PET_AND_REMINDER_KEYS,
  });
}

export function useDeletePrescription({ petId, id }: Prescription): ApiMutation<unknown> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.DELETE(PRESCRIPTION_PATH, { params: { path: { id: petId, prescriptionId: id } } }),
    invalidatedKeys: PET_AND_REMINDER_KEYS,
  });
}

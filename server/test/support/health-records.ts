import { type ApiClient, getSuccessBody } from './api-client.js';

export const VACCINATION_FIELDS = { name: 'Rabies', givenOn: '2026-04-06' };
export const PRESCRIPTION_FIELDS = {
  drug: 'Meloxicam',
  dose: '1.5 ml',
  frequency: 'Once a day',
  startOn: '2027-04-05',
};

export function addTestVaccination(owner: ApiClient, petId: string, fields: object = {}) {
  return getSuccessBody(owner.post(`/pets/${petId}/vaccinations`, { ...VACCINATION_FIELDS, ...fields }));
}

export function addTestPrescription(owner: ApiClient, petId: string, fields: object = {}) {
  return getSuccessBody(owner.post(`/pets/${petId}/prescriptions`, { ...PRESCRIPTION_FIELDS, ...fields }));
}

export function getPetRecord(owner: ApiClient, petId: string) {
  return getSuccessBody(owner.get(`/pets/${petId}/record`));
}

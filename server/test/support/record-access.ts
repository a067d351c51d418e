import type { ApiClient } from './api-client.js';

export function openPetRecord(vet: ApiClient, bookingId: string) {
  return vet.get(`/bookings/${bookingId}/pet-record`);
}

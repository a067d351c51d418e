import { type ApiClient, getSuccessBody } from './api-client.js';
import { setUpEndedBooking } from './bookings.js';
import type { TestServer } from './test-server.js';

export const SUMMARY_FIELDS = {
  note: 'A mild strain. Rest for ten days.',
  weightKg: 12.4,
  vaccinations: [{ name: 'Rabies', nextDueOn: '2028-04-06', batchNo: 'K7731' }],
  prescriptions: [{ drug: 'Meloxicam', dose: '1.5 ml', frequency: 'Once a day', endOn: '2027-04-15' }],
};

export function postSummary(vet: ApiClient, bookingId: string, body: object = SUMMARY_FIELDS) {
  return vet.post(`/bookings/${bookingId}/summary`, body);
}

export function applySummary(owner: ApiClient, bookingId: string) {
  return owner.post(`/bookings/${bookingId}/summary/apply`);
}

export async function getSummary(client: ApiClient, bookingId: string) {
  const { summary } = await getSuccessBody(client.get(`/bookings/${bookingId}/summary`));
  return summary;
}

export async function setUpBookingWithSummary(server: TestServer, fields: object = SUMMARY_FIELDS) {
  const scenario = await setUpEndedBooking(server);
  await getSuccessBody(postSummary(scenario.vet, scenario.booking.id, fields));
  return scenario;
}

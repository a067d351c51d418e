import type { AvailabilityRule } from '../../src/modules/availability/availability.schemas.js';
import type { TestAccount } from './accounts.js';
import { getSuccessBody } from './api-client.js';
import type { TestServer } from './test-server.js';
import { createVerifiedVet } from './vets.js';

export function createDailyRules(fields: Partial<AvailabilityRule> = {}): AvailabilityRule[] {
  return [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    weekday,
    start: '09:00',
    end: '17:00',
    slotMinutes: 30,
    ...fields,
  }));
}

export function setAvailability(vet: TestAccount, rules: AvailabilityRule[]) {
  return getSuccessBody(vet.put('/me/availability', { rules }));
}

/** A verified vet with 30-minute slots from 09:00 to 17:00 every day. */
export async function createBookableVet(server: TestServer, profileFields: object = {}) {
  const vet = await createVerifiedVet(server, profileFields);
  await setAvailability(vet, createDailyRules());
  return vet;
}

/** Returns `startsAt` of each slot that the vet offers on `date`. */
export async function listSlotStarts(vet: TestAccount, date: string) {
  const { days }: { days: { date: string; slots: { startsAt: string }[] }[] } = await getSuccessBody(
    vet.get(`/vets/${vet.id}/slots`),
  );
  return days.find((day) => day.date === date)?.slots.map((slot) => slot.startsAt);
}

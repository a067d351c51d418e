import type { Slot, VetSlots } from '@/core/queries/slots';

import { RouteError } from '../route-error';
import type { Router } from '../route-types';

const SLOT_DURATION_MS = 30 * 60_000;

export function buildSlot(startsAt: string): Slot {
  return { startsAt, endsAt: new Date(Date.parse(startsAt) + SLOT_DURATION_MS).toISOString() };
}

/** Removes the slot from the list and returns it, or responds with 409 when it is not on offer. */
export function takeSlot(slots: VetSlots, startsAt: string): Slot {
  for (const day of slots.days) {
    const slot = day.slots.find((candidate) => candidate.startsAt === startsAt);
    if (slot) {
      day.slots = day.slots.filter((candidate) => candidate !== slot);
      return slot;
    }
  }
  throw new RouteError(409, 'slot_taken');
}

/** Every vet offers the same fixture, which starts on Tuesday 12 January 2027. */
export function registerSlotRoutes(router: Router): VetSlots {
  const slots: VetSlots = {
    timeZone: 'Europe/London',
    days: [
      { date: '2027-01-12', isClosed: true, slots: [] },
      {
        date: '2027-01-13',
        isClosed: false,
        slots: [buildSlot('2027-01-13T10:30:00.000Z'), buildSlot('2027-01-13T14:00:00.000Z')],
      },
      { date: '2027-01-14', isClosed: false, slots: [] },
      { date: '2027-01-15', isClosed: false, slots: [buildSlot('2027-01-15T09:00:00.000Z')] },
    ],
  };

  router.get('/vets/{id}/slots', () => slots);

  return slots;
}

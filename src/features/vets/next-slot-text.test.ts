import { buildSlot } from '@dev/in-memory-api/routes/slots';

import { formatNextSlot } from './next-slot-text';

const NOW = new Date('2027-01-12T09:00:00Z');
const PAST_SLOT = buildSlot('2027-01-11T16:30:00Z');
const FUTURE_SLOT = buildSlot('2027-01-13T14:00:00Z');

it.each([
  { description: 'no slot', nextSlots: [], expectedText: 'None in 30 days' },
  { description: 'only a past slot', nextSlots: [PAST_SLOT], expectedText: 'Shown when online' },
  {
    description: 'a past and a future slot',
    nextSlots: [PAST_SLOT, FUTURE_SLOT],
    expectedText: 'Tomorrow, 14:00',
  },
])('returns "$expectedText" for $description', ({ nextSlots, expectedText }) => {
  expect(formatNextSlot({ nextSlots, timeZone: 'Europe/London' }, NOW)).toBe(expectedText);
});

it("names the clinic's zone when the phone's differs", () => {
  const vet = { nextSlots: [FUTURE_SLOT], timeZone: 'America/New_York' };

  expect(formatNextSlot(vet, NOW)).toBe('Tomorrow, 09:00 · New York time');
});

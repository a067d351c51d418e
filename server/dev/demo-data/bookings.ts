import { type DemoBooking, insertDemoBooking } from './demo-booking.js';
import type { DemoSeeder } from './demo-seeder.js';

const MAYA_PAST_BOOKINGS: DemoBooking[] = [
  {
    key: 'biscuit-completed',
    petKey: 'biscuit',
    vetKey: 'amara',
    dayOffset: -2,
    time: '11:30',
    reason: 'Stiff after long walks',
    status: 'completed',
  },
  {
    key: 'miso-declined',
    petKey: 'miso',
    vetKey: 'tomas',
    dayOffset: -9,
    time: '15:00',
    reason: 'Scratching her ears',
    status: 'declined',
    declineReason: "I'm in surgery that afternoon. Any morning would suit.",
  },
  {
    key: 'clover-completed',
    petKey: 'clover',
    vetKey: 'helen',
    dayOffset: -41,
    time: '12:00',
    reason: 'Dental check',
    status: 'completed',
  },
  {
    key: 'clover-expired',
    petKey: 'clover',
    vetKey: 'priya',
    dayOffset: -45,
    time: '11:00',
    reason: 'Dental check',
    status: 'requested',
  },
];

const AMARA_PAST_BOOKINGS: DemoBooking[] = [
  { petKey: 'juno', vetKey: 'amara', dayOffset: -2, time: '09:30', reason: 'Nail trim', status: 'no_show' },
  {
    key: 'rufus-unclosed',
    petKey: 'rufus',
    vetKey: 'amara',
    dayOffset: -2,
    time: '12:00',
    reason: 'Sore ear',
    status: 'accepted',
  },
];

/** Dr Okafor's bookings, one list per day from today. Each stays accepted until it has ended. */
const AGENDA = [
  [
    { time: '09:00', petKey: 'pepper', reason: 'Annual check' },
    { time: '10:30', petKey: 'kiwi', reason: 'Feather loss' },
    { time: '13:30', petKey: 'sheldon', reason: 'Not eating' },
    { time: '16:00', petKey: 'hazel', reason: 'Booster' },
  ],
  [
    { time: '10:00', petKey: 'mabel', reason: 'Cut paw pad' },
    { time: '10:30', petKey: 'biscuit', reason: 'Limping on back leg', key: 'biscuit-confirmed' },
    { time: '11:00', petKey: 'nala', reason: 'Losing weight' },
    {
      time: '12:00',
      petKey: 'bartholomew',
      reason: 'Check of the stitches after his operation, and advice on exercise',
    },
  ],
  [
    { time: '09:00', petKey: 'murphy', reason: 'Kennel cough vaccine' },
    { time: '09:30', petKey: 'tango', reason: 'Beak and nail trim' },
    { time: '10:30', petKey: 'mochi', reason: 'Runny eye' },
    { time: '11:00', petKey: 'otis', reason: 'Back pain' },
    { time: '12:00', petKey: 'saffron', reason: 'Hairballs' },
  ],
  [
    { time: '09:00', petKey: 'juno', reason: 'Ear infection' },
    { time: '11:30', petKey: 'mabel', reason: 'Dressing change' },
  ],
  [
    { time: '09:30', petKey: 'nala', reason: 'Blood test results' },
    { time: '10:00', petKey: 'sheldon', reason: 'Weigh-in' },
    { time: '11:00', petKey: 'kiwi', reason: 'Follow-up' },
  ],
  [{ time: '10:30', petKey: 'otis', reason: 'Pain review' }],
];

/** Dr Okafor's open requests, one for each of the next three days. */
const REQUESTS = [
  { key: 'rufus-requested', time: '09:30', petKey: 'rufus', reason: 'Upset stomach', createdHoursAgo: 19 },
  { key: 'pepper-requested', time: '11:30', petKey: 'pepper', reason: 'Dental clean', createdHoursAgo: 11 },
  { key: 'miso-requested', time: '10:00', petKey: 'miso', reason: 'Rabies booster', createdHoursAgo: 0.8 },
];

/** Each pet of a row had one completed visit with the vet, two weeks before the pet that precedes it. */
const BOOKING_HISTORY = [
  { vetKey: 'amara', reason: 'Off colour', petKeys: ['pepper', 'mabel', 'hazel', 'murphy', 'nala', 'rufus'] },
  { vetKey: 'tomas', reason: 'Itchy skin', petKeys: ['rufus', 'juno', 'saffron', 'mabel', 'pepper', 'otis'] },
  {
    vetKey: 'amara',
    reason: 'Booster',
    petKeys: ['otis', 'mochi', 'juno', 'saffron', 'bartholomew', 'mabel'],
  },
  { vetKey: 'jonas', reason: 'Health check', petKeys: ['murphy', 'nala', 'hazel', 'otis', 'pepper'] },
  { vetKey: 'maximilian', reason: 'Joint assessment', petKeys: ['bartholomew', 'otis', 'rufus', 'murphy'] },
  { vetKey: 'siobhan', reason: 'Beak and nail trim', petKeys: ['kiwi', 'tango'] },
  { vetKey: 'gareth', reason: 'Tick removal', petKeys: ['murphy', 'juno'] },
  { vetKey: 'helen', reason: 'Dental check', petKeys: ['mochi', 'saffron', 'hazel'] },
];

export async function seedBookings(seeder: DemoSeeder): Promise<void> {
  const bookings = [...listCompletedBookings(), ...MAYA_PAST_BOOKINGS, ...listAmaraBookings()];
  for (const booking of bookings) {
    await insertDemoBooking(seeder, booking);
  }
}

function listCompletedBookings(): DemoBooking[] {
  return BOOKING_HISTORY.flatMap(({ vetKey, reason, petKeys }, rowIndex) =>
    petKeys.map((petKey, petIndex) => ({
      petKey,
      vetKey,
      dayOffset: -3 - 2 * rowIndex - 14 * petIndex,
      time: '11:00',
      reason,
      status: 'completed',
    })),
  );
}

function listAmaraBookings(): DemoBooking[] {
  const agenda = AGENDA.flatMap((bookings, dayOffset) =>
    bookings.map((booking): DemoBooking => ({ ...booking, vetKey: 'amara', dayOffset, status: 'completed' })),
  );
  const requests = REQUESTS.map((request, index): DemoBooking => ({
    ...request,
    vetKey: 'amara',
    dayOffset: index + 1,
    status: 'requested',
  }));
  return [...AMARA_PAST_BOOKINGS, ...agenda, ...requests];
}

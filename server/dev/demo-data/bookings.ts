import { type DemoBooking, insertDemoBooking } from './demo-booking.js';
import type { DemoSeeder } from './demo-seeder.js';

const MAYA_PAST_BOOKINGS: DemoBooking[] = [
  {
    key: 'biscuit-completed',
    pet: 'biscuit',
    vet: 'amara',
    dayOffset: -2,
    time: '11:30',
    reason: 'Stiff after long walks',
    status: 'completed',
  },
  {
    key: 'miso-declined',
    pet: 'miso',
    vet: 'tomas',
    dayOffset: -9,
    time: '15:00',
    reason: 'Scratching her ears',
    status: 'declined',
    statusReason: "I'm in surgery that afternoon. Any morning would suit.",
  },
  {
    key: 'clover-completed',
    pet: 'clover',
    vet: 'helen',
    dayOffset: -41,
    time: '12:00',
    reason: 'Dental check',
    status: 'completed',
  },
  {
    key: 'clover-expired',
    pet: 'clover',
    vet: 'priya',
    dayOffset: -45,
    time: '11:00',
    reason: 'Dental check',
    status: 'requested',
  },
];

/** Dr Okafor's bookings, one list per day from today. Each stays accepted until it has ended. */
const AGENDA = [
  [
    { time: '09:00', pet: 'pepper', reason: 'Annual check' },
    { time: '10:30', pet: 'kiwi', reason: 'Feather loss' },
    { time: '13:30', pet: 'sheldon', reason: 'Not eating' },
    { time: '16:00', pet: 'hazel', reason: 'Booster' },
  ],
  [
    { time: '10:00', pet: 'mabel', reason: 'Cut paw pad' },
    { time: '10:30', pet: 'biscuit', reason: 'Limping on back leg', key: 'biscuit-confirmed' },
    { time: '11:00', pet: 'nala', reason: 'Losing weight' },
    {
      time: '12:00',
      pet: 'bartholomew',
      reason: 'Check of the stitches after his operation, and advice on exercise',
    },
  ],
  [
    { time: '09:00', pet: 'murphy', reason: 'Kennel cough vaccine' },
    { time: '09:30', pet: 'tango', reason: 'Beak and nail trim' },
    { time: '10:30', pet: 'mochi', reason: 'Runny eye' },
    { time: '11:00', pet: 'otis', reason: 'Back pain' },
    { time: '12:00', pet: 'saffron', reason: 'Hairballs' },
  ],
  [
    { time: '09:00', pet: 'juno', reason: 'Ear infection' },
    { time: '11:30', pet: 'mabel', reason: 'Dressing change' },
  ],
  [
    { time: '09:30', pet: 'nala', reason: 'Blood test results' },
    { time: '10:00', pet: 'sheldon', reason: 'Weigh-in' },
    { time: '11:00', pet: 'kiwi', reason: 'Follow-up' },
  ],
  [{ time: '10:30', pet: 'otis', reason: 'Pain review' }],
];

/** Dr Okafor's open requests, one for each of the next three days. */
const REQUESTS = [
  { key: 'rufus-requested', time: '09:30', pet: 'rufus', reason: 'Upset stomach', createdHoursAgo: 19 },
  { key: 'pepper-requested', time: '11:30', pet: 'pepper', reason: 'Dental clean', createdHoursAgo: 11 },
  { key: 'miso-requested', time: '10:00', pet: 'miso', reason: 'Rabies booster', createdHoursAgo: 0.8 },
];

/** Each pet had one completed visit with the vet. */
const BOOKING_HISTORY = [
  { vet: 'amara', reason: 'Annual check', pets: ['pepper', 'mabel', 'hazel', 'murphy', 'nala', 'rufus'] },
  { vet: 'tomas', reason: 'Itchy skin', pets: ['rufus', 'juno', 'saffron', 'mabel', 'pepper', 'otis'] },
  { vet: 'amara', reason: 'Booster', pets: ['otis', 'mochi', 'juno', 'saffron', 'bartholomew', 'mabel'] },
  { vet: 'jonas', reason: 'Health check', pets: ['murphy', 'nala', 'hazel', 'otis', 'pepper'] },
  { vet: 'maximilian', reason: 'Joint assessment', pets: ['bartholomew', 'otis', 'rufus', 'murphy'] },
  { vet: 'siobhan', reason: 'Beak and nail trim', pets: ['kiwi', 'tango'] },
  { vet: 'gareth', reason: 'Tick removal', pets: ['murphy', 'juno'] },
  { vet: 'helen', reason: 'Dental check', pets: ['mochi', 'saffron', 'hazel'] },
];

export async function seedBookings(seeder: DemoSeeder): Promise<void> {
  const bookings = [...listCompletedBookings(), ...MAYA_PAST_BOOKINGS, ...listAmaraBookings()];
  for (const booking of bookings) {
    await insertDemoBooking(seeder, booking);
  }
}

function listCompletedBookings(): DemoBooking[] {
  return BOOKING_HISTORY.flatMap(({ vet, reason, pets }, rowIndex) =>
    pets.map((pet, petIndex) => ({
      pet,
      vet,
      dayOffset: -3 - 2 * rowIndex - 14 * petIndex,
      time: '11:00',
      reason,
      status: 'completed',
    })),
  );
}

function listAmaraBookings(): DemoBooking[] {
  const agenda = AGENDA.flatMap((bookings, dayOffset) =>
    bookings.map((booking): DemoBooking => ({ ...booking, vet: 'amara', dayOffset, status: 'completed' })),
  );
  const requests = REQUESTS.map((request, index): DemoBooking => ({
    ...request,
    vet: 'amara',
    dayOffset: index + 1,
    status: 'requested',
  }));
  const pastBooking = { vet: 'amara', dayOffset: -2 };
  return [
    { ...pastBooking, pet: 'juno', time: '09:30', reason: 'Nail trim', status: 'no_show' },
    {
      ...pastBooking,
      pet: 'rufus',
      time: '12:00',
      reason: 'Sore ear',
      status: 'accepted',
      key: 'rufus-unclosed',
    },
    ...agenda,
    ...requests,
  ];
}

import { buildBooking } from '@dev/in-memory-api/routes/bookings';

import { describeClosedRecord } from './record-access';

it.each([
  [{ status: 'completed' }, '7 days after the visit is completed.'],
  [{ status: 'accepted' }, '7 days after the visit ends.'],
  [{ status: 'requested' }, 'until the request expires'],
  [{ status: 'declined' }, "didn't go ahead"],
  [{ status: 'cancelled', rescheduledToId: 'replacement' }, 'on the new booking'],
  [{ status: 'completed', pet: null }, 'deleted'],
] as const)('explains the closed record of a booking with %j', (fields, expectedText) => {
  expect(describeClosedRecord(buildBooking(fields))).toContain(expectedText);
});

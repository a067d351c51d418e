import { buildBooking } from '@dev/in-memory-api/routes/bookings';

import { formatPetAndReason } from './booking-text';

it.each([
  [{ reason: null }, 'Biscuit'],
  [{ reason: 'Off food\n\nsince Sunday' }, 'Biscuit · Off food since Sunday'],
  [{ reason: 'Limping', pet: null }, 'Deleted pet · Limping'],
])('formats the pet and reason of %j as "%s"', (overrides, expectedText) => {
  expect(formatPetAndReason(buildBooking(overrides))).toBe(expectedText);
});

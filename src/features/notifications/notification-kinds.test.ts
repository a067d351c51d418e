import { getSubjectHref } from './notification-kinds';

it.each([
  ['booking_cancelled', 'owner', '/bookings/42'],
  ['booking_cancelled', 'vet', '/visits/42'],
  ['answer_new', 'owner', '/questions/42'],
  ['article_hidden', 'vet', '/articles/42'],
  ['vet_verified', 'vet', '/profile'],
  ['review_new', 'vet', '/vets/42/reviews'],
  ['dose_due', 'owner', '/doses/42'],
] as const)('links %s for the %s to %s', (kind, role, expectedHref) => {
  expect(getSubjectHref({ kind, subjectId: '42' }, role)).toBe(expectedHref);
});

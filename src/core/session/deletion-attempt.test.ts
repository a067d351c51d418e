import { createStore } from 'zustand';

import { hasRecentDeletionAttempt, recordDeletionAttempt } from './deletion-attempt';

it.each([
  ['2027-01-19T08:59:59Z', true],
  ['2027-01-19T09:00:00Z', false],
])('at %s returns %s for an attempt on 12 January at 09:00', (now, expected) => {
  const accountStore = createStore(() => ({}));
  jest.useFakeTimers({ now: new Date('2027-01-12T09:00:00Z') });
  recordDeletionAttempt(accountStore);

  jest.setSystemTime(new Date(now));

  expect(hasRecentDeletionAttempt(accountStore)).toBe(expected);
});

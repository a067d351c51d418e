import { formatLongestWait, formatSegmentLabel } from './queue-text';

it.each([
  [0, 'Reports'],
  [99, 'Reports · 99'],
  [100, 'Reports · 99+'],
])('labels a queue of %i items "%s"', (itemCount, expectedLabel) => {
  expect(formatSegmentLabel('Reports', itemCount)).toBe(expectedLabel);
});

it.each([
  [null, null, 'Nothing is waiting'],
  ['2027-01-12T09:00:05Z', null, 'Oldest item waiting 1 min'],
  ['2027-01-12T08:30:00Z', '2027-01-12T04:00:00Z', 'Oldest item waiting 5 h'],
  ['2027-01-10T08:00:00Z', '2027-01-12T04:00:00Z', 'Oldest item waiting 2 days'],
])('formats a vet from %s and a report from %s as "%s"', (submittedAt, reportedAt, expectedText) => {
  const queues = {
    pendingVets: { count: 1, oldestItemAt: submittedAt },
    reportedPosts: { count: 1, oldestItemAt: reportedAt },
  };

  expect(formatLongestWait(queues, new Date('2027-01-12T09:00:00Z'))).toBe(expectedText);
});

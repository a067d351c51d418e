import { formatReasonCounts } from './post-text';

it.each([
  [['spam'], 'Reported as spam (1)'],
  [['spam', 'unsafe_advice'], 'Reported as spam (1) and unsafe advice (1)'],
  [['spam', 'abuse', 'other'], 'Reported as spam (1), abuse (1) and something else (1)'],
])('formats %j as "%s"', (reasons, expectedText) => {
  expect(formatReasonCounts(reasons.map((reason) => ({ reason, count: 1 })))).toBe(expectedText);
});

import { formatReasonCounts } from './post-text';

it.each([
  [['spam'], 'Reported as spam\u00a0(1)'],
  [['spam', 'unsafe_advice'], 'Reported as spam\u00a0(1) and unsafe advice\u00a0(1)'],
  [['spam', 'abuse', 'other'], 'Reported as spam\u00a0(1), abuse\u00a0(1) and something else\u00a0(1)'],
])('formats %j as "%s"', (reasons, expectedText) => {
  expect(formatReasonCounts(reasons.map((reason) => ({ reason, count: 1 })))).toBe(expectedText);
});

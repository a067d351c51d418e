import { createNextRange, formatTimeRange } from './time-range';

it('formats an end of 24:00 as midnight', () => {
  expect(formatTimeRange({ start: '20:00', end: '24:00' })).toBe('20:00 – 00:00');
});

it.each([
  ['12:30', { start: '13:30', end: '15:30' }],
  ['22:30', { start: '23:00', end: '24:00' }],
])('creates the range that follows one ending at %s', (end, expectedRange) => {
  expect(createNextRange([{ start: '09:00', end }])).toEqual(expectedRange);
});

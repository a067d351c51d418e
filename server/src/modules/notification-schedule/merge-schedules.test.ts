import { expect, it } from 'vitest';
import { mergeSchedules } from './merge-schedules.js';

function createSchedule(...epochMsValues: number[]) {
  return epochMsValues.map((epochMs) => ({ fireAt: new Date(epochMs) }));
}

it('selects the next item of every schedule before any later item', () => {
  const items = mergeSchedules([createSchedule(1, 2, 3), createSchedule(365)], 3);

  expect(items).toEqual(createSchedule(1, 365, 2));
});

it('selects the later items by time', () => {
  const items = mergeSchedules([createSchedule(1, 4, 6), createSchedule(2, 3, 5)], 5);

  expect(items).toEqual(createSchedule(1, 2, 3, 4, 5));
});

it('keeps the earliest schedules when there are more than the limit', () => {
  const items = mergeSchedules([createSchedule(3), createSchedule(1), createSchedule(2)], 2);

  expect(items).toEqual(createSchedule(1, 2));
});

it('returns every item when there are fewer than the limit', () => {
  expect(mergeSchedules([createSchedule(1, 2), createSchedule()], 60)).toEqual(createSchedule(1, 2));
});

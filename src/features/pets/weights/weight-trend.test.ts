import { computeChartPoints, formatWeightChange } from './weight-trend';

it('spaces the points by date', () => {
  const points = computeChartPoints([
    { measuredOn: '2027-01-01', weightKg: 10 },
    { measuredOn: '2027-01-02', weightKg: 12 },
    { measuredOn: '2027-01-11', weightKg: 11 },
  ]);

  expect(points).toEqual([
    { x: 0, y: 0 },
    { x: 0.1, y: 1 },
    { x: 1, y: 0.5 },
  ]);
});

it('centres equal weights vertically', () => {
  const points = computeChartPoints([
    { measuredOn: '2027-01-01', weightKg: 4 },
    { measuredOn: '2027-02-01', weightKg: 4 },
  ]);

  expect(points).toMatchObject([{ y: 0.5 }, { y: 0.5 }]);
});

it.each([
  ['2026-01-11', 11.8, 'No change in 10 days'],
  ['2026-07-03', 12.4, '+600 g in 6 months'],
  ['2029-01-01', 10.3, '−1.5 kg in 3 years'],
])('describes the change from 11.8 kg on 2026-01-01 to %s at %d kg', (measuredOn, weightKg, expectedText) => {
  expect(formatWeightChange({ measuredOn: '2026-01-01', weightKg: 11.8 }, { measuredOn, weightKg })).toBe(
    expectedText,
  );
});

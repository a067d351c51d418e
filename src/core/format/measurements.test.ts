import { formatDistance, formatWeight, parseWeight } from './measurements';

describe('parseWeight', () => {
  it.each([
    ['4,5', 4.5],
    ['4.5', 4.5],
    [' 4.5 ', 4.5],
    ['0,035', 0.035],
    ['.5', 0.5],
    ['12 KG', 12],
    ['1.23456', 1.235],
  ])('parses "%s" as %d kg', (text, expectedWeightKg) => {
    expect(parseWeight(text)).toBe(expectedWeightKg);
  });

  it.each(['', '-1', '0', '0.0001', '4.5.1', '1e3', '9 lb'])('returns null for "%s"', (text) => {
    expect(parseWeight(text)).toBeNull();
  });
});

describe('formatWeight', () => {
  it.each([
    [0.035, '35 g'],
    [1, '1 kg'],
    [12.4, '12.4 kg'],
  ])('formats %d as "%s"', (weightKg, expectedText) => {
    expect(formatWeight(weightKg)).toBe(expectedText);
  });
});

describe('formatDistance', () => {
  it.each([
    [0, '50\u00a0m'],
    [0.34, '350\u00a0m'],
    [0.99, '1\u00a0km'],
    [1.24, '1.2\u00a0km'],
    [23.6, '24\u00a0km'],
  ])('formats %d as "%s"', (distanceKm, expectedText) => {
    expect(formatDistance(distanceKm)).toBe(expectedText);
  });
});

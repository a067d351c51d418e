import { describe, expect, it } from 'vitest';
import { calculateRating } from './rating.js';

describe('calculateRating', () => {
  it.each([
    { fiveStarCount: 1, fourStarCount: 1, expectedAverage: 4.5 },
    { fiveStarCount: 1, fourStarCount: 2, expectedAverage: 4.3 },
    { fiveStarCount: 1, fourStarCount: 3, expectedAverage: 4.3 },
    { fiveStarCount: 7, fourStarCount: 13, expectedAverage: 4.4 },
    { fiveStarCount: 19, fourStarCount: 1, expectedAverage: 5 },
  ])(
    'averages $fiveStarCount five-star and $fourStarCount four-star reviews to $expectedAverage',
    ({ fiveStarCount, fourStarCount, expectedAverage }) => {
      const rating = calculateRating([
        { stars: 5, count: fiveStarCount },
        { stars: 4, count: fourStarCount },
      ]);

      expect(rating.ratingAvg).toBe(expectedAverage);
    },
  );

  it('has no average without reviews', () => {
    expect(calculateRating([{ stars: 5, count: 0 }])).toEqual({ ratingAvg: null, ratingCount: 0 });
  });
});

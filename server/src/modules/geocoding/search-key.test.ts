import { describe, expect, it } from 'vitest';
import { convertToSearchKey } from './search-key.js';

describe('convertToSearchKey', () => {
  it.each([
    ['  MÜNCHEN ', 'munchen'],
    ['Łódź', 'lodz'],
    ['Gießen', 'giessen'],
    ['İstanbul', 'istanbul'],
    ['Stoke-on-Trent', 'stoke on trent'],
    ['King’s Lynn', 'kings lynn'],
    ['Saint Louis', 'st louis'],
    ['St. Louis', 'st louis'],
    ['Washington D.C.', 'washington dc'],
    ['Москва', 'москва'],
    ['%_\\', ''],
  ])('converts %j to %j', (text, expectedKey) => {
    expect(convertToSearchKey(text)).toBe(expectedKey);
  });
});

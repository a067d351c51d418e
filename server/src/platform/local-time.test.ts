import { describe, expect, it } from 'vitest';
import { convertToInstant } from './local-time.js';

describe('convertToInstant', () => {
  it.each([
    ['an ordinary time', 'Asia/Kathmandu', '2027-04-05', '09:30', '2027-04-05T03:45Z'],
    ['the end of an ordinary day', 'Europe/Berlin', '2027-04-05', '24:00', '2027-04-05T22:00Z'],
    ['the end of a 23-hour day', 'Europe/Berlin', '2027-03-28', '24:00', '2027-03-28T22:00Z'],
    ['a time after a 30-minute change', 'Australia/Lord_Howe', '2024-10-06', '09:00', '2024-10-05T22:00Z'],
    ['a time before a skipped midnight', 'America/Santiago', '2024-09-07', '23:30', '2024-09-08T03:30Z'],
    ['a time after a skipped midnight', 'America/Santiago', '2024-09-08', '09:00', '2024-09-08T12:00Z'],
    ['a time after a repeated midnight', 'America/Havana', '2024-11-03', '09:00', '2024-11-03T14:00Z'],
  ])('converts %s in %s', (_description, timeZone, date, time, expectedInstant) => {
    expect(convertToInstant(date, time, timeZone)).toEqual(new Date(expectedInstant));
  });
});

import type { Position } from '@/core/device/types/location';

const KILOMETRES_PER_DEGREE_OF_LATITUDE = 111.32;

/** Every test starts at this time: Monday 5 April 2027, 08:00 in London. */
export const START_TIME = '2027-04-05T07:00:00.000Z';
export const DEFAULT_TIME_ZONE = 'Europe/London';
export const DEFAULT_CITY = 'Bristol, England';
/** The centre of DEFAULT_CITY. */
export const DEFAULT_POSITION: Position = { lat: 51.4552, lng: -2.5966 };

/** Returns the position that is `distanceKm` north of DEFAULT_POSITION. */
export function getPositionAtDistance(distanceKm: number): Position {
  return { ...DEFAULT_POSITION, lat: DEFAULT_POSITION.lat + distanceKm / KILOMETRES_PER_DEGREE_OF_LATITUDE };
}

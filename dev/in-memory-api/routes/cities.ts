import type { CitySearchResult } from '@/core/queries/cities';

import type { Router } from '../route-types';

function buildCity(name: string, lat: number, lng: number): CitySearchResult {
  const label = `${name}, England`;
  return {
    name,
    label,
    area: 'England, United Kingdom',
    region: 'England',
    countryCode: 'GB',
    timeZone: 'Europe/London',
    lat,
    lng,
  };
}

export const BRISTOL = buildCity('Bristol', 51.4552, -2.5967);

export const CITIES = [BRISTOL, buildCity('Brighton', 50.8284, -0.1395), buildCity('Wells', 51.2079, -2.649)];

export function registerCityRoutes(router: Router): void {
  router.get('/cities', ({ query: { query } }) => ({
    items: CITIES.filter((city) => city.name.toLowerCase().startsWith(query.toLowerCase())),
  }));

  router.get('/cities/nearest', () => BRISTOL);

  router.get('/geocode', ({ query: { address } }) => {
    const city = CITIES.find(({ name }) => address.includes(name));
    return { match: city ? { ...city, precision: 'city' as const } : null };
  });
}

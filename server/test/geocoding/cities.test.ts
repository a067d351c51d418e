import { describe, expect, it } from 'vitest';
import type { CitySearchResult } from '../../src/modules/geocoding/geocoding.schemas.js';
import { GeocodingService } from '../../src/modules/geocoding/geocoding.service.js';
import { signInAs } from '../support/accounts.js';
import { getSuccessBody } from '../support/api-client.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer({ hasGeodata: true });

async function searchCities(query: string): Promise<CitySearchResult[]> {
  const client = await signInAs(server);
  const { items } = await getSuccessBody(client.get(`/cities?query=${encodeURIComponent(query)}`));
  return items;
}

describe('GET /cities', () => {
  it('returns the position and the time zone of a city to a session without an account', async () => {
    const [city] = await searchCities('Bristol');

    expect(city).toEqual({
      name: 'Bristol',
      region: 'England',
      countryCode: 'GB',
      label: 'Bristol, England',
      area: 'England, United Kingdom',
      lat: 51.4552,
      lng: -2.5966,
      timeZone: 'Europe/London',
    });
  });

  it.each([
    ['a prefix', 'brist', 'Bristol, England'],
    ['a prefix that is also an alias of a small town', 'lon', 'London, England'],
    ['case and spaces', '  LONDON ', 'London, England'],
    ['a name without its accents', 'sao paulo', 'São Paulo, Brazil'],
    ['a local name', 'München', 'Munich, Bavaria'],
    ['an English name', 'Geneva', 'Genève, Geneva'],
    ['a prefix in another script', 'Москв', 'Moscow, Russia'],
    ['a whole name that is also a prefix of a larger city', 'Bath', 'Bath, England'],
    ['a region', 'Portland, Maine', 'Portland, Maine'],
    ['a region without a comma', 'portland maine', 'Portland, Maine'],
    ['a prefix of a region', 'London, Ont', 'London, Ontario'],
    ['a state code that is also a prefix of another state', 'Jackson, MI', 'Jackson, Michigan'],
    ['a country', 'Boston, UK', 'Boston, England'],
  ])('lists the best match first for %s', async (_description, query, expectedLabel) => {
    const [city] = await searchCities(query);

    expect(city?.label).toBe(expectedLabel);
  });

  it.each([
    ['Berlin', 'Germany'],
    ['Richmond, North Yorkshire', 'North Yorkshire, England, United Kingdom'],
  ])('returns for %j the area %j', async (query, expectedArea) => {
    const [city] = await searchCities(query);

    expect(city?.area).toBe(expectedArea);
  });

  it('lists at most 10 cities', async () => {
    expect(await searchCities('s')).toHaveLength(10);
  });

  it.each(['zzzzzz', '%', "'; --", '🐕', 'Bristol, Narnia'])('lists no city for %j', async (query) => {
    expect(await searchCities(query)).toEqual([]);
  });

  it.each(['', '%00', 'a'.repeat(201)])('returns 400 naming query for invalid text %#', async (query) => {
    const client = await signInAs(server);

    const response = await client.get(`/cities?query=${query}`);

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: { query: expect.any(String) } } });
  });
});

describe('GET /cities/nearest', () => {
  it.each([
    [51.46, -2.6, 'Europe/London'],
    [34.09, -118.41, 'America/Los_Angeles'],
    [69.6, 19, 'Europe/Oslo'],
    [-33.9, 151.2, 'Australia/Sydney'],
  ])('returns for %d, %d a city in %s', async (lat, lng, timeZone) => {
    const client = await signInAs(server);

    const response = await client.get(`/cities/nearest?lat=${lat}&lng=${lng}`);

    expect(response).toMatchObject({ status: 200, body: { timeZone } });
  });

  it.each(['', '91', 'north'])('returns 400 naming lat for lat=%s', async (lat) => {
    const client = await signInAs(server);

    const response = await client.get(`/cities/nearest?lat=${lat}&lng=0`);

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: { lat: expect.any(String) } } });
  });
});

describe('GeocodingService.findCityByName', () => {
  it.each([
    ['munich', 'Munich, Bavaria'],
    ['Portland', 'Portland, Oregon'],
    ['Portland, Maine', 'Portland, Maine'],
    ['Richmond, North Yorkshire, England', 'Richmond, North Yorkshire, England'],
  ])('resolves %j to %s', async (text, label) => {
    expect(await server.app.get(GeocodingService).findCityByName(text)).toMatchObject({ label });
  });

  it('returns null for a prefix of a name', async () => {
    expect(await server.app.get(GeocodingService).findCityByName('Edinbu')).toBeNull();
  });
});

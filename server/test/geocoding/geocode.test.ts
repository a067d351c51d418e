import { describe, expect, it } from 'vitest';
import { signInAs } from '../support/accounts.js';
import { getSuccessBody } from '../support/api-client.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer({ hasGeodata: true });

async function geocodeAddress(address: string) {
  const client = await signInAs(server);
  const { match } = await getSuccessBody(client.get(`/geocode?address=${encodeURIComponent(address)}`));
  return match;
}

describe('GET /geocode', () => {
  it('returns the position and the time zone of a ZIP code', async () => {
    expect(await geocodeAddress('9 Elm Dr, CA 90210')).toEqual({
      lat: 34.0901,
      lng: -118.4065,
      timeZone: 'America/Los_Angeles',
      label: 'Beverly Hills, California, 90210',
      precision: 'postal_code',
    });
  });

  it.each([
    ['90210', 'Beverly Hills, California, 90210'],
    ['9 Elm Dr, 90210, USA', 'Beverly Hills, California, 90210'],
    ['9 Elm Dr, Los Angeles 90210', 'Beverly Hills, California, 90210'],
    ['1 Main St Portland ME 04101-1234', 'Portland, Maine, 04101'],
    ['10001 Main St, Houston, TX 77025', 'Houston, Texas, 77025'],
  ])('matches the ZIP code of %j', async (address, label) => {
    expect(await geocodeAddress(address)).toMatchObject({ label, precision: 'postal_code' });
  });

  it.each([
    ['München', 'Munich, Bavaria'],
    ['munich', 'Munich, Bavaria'],
    ['1 Main St, Portland, Maine', 'Portland, Maine'],
    ['5 State St, Albany, New York', 'Albany, New York'],
    ['12 Bank St New London', 'New London, Connecticut'],
    ['4 Mill Lane, Guildford, Surrey', 'Guildford, England'],
    ['8 The Mall, Clifton, Bristol BS8 4DR, UK', 'Bristol, England'],
    ['The Old Barn\nMill Lane\nEly', 'Ely, England'],
    ['Damrak 1, 1012 LG Amsterdam', 'Amsterdam, North Holland'],
    ['1 Queen St W, Toronto ON M5H 2N2', 'Toronto, Ontario'],
    ['10 Hunter St, Newcastle NSW 2300', 'Newcastle, New South Wales'],
  ])('matches the city of %j', async (address, label) => {
    expect(await geocodeAddress(address)).toMatchObject({ label, precision: 'city' });
  });

  it.each([
    ['12 London Road, Reading', 'Reading, England'],
    ['12 London Road Reading', 'Reading, England'],
    ['Unit 4, London Road, Reading RG1 5AQ', 'Reading, England'],
    ['Via Roma 12, Verona, Italy', 'Verona, Veneto'],
    ['5 Avenue de Paris, Versailles', 'Versailles, Île-de-France'],
  ])('ignores the street name in %j', async (address, label) => {
    expect(await geocodeAddress(address)).toMatchObject({ label });
  });

  it.each([
    ['10115 Berlin', 'Berlin, Germany'],
    ['Invalidenstraße 5, Berlin, 10115', 'Berlin, Germany'],
    ['10001 Main St, Houston', 'Houston, Texas'],
    ['10001 Main St, New York', 'New York City, New York'],
  ])('does not read the number in %j as a ZIP code', async (address, label) => {
    expect(await geocodeAddress(address)).toMatchObject({ label, precision: 'city' });
  });

  it.each(['12 London Road', '14 High Street', '10001 Main St', 'Via Roma 12, Zzzzzz', '%', '🐕'])(
    'returns no match for %j',
    async (address) => {
      expect(await geocodeAddress(address)).toBeNull();
    },
  );
});

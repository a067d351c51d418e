import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable } from '../../platform/database/database.js';
import type { CityCandidate } from './city-match.js';
import type { CityQuery } from './city-query.js';
import type { City, Position } from './geocoding.schemas.js';
import type { PostalCodeCandidate } from './postal-code-match.js';

const CITY_COLUMNS = 'name, region, country_code, label, lat, lng, time_zone';
const MAX_SCANNED_ALIAS_COUNT = 200;
const KILOMETRES_PER_MILE = 1.609344;

type CityCandidateRow = City & Omit<CityCandidate, 'city'>;

@Injectable()
export class GeocodingRepository {
  async listCityCandidates(database: Queryable, searchKeys: string[]): Promise<CityCandidate[]> {
    const rows = await database.query<CityCandidateRow>(
      `SELECT ${CITY_COLUMNS}, population, string_to_array(area_key, ' ') AS area_words,
              search_key, false AS is_alias
       FROM cities WHERE search_key = ANY($1)
       UNION ALL
       SELECT ${CITY_COLUMNS}, population, string_to_array(area_key, ' '), alias.search_key, true
       FROM city_aliases alias JOIN cities ON cities.id = alias.city_id WHERE alias.search_key = ANY($1)`,
      [searchKeys],
    );
    return rows.map(({ searchKey, isAlias, population, areaWords, ...city }) => ({
      city,
      searchKey,
      isAlias,
      population,
      areaWords,
    }));
  }

  /** The alias branch runs only when the names do not fill `limit`. A search key has no LIKE wildcard. */
  listCitiesByPrefix(
    database: Queryable,
    { nameKey, areaPrefixes }: CityQuery,
    limit: number,
  ): Promise<City[]> {
    return database.query<City>(
      `(SELECT ${CITY_COLUMNS} FROM cities
        WHERE search_key LIKE $1 AND ' ' || area_key LIKE ALL($2)
        ORDER BY population DESC LIMIT $3)
       UNION ALL
       (SELECT ${CITY_COLUMNS} FROM cities
        WHERE id IN (SELECT city_id FROM city_aliases WHERE search_key LIKE $1
                     ORDER BY search_key LIMIT ${MAX_SCANNED_ALIAS_COUNT})
          AND search_key NOT LIKE $1 AND ' ' || area_key LIKE ALL($2)
        ORDER BY population DESC LIMIT $3)
       LIMIT $3`,
      [`${nameKey}%`, areaPrefixes.map((prefix) => `% ${prefix}%`), limit],
    );
  }

  /**
   * The index orders by distance in degrees, so the outer query sorts again by true distance.
   * Time zones follow borders, so a nearby city in `preferredArea` wins over a closer one outside it.
   */
  async getNearestCity(
    database: Queryable,
    { lat, lng }: Position,
    preferredArea?: Pick<City, 'countryCode' | 'region'>,
  ): Promise<City> {
    const cities = await database.query<City>(
      `SELECT ${CITY_COLUMNS}
       FROM (SELECT * FROM cities ORDER BY point(lng, lat) <-> point($1, $2) LIMIT 20) AS nearby_cities
       ORDER BY (country_code = $3) IS TRUE DESC, (region = $4) IS TRUE DESC, point(lng, lat) <@> point($1, $2)
       LIMIT 1`,
      [lng, lat, preferredArea?.countryCode, preferredArea?.region],
    );
    return getOnlyRow(cities);
  }

  /** Lists the most specific code first ("RG1 5AQ" before "RG1"), then the nearest to `city`. */
  listPostalCodeCandidates(
    database: Queryable,
    searchKeys: string[],
    city?: Position,
  ): Promise<PostalCodeCandidate[]> {
    return database.query<PostalCodeCandidate>(
      `SELECT country_code, code, locality, region, region_code, lat, lng,
              (point(lng, lat) <@> point($2, $3)) * ${KILOMETRES_PER_MILE} AS distance_from_city_km
       FROM postal_codes WHERE search_key = ANY($1)
       ORDER BY length(search_key) DESC, distance_from_city_km`,
      [searchKeys, city?.lng, city?.lat],
    );
  }
}

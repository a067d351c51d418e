import { Injectable } from '@nestjs/common';
import { Database } from '../../platform/database/database.js';
import { hasDigit, listAddressPhrases, type AddressPhrase } from './address-phrases.js';
import { rankCityCandidates, selectAddressCity, type CityCandidate } from './city-match.js';
import { isInQueryArea, parseCityQuery, type CityQuery } from './city-query.js';
import { getCountryName } from './country-names.js';
import { GeocodingRepository } from './geocoding.repository.js';
import type { City, CitySearchResult, GeocodeMatch, Position } from './geocoding.schemas.js';
import { selectPostalCode, convertToPostalCodeKey, type PostalCode } from './postal-code-match.js';

const MAX_CITY_COUNT = 10;
/** Keeps Lognes, which has the alias "Lon", from being listed before London. */
const MIN_POPULATION_OF_LEADING_ALIAS = 50_000;

@Injectable()
export class GeocodingService {
  constructor(
    private readonly database: Database,
    private readonly repository: GeocodingRepository,
  ) {}

  async searchCities(text: string): Promise<CitySearchResult[]> {
    for (const query of parseCityQuery(text)) {
      const cities = await this.listCitiesByPrefix(query);
      if (cities.length > 0) return cities.map((city) => ({ ...city, area: formatArea(city) }));
    }
    return [];
  }

  /** Resolves a whole name ("munich", "Portland, Maine") or the label of a city. */
  async findCityByName(text: string): Promise<City | null> {
    for (const query of parseCityQuery(text)) {
      const matches = await this.listExactMatches(query);
      const bestMatch = matches.find(({ city }) => city.label === text) ?? matches[0];
      if (bestMatch) return bestMatch.city;
    }
    return null;
  }

  getNearestCity(position: Position): Promise<City> {
    return this.repository.getNearestCity(this.database, position);
  }

  async geocodeAddress(address: string): Promise<GeocodeMatch | null> {
    const phrases = listAddressPhrases(address);
    const addressCity = await this.findAddressCity(phrases);
    const postalCode = await this.findAddressPostalCode(phrases, addressCity);

    if (postalCode) {
      const { lat, lng, code, locality, region } = postalCode;
      const { timeZone } = await this.repository.getNearestCity(this.database, postalCode, postalCode);
      const label = [locality, region, code].filter(Boolean).join(', ');
      return { lat, lng, timeZone, label, precision: 'postal_code' };
    }
    if (addressCity) {
      const { lat, lng, timeZone, label } = addressCity.city;
      return { lat, lng, timeZone, label, precision: 'city' };
    }
    return null;
  }

  private async listExactMatches(query: CityQuery): Promise<CityCandidate[]> {
    const candidates = await this.repository.listCityCandidates(this.database, [query.nameKey]);
    const candidatesInArea = candidates.filter((candidate) => isInQueryArea(candidate, query));
    return rankCityCandidates(candidatesInArea, query.areaPrefixes);
  }

  /** Lists exact matches first, then matches of a name's prefix, then matches of an alias's prefix. */
  private async listCitiesByPrefix(query: CityQuery): Promise<City[]> {
    const [exactMatches, prefixCities] = await Promise.all([
      this.listExactMatches(query),
      this.repository.listCitiesByPrefix(this.database, query, MAX_CITY_COUNT),
    ]);
    const exactCities = exactMatches
      .filter(
        ({ isAlias, population }, index) =>
          !isAlias || (index === 0 && population >= MIN_POPULATION_OF_LEADING_ALIAS),
      )
      .map(({ city }) => city);
    const citiesByLabel = new Map([...exactCities, ...prefixCities].map((city) => [city.label, city]));
    return [...citiesByLabel.values()].slice(0, MAX_CITY_COUNT);
  }

  private async findAddressCity(phrases: AddressPhrase[]): Promise<CityCandidate | null> {
    const nameKeys = phrases.map(({ searchKey }) => searchKey).filter((key) => !hasDigit(key));
    return selectAddressCity(phrases, await this.repository.listCityCandidates(this.database, nameKeys));
  }

  private async findAddressPostalCode(
    phrases: AddressPhrase[],
    addressCity: CityCandidate | null,
  ): Promise<PostalCode | null> {
    const codeKeys = phrases
      .map(({ searchKey }) => searchKey)
      .filter(hasDigit)
      .map(convertToPostalCodeKey);
    const candidates = await this.repository.listPostalCodeCandidates(
      this.database,
      codeKeys,
      addressCity?.city,
    );
    return selectPostalCode(phrases, candidates, addressCity);
  }
}

/** Returns the part of `label` after the name, followed by the country unless it already names it. */
function formatArea({ name, label, countryCode }: City): string {
  const areaNames = label.slice(name.length).split(', ').filter(Boolean);
  return [...new Set([...areaNames, getCountryName(countryCode)])].join(', ');
}

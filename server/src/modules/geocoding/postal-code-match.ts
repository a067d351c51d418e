import { hasDigit, isFollowedOnlyBy, type AddressPhrase } from './address-phrases.js';
import type { CityCandidate } from './city-match.js';
import { listCountryNames } from './country-names.js';
import { convertToSearchKey, convertToUniqueSearchKeys } from './search-key.js';

const MAX_DISTANCE_FROM_CITY_KM = 50;

export interface PostalCode {
  countryCode: string;
  code: string;
  locality: string;
  region: string | null;
  regionCode: string | null;
  lat: number;
  lng: number;
}

export interface PostalCodeCandidate extends PostalCode {
  /** Null when the address names no city. */
  distanceFromCityKm: number | null;
}

export function convertToPostalCodeKey(code: string): string {
  return convertToSearchKey(code).replaceAll(' ', '');
}

/**
 * Selects the postal code that the rest of the address confirms. The digits alone are not enough:
 * 10115 is a ZIP code in New York, a postal code in Berlin and a house number in Houston.
 */
export function selectPostalCode(
  phrases: AddressPhrase[],
  candidates: PostalCodeCandidate[],
  addressCity: CityCandidate | null,
): PostalCode | null {
  const confirmedCandidate = candidates.find((candidate) => {
    const codeKey = convertToPostalCodeKey(candidate.code);
    return phrases.some(
      (phrase) =>
        convertToPostalCodeKey(phrase.searchKey) === codeKey && isConfirmed(phrase, candidate, addressCity),
    );
  });
  return confirmedCandidate ?? null;
}

function isConfirmed(
  phrase: AddressPhrase,
  candidate: PostalCodeCandidate,
  addressCity: CityCandidate | null,
): boolean {
  const { locality, region, regionCode, countryCode, distanceFromCityKm } = candidate;
  const areaKeys = convertToUniqueSearchKeys([
    locality,
    region ?? '',
    regionCode ?? '',
    ...listCountryNames(countryCode),
  ]);
  const areaWords = areaKeys.flatMap((key) => key.split(' '));

  if (addressCity && distanceFromCityKm !== null && distanceFromCityKm <= MAX_DISTANCE_FROM_CITY_KM) {
    return isFollowedOnlyBy(phrase, [...areaWords, ...addressCity.searchKey.split(' ')]);
  }
  if (!addressCity && isOnlyLocality(phrase)) {
    return true;
  }
  return isFollowedOnlyBy(phrase, areaWords) && areaKeys.some((key) => isAdjacentTo(phrase, key));
}

/** True for "90210" and "9 Elm Dr, 90210", where nothing can contradict the code. */
function isOnlyLocality({
  wordsBeforeInSegment,
  wordsAfterInSegment,
  earlierSegments,
  laterSegments,
}: AddressPhrase): boolean {
  const otherWords = [...wordsBeforeInSegment, ...wordsAfterInSegment, ...laterSegments.flat()];
  return otherWords.every(hasDigit) && earlierSegments.every((words) => words.some(hasDigit));
}

function isAdjacentTo(phrase: AddressPhrase, searchKey: string): boolean {
  const textBefore = joinNonNumericWords([...phrase.earlierSegments.flat(), ...phrase.wordsBeforeInSegment]);
  const textAfter = joinNonNumericWords([...phrase.wordsAfterInSegment, ...phrase.laterSegments.flat()]);
  return ` ${textBefore}`.endsWith(` ${searchKey}`) || `${textAfter} `.startsWith(`${searchKey} `);
}

function joinNonNumericWords(words: string[]): string {
  return words.filter((word) => !hasDigit(word)).join(' ');
}

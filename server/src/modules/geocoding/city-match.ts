import { hasDigit, isFollowedOnlyBy, type AddressPhrase } from './address-phrases.js';
import type { City } from './geocoding.schemas.js';

/** "Geneva" is Genève rather than Geneva, Illinois, but "Lancaster" is not Lincoln, which once had that name. */
const ALIAS_WEIGHT = 0.25;
/** Words that end a street name and are also the name of some town. */
const STREET_TYPE_PATTERN =
  /^(avenue|court|crescent|green|grove|hill|lane|park|parkway|plaza|street|terrace|vale)$/;

/** A city with a name or an alias that equals `searchKey`. */
export interface CityCandidate {
  city: City;
  searchKey: string;
  isAlias: boolean;
  population: number;
  areaWords: string[];
}

interface CityMatch extends CityCandidate {
  phrase: AddressPhrase;
  areaWordCount: number;
}

/** Orders cities of one name: first those in the area that `queryWords` name, then the largest. */
export function rankCityCandidates(candidates: CityCandidate[], queryWords: string[]): CityCandidate[] {
  return candidates.toSorted(
    (a, b) => countAreaWords(b, queryWords) - countAreaWords(a, queryWords) || getWeight(b) - getWeight(a),
  );
}

export function selectAddressCity(
  phrases: AddressPhrase[],
  candidates: CityCandidate[],
): CityCandidate | null {
  const matches = phrases.flatMap((phrase) => listMatches(phrase, candidates));
  const [bestMatch] = matches
    .filter((match) => !matches.some((other) => isSuffixOf(match, other)))
    .toSorted(
      (a, b) =>
        b.areaWordCount - a.areaWordCount ||
        Number(isInStreetSegment(a.phrase)) - Number(isInStreetSegment(b.phrase)) ||
        getWeight(b) - getWeight(a),
    );
  return bestMatch ?? null;
}

function listMatches(phrase: AddressPhrase, candidates: CityCandidate[]): CityMatch[] {
  const followingWords = [...phrase.wordsAfterInSegment, ...phrase.laterSegments.flat()];
  return candidates
    .filter(
      ({ searchKey, areaWords }) => searchKey === phrase.searchKey && isFollowedOnlyBy(phrase, areaWords),
    )
    .map((candidate) => ({ ...candidate, phrase, areaWordCount: countAreaWords(candidate, followingWords) }))
    .filter((match) => !isEndOfStreetName(match));
}

/** True in "Via Roma 12, Milano" for Roma and in "4 High Street" for Street; false in "1 Main St Salem, OR". */
function isEndOfStreetName({ phrase, areaWordCount }: CityMatch): boolean {
  const hasWordBefore = !phrase.wordsBeforeInSegment.every(hasDigit);
  const hasLaterLocality = !phrase.laterSegments.flat().every(hasDigit);
  return (
    hasWordBefore && (STREET_TYPE_PATTERN.test(phrase.searchKey) || (hasLaterLocality && areaWordCount === 0))
  );
}

/** True for "London" in "New London", unless the rest of the address names London's area. */
function isSuffixOf(match: CityMatch, other: CityMatch): boolean {
  return (
    other.searchKey.endsWith(` ${match.searchKey}`) &&
    other.phrase.earlierSegments.length === match.phrase.earlierSegments.length &&
    other.areaWordCount >= match.areaWordCount
  );
}

function isInStreetSegment({
  earlierSegments,
  wordsBeforeInSegment,
  wordsAfterInSegment,
}: AddressPhrase): boolean {
  return earlierSegments.length === 0 && [...wordsBeforeInSegment, ...wordsAfterInSegment].some(hasDigit);
}

function countAreaWords({ areaWords }: CityCandidate, words: string[]): number {
  return words.filter((word) => areaWords.includes(word)).length;
}

function getWeight({ population, isAlias }: CityCandidate): number {
  return isAlias ? population * ALIAS_WEIGHT : population;
}

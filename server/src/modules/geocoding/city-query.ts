import type { CityCandidate } from './city-match.js';
import { convertToSearchKey } from './search-key.js';

const MAX_AREA_WORD_COUNT_WITHOUT_COMMA = 3;

export interface CityQuery {
  nameKey: string;
  /** Each one starts a word of the city's district, region or country. */
  areaPrefixes: string[];
}

/** Lists the ways to split `text` into a name and an area, longest name first: the comma is optional. */
export function parseCityQuery(text: string): CityQuery[] {
  const [nameWords = [], ...areaSegments] = text.split(',').map(splitIntoWords);
  const splitCount = Math.min(nameWords.length, MAX_AREA_WORD_COUNT_WITHOUT_COMMA + 1);

  return Array.from({ length: splitCount }, (_, index) => {
    const nameWordCount = nameWords.length - index;
    return {
      nameKey: nameWords.slice(0, nameWordCount).join(' '),
      areaPrefixes: [...nameWords.slice(nameWordCount), ...areaSegments.flat()],
    };
  });
}

export function isInQueryArea({ areaWords }: CityCandidate, { areaPrefixes }: CityQuery): boolean {
  return areaPrefixes.every((prefix) => areaWords.some((word) => word.startsWith(prefix)));
}

function splitIntoWords(text: string): string[] {
  return convertToSearchKey(text)
    .split(' ')
    .filter((word) => word !== '');
}

import { convertToSearchKey } from './search-key.js';

const MAX_PHRASE_WORD_COUNT = 6;

/** Consecutive words of one comma-separated segment of an address, which may be a city or a postal code. */
export interface AddressPhrase {
  searchKey: string;
  wordsBeforeInSegment: string[];
  wordsAfterInSegment: string[];
  earlierSegments: string[][];
  laterSegments: string[][];
}

export function listAddressPhrases(address: string): AddressPhrase[] {
  const segments = address
    .split(/[,;\n，、،]/)
    .map(convertToSearchKey)
    .filter((key) => key !== '')
    .map((key) => key.split(' '));

  const phrases: AddressPhrase[] = [];
  for (const [segmentIndex, words] of segments.entries()) {
    for (let start = 0; start < words.length; start++) {
      for (let end = start + 1; end <= Math.min(words.length, start + MAX_PHRASE_WORD_COUNT); end++) {
        phrases.push({
          searchKey: words.slice(start, end).join(' '),
          wordsBeforeInSegment: words.slice(0, start),
          wordsAfterInSegment: words.slice(end),
          earlierSegments: segments.slice(0, segmentIndex),
          laterSegments: segments.slice(segmentIndex + 1),
        });
      }
    }
  }
  return phrases;
}

export function hasDigit(text: string): boolean {
  return /\d/.test(text);
}

/** Tells a locality ("Portland ME 04101") from the start of a street ("London Road", "10001 Main St"). */
export function isFollowedOnlyBy(phrase: AddressPhrase, allowedWords: string[]): boolean {
  return phrase.wordsAfterInSegment.every((word) => hasDigit(word) || allowedWords.includes(word));
}

/** Letters that Unicode normalization does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};

/**
 * Removes case, accents and punctuation: "Saint-Étienne" and "st. etienne" both give "st etienne".
 * The files in geodata/ contain keys from this function, so rebuild them after changing it.
 */
export function convertToSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻʼ`]/gu, '')
    .replace(/\P{ASCII}/gu, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .replace(/\bsaint /g, 'st ');
}

export function convertToUniqueSearchKeys(names: string[]): string[] {
  return [...new Set(names.map(convertToSearchKey))].filter((key) => key !== '');
}

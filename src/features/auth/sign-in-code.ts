export const CODE_LENGTH = 6;

/** The number pad of an Arabic or a Persian keyboard types its own digits. */
const DIGIT_SETS = ['0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'];

/** Returns the first CODE_LENGTH digits of typed or pasted `text`, as ASCII. */
export function parseSignInCode(text: string): string {
  return [...text].map(convertToAsciiDigit).join('').slice(0, CODE_LENGTH);
}

/** Returns an empty string when `character` is not a digit. */
function convertToAsciiDigit(character: string): string {
  const digitSet = DIGIT_SETS.find((digits) => digits.includes(character));
  return digitSet === undefined ? '' : String(digitSet.indexOf(character));
}

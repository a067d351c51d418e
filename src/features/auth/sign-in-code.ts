export const CODE_LENGTH = 6;

/** The number pad of an Arabic or a Persian keyboard types its own digits. */
const DIGIT_SETS = ['0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'];

/** Returns the first CODE_LENGTH digits of typed or pasted `text`, as ASCII. */
export function parseSignInCode(text: string): string {
  return [...text]
    .flatMap((character) => DIGIT_SETS.map((digits) => digits.indexOf(character)))
    .filter((digit) => digit !== -1)
    .slice(0, CODE_LENGTH)
    .join('');
}

export const DELETED_ACCOUNT_NAME = 'Former user';

const TITLE_PATTERN = /^(dr|miss|mr|mrs|ms|mx|prof)\.?$/i;

/** Returns the name on an owner's reviews and questions. `name` is null after the account's deletion. */
export function getPublicOwnerName(name: string | null): string {
  if (name === null) {
    return DELETED_ACCOUNT_NAME;
  }
  const [firstWord = '', secondWord, thirdWord] = name.split(' ');
  if (secondWord === undefined || !TITLE_PATTERN.test(firstWord)) {
    return firstWord;
  }
  // The second word of "Mrs Rossi" is a surname, of which only the initial is public.
  const [initial] = secondWord;
  return thirdWord === undefined ? `${firstWord} ${initial}.` : secondWord;
}

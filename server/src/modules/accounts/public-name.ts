export const DELETED_ACCOUNT_NAME = 'Former user';

/** Matches a title only when two more words follow: the second word of "Mrs Rossi" is a surname. */
const TITLE_PATTERN = /^(dr|miss|mr|mrs|ms|mx|prof)\.?\s+(?=\S+\s)/i;

/** Returns the name on an owner's reviews and questions. `name` is null after the account's deletion. */
export function getPublicOwnerName(name: string | null): string {
  return name?.replace(TITLE_PATTERN, '').split(/\s/)[0] ?? DELETED_ACCOUNT_NAME;
}

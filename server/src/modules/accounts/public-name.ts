export const DELETED_ACCOUNT_NAME = 'Former user';

/** Returns the name on an owner's reviews and questions. `name` is null after the account's deletion. */
export function getPublicOwnerName(name: string | null): string {
  return name?.split(/\s/)[0] ?? DELETED_ACCOUNT_NAME;
}

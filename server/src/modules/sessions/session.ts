import type { Account } from '../accounts/accounts.schemas.js';

export interface Session {
  id: string;
  email: string;
  lastUsedAt: Date;
  /** Null until setup creates the account. */
  account: Account | null;
}

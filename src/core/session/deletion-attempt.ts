import type { AccountStore } from '@/core/storage/account-store';

const ATTEMPT_TIME_KEY = 'deletionAttemptedAtMs';

/** Far below the server's idle timeout of 90 days, which is the only other cause of a 401. */
const MAX_ATTEMPT_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** The record survives a restart: after a lost response, the next 401 is the only sign of the deletion. */
export function recordDeletionAttempt(accountStore: AccountStore): void {
  accountStore.setState({ [ATTEMPT_TIME_KEY]: Date.now() });
}

export function hasRecentDeletionAttempt(accountStore: AccountStore): boolean {
  const attemptedAtMs = accountStore.getState()[ATTEMPT_TIME_KEY];
  return typeof attemptedAtMs === 'number' && Date.now() - attemptedAtMs < MAX_ATTEMPT_AGE_MS;
}

import { AppError } from '../../platform/errors.js';
import type { AccessLevel } from '../../platform/http/access.js';
import type { Account } from './accounts.schemas.js';

type AccountAccessLevel = Exclude<AccessLevel, 'public' | 'session'>;

export function assertAccountAccess(account: Account | null, level: AccountAccessLevel): void {
  if (!account) {
    throw new AppError('account_required', 'The session has no account; create it with POST /me');
  }
  if (!hasRequiredRole(account, level)) {
    throw new AppError('forbidden', `The operation requires the access level ${level}`);
  }
  if (level === 'verified_vet' && account.vetStatus !== 'verified') {
    throw new AppError('vet_not_verified', `The vet status is ${account.vetStatus}, not verified`);
  }
}

function hasRequiredRole(account: Account, level: AccountAccessLevel): boolean {
  switch (level) {
    case 'account':
      return true;
    case 'owner':
      return account.role === 'owner';
    case 'vet':
    case 'verified_vet':
      return account.role === 'vet';
    case 'moderator':
      return account.isModerator;
  }
}

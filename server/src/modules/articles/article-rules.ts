import { createValidationError } from '../../platform/errors.js';
import { assertAccountAccess } from '../accounts/account-access.js';
import type { Account } from '../accounts/accounts.schemas.js';
import type { Article } from './articles.schemas.js';

export function canReadArticle(viewer: Account, article: Article): boolean {
  if (viewer.id === article.vet.id) {
    return true;
  }
  if (viewer.isModerator) {
    return article.status !== 'draft';
  }
  return article.status === 'published' && article.vet.isVerified;
}

export function assertPublishable(author: Account, body: string): void {
  assertAccountAccess(author, 'verified_vet');
  if (body === '') {
    throw createValidationError({ body: 'must not be empty in a published article' });
  }
}

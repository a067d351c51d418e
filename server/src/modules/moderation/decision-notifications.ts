import type { NewNotification } from '../notifications/notifications.schemas.js';
import type { PostRow } from '../posts/posts.schemas.js';
import type { VetDecision } from './decisions.repository.js';
import type { ReportReason } from './reports.schemas.js';

export type AuthorNotification = Omit<NewNotification, 'accountId'>;

const HIDE_EXPLANATIONS: Record<ReportReason, string> = {
  spam: 'it is spam or advertising',
  abuse: 'it is abusive or offensive',
  unsafe_advice: 'its advice could harm an animal',
  false_information: 'it is false or misleading',
  personal_details: "it shares someone's personal details",
  other: 'it breaks the terms of use',
};

export function composeVetNotification({ action, vetId, rejectionReason }: VetDecision): NewNotification {
  if (rejectionReason === null) {
    return {
      accountId: vetId,
      kind: 'vet_verified',
      subjectId: vetId,
      title: 'Your licence is verified',
      body: 'Owners can now find and book you, and you can answer questions and publish articles.',
    };
  }
  return {
    accountId: vetId,
    kind: 'vet_rejected',
    subjectId: vetId,
    title: action === 'revoke' ? 'Your verification was revoked' : "We couldn't verify your licence",
    body: rejectionReason,
  };
}

export function composeHideNotification(post: PostRow, reason: ReportReason): AuthorNotification {
  return {
    kind: `${post.type}_hidden`,
    subjectId: post.subjectId,
    title: `Your ${post.type} was hidden`,
    body: `A moderator hid ${describePost(post)} because ${HIDE_EXPLANATIONS[reason]}.`,
  };
}

export function composeRestoreNotification(post: PostRow): AuthorNotification {
  return {
    kind: `${post.type}_restored`,
    subjectId: post.subjectId,
    title: `Your ${post.type} is visible again`,
    body: `A moderator took another look at ${describePost(post)} and restored it.`,
  };
}

function describePost({ type, title }: PostRow): string {
  return title === null ? `your ${type}` : `“${title}”`;
}

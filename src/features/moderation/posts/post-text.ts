import type { Post, ReportedPost } from '@/core/queries/moderation';
import { reportReasonLabels } from '@/features/reports/report-reasons';

export const postTypeLabels: Record<Post['type'], string> = {
  review: 'Review',
  question: 'Question',
  answer: 'Answer',
  article: 'Article',
};

/** "Ben, on Dr Tomas Lind's profile" */
export function formatPostOrigin({ type, authorName, parentName }: Post): string {
  switch (type) {
    case 'review':
      return `${authorName}, on ${parentName}'s profile`;
    case 'question':
      return `Asked by ${authorName}`;
    case 'answer':
      return `${authorName}, answering “${parentName}”`;
    case 'article':
      return `Written by ${authorName}`;
  }
}

/** "Reported as spam (2) and unsafe advice (1)". Hermes has no Intl.ListFormat. */
export function formatReasonCounts(reasonCounts: ReportedPost['reasonCounts']): string {
  const parts = reasonCounts.map(
    ({ reason, count }) => `${reportReasonLabels[reason].toLowerCase()}\u00a0(${count})`,
  );
  const lastTwoParts = parts.slice(-2).join(' and ');
  return `Reported as ${[...parts.slice(0, -2), lastTwoParts].join(', ')}`;
}

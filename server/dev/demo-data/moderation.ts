import {
  DecisionsRepository,
  type PostDecision,
  type VetDecision,
} from '../../src/modules/moderation/decisions.repository.js';
import type { ReportReason } from '../../src/modules/moderation/reports.schemas.js';
import type { PostType } from '../../src/modules/posts/posts.schemas.js';
import { ReviewsService } from '../../src/modules/reviews/reviews.service.js';
import { insertDemoAccount } from './accounts.js';
import { getDemoId } from './demo-id.js';
import type { DemoSeeder } from './demo-seeder.js';
import { REJECTION_REASON } from './vets.js';

interface DemoReportedPost {
  type: PostType;
  key: string;
  hoursAgo: number;
  reasonsByReporter: Record<string, ReportReason>;
}

type DemoDecision = { moderatorKey: string; hoursAgo: number } & (
  | { vetKey: string; action: VetDecision['action']; reason?: string }
  | { reviewKey: string; action: PostDecision['action']; reason?: ReportReason }
);

const HIDDEN_REVIEW_KEY = 'review-jonas-murphy';

const REPORTED_POSTS: DemoReportedPost[] = [
  {
    type: 'review',
    key: 'review-tomas-rufus',
    hoursAgo: 5,
    reasonsByReporter: { daniel: 'spam', freya: 'spam', tomas: 'unsafe_advice' },
  },
  {
    type: 'question',
    key: 'question-puppies-for-sale',
    hoursAgo: 4,
    reasonsByReporter: { helen: 'spam', priya: 'spam' },
  },
  {
    type: 'article',
    key: 'article-raw-feeding',
    hoursAgo: 2,
    reasonsByReporter: { jonas: 'unsafe_advice', kwame: 'unsafe_advice' },
  },
  {
    type: 'answer',
    key: 'question-paw-licking-answer-edward',
    hoursAgo: 0.6,
    reasonsByReporter: { zoe: 'spam' },
  },
];

/** Oldest first. */
const DECISIONS: DemoDecision[] = [
  { moderatorKey: 'noor', hoursAgo: 399 * 24, vetKey: 'priya', action: 'verify' },
  {
    moderatorKey: 'noor',
    hoursAgo: 460,
    reviewKey: 'review-tomas-mabel',
    action: 'hide',
    reason: 'false_information',
  },
  { moderatorKey: 'morgan', hoursAgo: 440, reviewKey: 'review-tomas-mabel', action: 'restore' },
  { moderatorKey: 'noor', hoursAgo: 75, reviewKey: 'review-jonas-otis', action: 'dismiss' },
  {
    moderatorKey: 'morgan',
    hoursAgo: 26,
    reviewKey: HIDDEN_REVIEW_KEY,
    action: 'hide',
    reason: 'personal_details',
  },
  { moderatorKey: 'noor', hoursAgo: 3, vetKey: 'victor', action: 'reject', reason: REJECTION_REASON },
];

export async function seedModeration(seeder: DemoSeeder): Promise<void> {
  await insertDemoAccount(
    seeder,
    { key: 'noor', name: 'Noor Haddad' },
    { role: 'owner', is_moderator: true },
  );
  for (const post of REPORTED_POSTS) {
    await insertReports(seeder, post);
  }
  for (const decision of DECISIONS) {
    await insertDecision(seeder, decision);
  }
  await seeder.app
    .get(ReviewsService)
    .setReviewHidden(seeder.transaction, getDemoId(HIDDEN_REVIEW_KEY), true);
}

async function insertReports(seeder: DemoSeeder, post: DemoReportedPost): Promise<void> {
  for (const [reporterKey, reason] of Object.entries(post.reasonsByReporter)) {
    await seeder.insertRow('reports', {
      reporter_id: getDemoId(reporterKey),
      target_type: post.type,
      target_id: getDemoId(post.key),
      reason,
      created_at: seeder.getInstantHoursAgo(post.hoursAgo),
    });
  }
}

function insertDecision(seeder: DemoSeeder, decision: DemoDecision): Promise<void> {
  const repository = seeder.app.get(DecisionsRepository);
  const moderatorId = getDemoId(decision.moderatorKey);
  const createdAt = seeder.getInstantHoursAgo(decision.hoursAgo);
  if ('vetKey' in decision) {
    const { action, vetKey, reason = null } = decision;
    return repository.insertVetDecision(
      seeder.transaction,
      { moderatorId, action, vetId: getDemoId(vetKey), rejectionReason: reason },
      createdAt,
    );
  }
  const { action, reviewKey, reason } = decision;
  return repository.insertPostDecision(
    seeder.transaction,
    { moderatorId, action, targetType: 'review', targetId: getDemoId(reviewKey), hideReason: reason },
    createdAt,
  );
}

import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/core/api';
import type { Decision, Post, ReportedPost } from '@/core/queries/moderation';
import type { VetSubmission } from '@/core/queries/vet-submissions';

import { insertRecordOnce } from '../record-writes';
import { getRecordById } from '../route-error';
import type { Router } from '../route-types';

interface ModerationState {
  /** A report has the id of its target. */
  reports: Schemas['Report'][];
  reportedPosts: ReportedPost[];
  decisions: Decision[];
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    type: 'review',
    id: randomUUID(),
    authorName: 'Ben',
    parentName: 'Dr Tomas Lind',
    title: null,
    body: 'Cheaper medicines at my shop.',
    stars: 1,
    photoPaths: [],
    isHidden: false,
    ...overrides,
  };
}

export function buildReportedPost(overrides: Partial<ReportedPost> = {}): ReportedPost {
  return {
    post: buildPost(),
    reportCount: 2,
    reasonCounts: [{ reason: 'spam', count: 2 }],
    firstReportedAt: '2027-01-12T04:00:00.000Z',
    ...overrides,
  };
}

function buildDecision(overrides: Partial<Decision> = {}): Decision {
  return {
    id: 1,
    action: 'hide',
    moderatorName: 'Morgan Ellis',
    vet: null,
    rejectionReason: null,
    postType: overrides.post?.type ?? null,
    post: null,
    hideReason: null,
    canRestore: false,
    createdAt: '2027-01-12T08:00:00.000Z',
    ...overrides,
  };
}

export function registerModerationRoutes(router: Router, submissions: VetSubmission[]): ModerationState {
  const state: ModerationState = { reports: [], reportedPosts: [], decisions: [] };

  function applyDecision(
    postId: string,
    action: Decision['action'],
    hideReason: Decision['hideReason'],
  ): void {
    const posts = [...state.reportedPosts, ...state.decisions].flatMap((item) => item.post ?? []);
    const post = getRecordById(posts, postId);
    post.isHidden = action === 'hide';
    state.reportedPosts = state.reportedPosts.filter((item) => item.post !== post);
    state.decisions.unshift(buildDecision({ id: state.decisions.length + 1, action, post, hideReason }));
  }

  router.post('/reports', ({ body }) =>
    insertRecordOnce(state.reports, { id: body.targetId, reason: body.reason, resolved: false }),
  );

  router.get('/moderation/queues', () => {
    const pendingVets = submissions.filter(({ status }) => status === 'pending');
    const { reportedPosts } = state;
    return {
      pendingVets: { count: pendingVets.length, oldestItemAt: pendingVets[0]?.submittedAt ?? null },
      reportedPosts: { count: reportedPosts.length, oldestItemAt: reportedPosts[0]?.firstReportedAt ?? null },
    };
  });
  router.get('/moderation/reported-posts', () => ({ items: state.reportedPosts, nextCursor: null }));
  router.get('/moderation/decisions', () => ({
    items: state.decisions.map((decision) => ({
      ...decision,
      canRestore: decision.action === 'hide' && decision.post?.isHidden === true,
    })),
    nextCursor: null,
  }));

  router.post('/moderation/posts/{targetType}/{targetId}/hide', ({ params, body }) =>
    applyDecision(params.targetId, 'hide', body.reason),
  );
  router.post('/moderation/posts/{targetType}/{targetId}/dismiss', ({ params }) =>
    applyDecision(params.targetId, 'dismiss', null),
  );
  router.post('/moderation/posts/{targetType}/{targetId}/restore', ({ params }) =>
    applyDecision(params.targetId, 'restore', null),
  );

  return state;
}

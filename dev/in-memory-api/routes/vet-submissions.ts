import type { VetSubmission } from '@/core/queries/vet-submissions';

import { getRecordById, RouteError } from '../route-error';
import type { Router } from '../route-types';
import { buildVetAccount } from './accounts';
import { buildVetProfile } from './vet-profiles';

export function buildVetSubmission(overrides: Partial<VetSubmission> = {}): VetSubmission {
  const profile = buildVetProfile(buildVetAccount({ name: 'Dr Sam Carter', vetStatus: 'pending' }));
  return { ...profile, version: 'first', lastRejectionReason: null, ...overrides };
}

export function registerVetSubmissionRoutes(router: Router): VetSubmission[] {
  const submissions: VetSubmission[] = [];

  function getPendingSubmission(id: string, expectedVersion: string | undefined): VetSubmission {
    const submission = getRecordById(submissions, id);
    if (submission.status !== 'pending') throw new RouteError(409, 'decision_conflict');
    if (expectedVersion && expectedVersion !== submission.version)
      throw new RouteError(409, 'submission_changed');
    return submission;
  }

  router.get('/moderation/pending-vets', () => ({
    items: submissions.filter(({ status }) => status === 'pending'),
    nextCursor: null,
  }));
  router.get('/moderation/verified-vets', ({ query }) => ({
    items: submissions.filter(({ status, name }) => status === 'verified' && name.includes(query.query)),
    nextCursor: null,
  }));
  router.get('/moderation/vets/{id}', ({ params }) => getRecordById(submissions, params.id));

  router.post('/moderation/vets/{id}/verify', ({ params, body }) => {
    getPendingSubmission(params.id, body?.version).status = 'verified';
  });
  router.post('/moderation/vets/{id}/reject', ({ params, body }) =>
    markRejected(getPendingSubmission(params.id, body.version), body.reason),
  );
  router.post('/moderation/vets/{id}/revoke', ({ params, body }) =>
    markRejected(getRecordById(submissions, params.id), body.reason),
  );

  return submissions;
}

function markRejected(submission: VetSubmission, reason: string): void {
  Object.assign(submission, { status: 'rejected', rejectionReason: reason, lastRejectionReason: reason });
}

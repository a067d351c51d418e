import { Injectable } from '@nestjs/common';
import { Database } from '../../platform/database/database.js';
import { createPage, type Page } from '../../platform/paging.js';
import { DELETED_ACCOUNT_NAME } from '../accounts/public-name.js';
import { createPostView } from '../posts/post-view.js';
import { type DecisionRow, DecisionsRepository } from './decisions.repository.js';
import type { Decision, DecisionQuery, ModerationQueues } from './moderation.schemas.js';
import { ReportsRepository } from './reports.repository.js';
import { VetSubmissionsRepository } from './vet-submissions.repository.js';

@Injectable()
export class ModerationService {
  constructor(
    private readonly database: Database,
    private readonly decisions: DecisionsRepository,
    private readonly reports: ReportsRepository,
    private readonly vetSubmissions: VetSubmissionsRepository,
  ) {}

  async getQueues(moderatorId: string): Promise<ModerationQueues> {
    const [pendingVets, reportedPosts] = await Promise.all([
      this.vetSubmissions.measureQueue(this.database, moderatorId),
      this.reports.measureQueue(this.database, moderatorId),
    ]);
    return { pendingVets, reportedPosts };
  }

  /** Lists every moderator's decisions, newest first. */
  async listDecisions(viewerId: string, { cursor }: DecisionQuery): Promise<Page<Decision>> {
    const rows = await this.decisions.listDecisions(this.database, cursor?.[0]);
    const decisions = rows.map((row) => createDecisionView(row, viewerId));
    return createPage(decisions, (decision) => [decision.id]);
  }
}

function createDecisionView(decision: DecisionRow, viewerId: string): Decision {
  const { post, isSuperseded } = decision;
  return {
    ...decision,
    moderatorName: decision.moderatorName ?? DELETED_ACCOUNT_NAME,
    post: post && createPostView(post),
    canRestore:
      post !== null && post.isHidden && !isSuperseded && !post.involvedAccountIds.includes(viewerId),
  };
}

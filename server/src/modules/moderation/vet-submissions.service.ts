import { Injectable } from '@nestjs/common';
import { Database } from '../../platform/database/database.js';
import { createPage, type InstantCursor, type Page } from '../../platform/paging.js';
import type { VetProfile } from '../vets/vets.schemas.js';
import { VetsService } from '../vets/vets.service.js';
import { DecisionsRepository } from './decisions.repository.js';
import { getSubmissionVersion } from './submission-version.js';
import { VetSubmissionsRepository } from './vet-submissions.repository.js';
import type { VetSubmission } from './vet-submissions.schemas.js';

@Injectable()
export class VetSubmissionsService {
  constructor(
    private readonly database: Database,
    private readonly repository: VetSubmissionsRepository,
    private readonly decisions: DecisionsRepository,
    private readonly vets: VetsService,
  ) {}

  /** Lists the earliest submission first. */
  async listPendingVets(moderatorId: string, cursor: InstantCursor): Promise<Page<VetProfile>> {
    const profiles = await this.repository.listPendingVets(this.database, moderatorId, cursor);
    return createPage(profiles, (profile) => [profile.submittedAt, profile.id]);
  }

  /** Returns at most one page of matches. */
  searchVerifiedVets(moderatorId: string, text: string): Promise<VetProfile[]> {
    return this.repository.searchVerifiedVets(this.database, moderatorId, text);
  }

  async getSubmission(vetId: string): Promise<VetSubmission> {
    const profile = await this.vets.getVetProfile(vetId);
    const lastRejectionReason = await this.decisions.findLastRejectionReason(this.database, vetId);
    return { ...profile, version: getSubmissionVersion(profile), lastRejectionReason };
  }
}

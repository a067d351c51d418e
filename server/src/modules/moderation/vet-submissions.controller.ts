import { Controller, Get, Query } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { JsonResponse } from '../../platform/http/responses.js';
import { createSinglePage, type Page, type PageQuery, pageQuerySchema } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import type { VetProfile } from '../vets/vets.schemas.js';
import {
  type VerifiedVetQuery,
  verifiedVetQuerySchema,
  vetProfilePageSchema,
  type VetSubmission,
  vetSubmissionSchema,
} from './vet-submissions.schemas.js';
import { VetSubmissionsService } from './vet-submissions.service.js';

@Controller('moderation')
@Access('moderator')
export class VetSubmissionsController {
  constructor(private readonly submissions: VetSubmissionsService) {}

  @Get('pending-vets')
  @JsonResponse(vetProfilePageSchema)
  listPendingVets(
    @CurrentAccount() moderator: Account,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<VetProfile>> {
    return this.submissions.listPendingVets(moderator.id, query.cursor);
  }

  @Get('verified-vets')
  @JsonResponse(vetProfilePageSchema)
  async searchVerifiedVets(
    @CurrentAccount() moderator: Account,
    @Query({ schema: verifiedVetQuerySchema }) { query }: VerifiedVetQuery,
  ): Promise<Page<VetProfile>> {
    return createSinglePage(await this.submissions.searchVerifiedVets(moderator.id, query));
  }

  @Get('vets/:id')
  @JsonResponse(vetSubmissionSchema)
  getVetSubmission(@IdParam() vetId: string): Promise<VetSubmission> {
    return this.submissions.getSubmission(vetId);
  }
}

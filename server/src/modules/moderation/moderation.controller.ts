import { Controller, Get, Query } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { JsonResponse } from '../../platform/http/responses.js';
import type { Page } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type Decision,
  decisionPageSchema,
  type DecisionQuery,
  decisionQuerySchema,
  type ModerationQueues,
  moderationQueuesSchema,
} from './moderation.schemas.js';
import { ModerationService } from './moderation.service.js';

@Controller('moderation')
@Access('moderator')
export class ModerationController {
  constructor(private readonly moderation: ModerationService) {}

  @Get('queues')
  @JsonResponse(moderationQueuesSchema)
  getModerationQueues(@CurrentAccount() moderator: Account): Promise<ModerationQueues> {
    return this.moderation.getQueues(moderator.id);
  }

  @Get('decisions')
  @JsonResponse(decisionPageSchema)
  listDecisions(
    @CurrentAccount() moderator: Account,
    @Query({ schema: decisionQuerySchema }) query: DecisionQuery,
  ): Promise<Page<Decision>> {
    return this.moderation.listDecisions(moderator.id, query);
  }
}

import { Controller, Post } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { EmptyResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { VetModerationService } from './vet-moderation.service.js';

@Controller('moderation/vets')
@Access('moderator')
export class VetModerationController {
  constructor(private readonly vetModeration: VetModerationService) {}

  @Post(':id/verify')
  @EmptyResponse()
  verifyVet(@CurrentAccount() moderator: Account, @IdParam() vetId: string): Promise<void> {
    return this.vetModeration.verifyVet(moderator.id, vetId);
  }
}

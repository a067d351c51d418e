import { Body, Controller, Post } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { EmptyResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { VetModerationService } from './vet-moderation.service.js';
import {
  type RejectVetRequest,
  rejectVetSchema,
  type RevokeVetRequest,
  revokeVetSchema,
  type VerifyVetRequest,
  verifyVetSchema,
} from './vet-submissions.schemas.js';

@Controller('moderation/vets/:id')
@Access('moderator')
export class VetModerationController {
  constructor(private readonly vetModeration: VetModerationService) {}

  @Post('verify')
  @ApiBody({ required: false })
  @EmptyResponse()
  verifyVet(
    @CurrentAccount() moderator: Account,
    @IdParam() vetId: string,
    @Body({ schema: verifyVetSchema }) request: VerifyVetRequest,
  ): Promise<void> {
    return this.vetModeration.verifyVet(moderator.id, vetId, request?.version);
  }

  @Post('reject')
  @EmptyResponse()
  rejectVet(
    @CurrentAccount() moderator: Account,
    @IdParam() vetId: string,
    @Body({ schema: rejectVetSchema }) request: RejectVetRequest,
  ): Promise<void> {
    return this.vetModeration.rejectVet(moderator.id, vetId, request.reason, request.version);
  }

  @Post('revoke')
  @EmptyResponse()
  revokeVet(
    @CurrentAccount() moderator: Account,
    @IdParam() vetId: string,
    @Body({ schema: revokeVetSchema }) request: RevokeVetRequest,
  ): Promise<void> {
    return this.vetModeration.revokeVet(moderator.id, vetId, request.reason);
  }
}

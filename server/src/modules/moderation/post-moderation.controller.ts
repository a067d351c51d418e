import { Body, Controller, Param, Post } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { EmptyResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { type PostTarget, postTargetSchema } from '../posts/posts.schemas.js';
import { PostModerationService } from './post-moderation.service.js';
import { type HidePostRequest, hidePostSchema } from './reports.schemas.js';

@Controller('moderation/posts/:targetType/:targetId')
@Access('moderator')
export class PostModerationController {
  constructor(private readonly postModeration: PostModerationService) {}

  @Post('hide')
  @EmptyResponse()
  hidePost(
    @CurrentAccount() moderator: Account,
    @Param({ schema: postTargetSchema }) target: PostTarget,
    @Body({ schema: hidePostSchema }) request: HidePostRequest,
  ): Promise<void> {
    return this.postModeration.hidePost(moderator.id, target, request.reason);
  }

  @Post('dismiss')
  @EmptyResponse()
  dismissReports(
    @CurrentAccount() moderator: Account,
    @Param({ schema: postTargetSchema }) target: PostTarget,
  ): Promise<void> {
    return this.postModeration.dismissReports(moderator.id, target);
  }

  @Post('restore')
  @EmptyResponse()
  restorePost(
    @CurrentAccount() moderator: Account,
    @Param({ schema: postTargetSchema }) target: PostTarget,
  ): Promise<void> {
    return this.postModeration.restorePost(moderator.id, target);
  }
}

import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { CreatedResponse, EmptyResponse, JsonResponse } from '../../platform/http/responses.js';
import { type Page, type PageQuery, pageQuerySchema } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import type { PostTarget } from '../posts/posts.schemas.js';
import { type Block, blockPageSchema, blockSchema, createBlockSchema } from './blocks.schemas.js';
import { BlocksService } from './blocks.service.js';

@Controller('me/blocks')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Post()
  @CreatedResponse(blockSchema)
  createBlock(
    @CurrentAccount() account: Account,
    @Body({ schema: createBlockSchema }) target: PostTarget,
  ): Promise<Block> {
    return this.blocks.blockAuthor(account, target);
  }

  @Get()
  @JsonResponse(blockPageSchema)
  listBlocks(
    @CurrentAccount() account: Account,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Block>> {
    return this.blocks.listBlocks(account.id, query.cursor);
  }

  @Delete(':id')
  @EmptyResponse()
  deleteBlock(@CurrentAccount() account: Account, @IdParam() blockId: string): Promise<void> {
    return this.blocks.deleteBlock(account.id, blockId);
  }
}

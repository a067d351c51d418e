import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database } from '../../platform/database/database.js';
import { createNotFoundError } from '../../platform/errors.js';
import { createPage, type InstantCursor, type Page } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { getAuthorName } from '../posts/post-view.js';
import type { PostTarget } from '../posts/posts.schemas.js';
import { PostsService } from '../posts/posts.service.js';
import { type BlockRow, BlocksRepository } from './blocks.repository.js';
import type { Block } from './blocks.schemas.js';

@Injectable()
export class BlocksService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: BlocksRepository,
    private readonly posts: PostsService,
  ) {}

  async blockAuthor(blocker: Account, target: PostTarget): Promise<Block> {
    const { author } = await this.posts.getReportablePost(blocker, target);
    if (!author) {
      throw createNotFoundError('The author of post', target.targetId);
    }
    const block = await this.repository.upsertBlock(this.database, blocker.id, author.id, this.clock.now());
    return createBlockView(block);
  }

  async listBlocks(blockerId: string, cursor: InstantCursor): Promise<Page<Block>> {
    const blocks = await this.repository.listBlocks(this.database, blockerId, cursor);
    return createPage(blocks.map(createBlockView), (block) => [block.createdAt, block.id]);
  }

  deleteBlock(blockerId: string, blockId: string): Promise<void> {
    return this.repository.deleteBlock(this.database, blockerId, blockId);
  }
}

function createBlockView({ id, blockedAccount, createdAt }: BlockRow): Block {
  return { id, name: getAuthorName(blockedAccount), createdAt };
}

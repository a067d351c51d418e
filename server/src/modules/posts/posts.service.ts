import { Injectable } from '@nestjs/common';
import { Database, type Queryable, type Transaction } from '../../platform/database/database.js';
import { AppError, createNotFoundError } from '../../platform/errors.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { ArticlesService } from '../articles/articles.service.js';
import { QuestionsService } from '../consultations/questions.service.js';
import { ReviewListsService } from '../reviews/review-lists.service.js';
import { PostsRepository } from './posts.repository.js';
import type { PostRow, PostTarget } from './posts.schemas.js';

@Injectable()
export class PostsService {
  constructor(
    private readonly database: Database,
    private readonly repository: PostsRepository,
    private readonly reviewLists: ReviewListsService,
    private readonly questions: QuestionsService,
    private readonly articles: ArticlesService,
  ) {}

  /** Serializes the decisions about one post. Take it before any row lock. */
  async lockPost(transaction: Transaction, target: PostTarget): Promise<PostRow> {
    await this.repository.lockPostId(transaction, target.targetId);
    return this.getPost(transaction, target);
  }

  /** Returns a post that `viewer` can read and did not write. */
  async getReportablePost(viewer: Account, target: PostTarget): Promise<PostRow> {
    const post = await this.getPost(this.database, target);
    if (post.author?.id === viewer.id) {
      throw new AppError('forbidden', `The caller is the author of ${post.type} ${post.id}`);
    }
    if (post.isHidden) {
      throw createNotFoundError('Post', post.id);
    }
    await this.assertReadable(viewer, post);
    return post;
  }

  private async getPost(database: Queryable, target: PostTarget): Promise<PostRow> {
    const post = await this.repository.findPost(database, target);
    if (!post) {
      throw createNotFoundError('Post', target.targetId);
    }
    return post;
  }

  /** Each module applies its own access rule, and throws not_found. */
  private assertReadable(viewer: Account, post: PostRow): Promise<unknown> {
    switch (post.type) {
      case 'review':
        return this.reviewLists.assertReviewReadable(viewer.id, post.id);
      case 'question':
      case 'answer':
        return this.questions.getQuestion(viewer, post.subjectId);
      case 'article':
        return this.articles.getArticle(viewer, post.id);
    }
  }
}

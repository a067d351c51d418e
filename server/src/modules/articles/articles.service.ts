import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { AppError, createNotFoundError } from '../../platform/errors.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { ImagesService } from '../images/images.service.js';
import { VetsService } from '../vets/vets.service.js';
import { assertPublishable, canReadArticle } from './article-rules.js';
import { ArticlesRepository } from './articles.repository.js';
import type { Article, CreateArticleRequest, UpdateArticleRequest } from './articles.schemas.js';

@Injectable()
export class ArticlesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: ArticlesRepository,
    private readonly accounts: AccountsService,
    private readonly vets: VetsService,
    private readonly images: ImagesService,
  ) {}

  async getArticle(viewer: Account, articleId: string): Promise<Article> {
    const article = await this.repository.findArticle(this.database, articleId);
    if (!article || !canReadArticle(viewer, article)) {
      throw createNotFoundError('Article', articleId);
    }
    return article;
  }

  /** A repeated `id` updates the stored article, so text written between two attempts is kept. */
  createArticle(vetId: string, { id = randomUUID(), ...fields }: CreateArticleRequest): Promise<Article> {
    return this.database.runInTransaction(async (transaction) => {
      const author = await this.accounts.lockAccount(transaction, vetId);
      await this.vets.lockVetProfile(transaction, vetId);
      const draft = { ...fields, id, vetId, updatedAt: this.clock.now() };
      const article =
        (await this.repository.lockOwnArticle(transaction, vetId, id)) ??
        (await this.repository.insertEmptyDraft(transaction, draft));
      return this.applyChanges(transaction, author, article, fields);
    });
  }

  updateArticle(vetId: string, articleId: string, changes: UpdateArticleRequest): Promise<Article> {
    return this.database.runInTransaction(async (transaction) => {
      const author = await this.accounts.lockAccount(transaction, vetId);
      const article = await this.lockOwnArticle(transaction, vetId, articleId);
      return this.applyChanges(transaction, author, article, changes);
    });
  }

  deleteArticle(vetId: string, articleId: string): Promise<void> {
    return this.database.runInTransaction(async (transaction) => {
      const { coverPath } = await this.lockOwnArticle(transaction, vetId, articleId);
      await this.repository.deleteArticle(transaction, articleId);
      if (coverPath) {
        await this.images.deleteImages(transaction, [coverPath]);
      }
    });
  }

  /** For moderation. Performs no access check. */
  setArticleHidden(transaction: Transaction, articleId: string, isHidden: boolean): Promise<void> {
    return isHidden
      ? this.repository.hideArticle(transaction, articleId)
      : this.repository.restoreArticle(transaction, articleId);
  }

  private async lockOwnArticle(transaction: Transaction, vetId: string, articleId: string): Promise<Article> {
    const article = await this.repository.lockOwnArticle(transaction, vetId, articleId);
    if (!article) {
      throw createNotFoundError('Article', articleId);
    }
    return article;
  }

  private async applyChanges(
    transaction: Transaction,
    author: Account,
    storedArticle: Article,
    changes: UpdateArticleRequest,
  ): Promise<Article> {
    if (storedArticle.status === 'hidden') {
      throw new AppError('article_hidden', `Article ${storedArticle.id} is hidden and cannot be changed`);
    }
    const article = { ...storedArticle, ...changes, updatedAt: this.clock.now() };
    if (article.status === 'published') {
      assertPublishable(author, article.body);
      article.publishedAt ??= article.updatedAt;
    }
    await this.images.replaceImage(transaction, {
      uploaderId: author.id,
      purpose: 'cover',
      oldPath: storedArticle.coverPath,
      newPath: article.coverPath,
    });
    await this.repository.updateArticle(transaction, article);
    return article;
  }
}

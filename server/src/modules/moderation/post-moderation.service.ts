import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { AppError } from '../../platform/errors.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { ArticlesService } from '../articles/articles.service.js';
import { ConsultationVisibilityService } from '../consultations/consultation-visibility.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import type { PostRow, PostTarget } from '../posts/posts.schemas.js';
import { PostsService } from '../posts/posts.service.js';
import { ReviewsService } from '../reviews/reviews.service.js';
import {
  type AuthorNotification,
  composeHideNotification,
  composeRestoreNotification,
} from './decision-notifications.js';
import { DecisionsRepository, type PostDecision } from './decisions.repository.js';
import { ReportsRepository } from './reports.repository.js';
import type { ReportReason } from './reports.schemas.js';

/** A decision that is already in effect changes nothing, so a retry is safe. */
@Injectable()
export class PostModerationService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly decisions: DecisionsRepository,
    private readonly reports: ReportsRepository,
    private readonly accounts: AccountsService,
    private readonly posts: PostsService,
    private readonly reviews: ReviewsService,
    private readonly consultationVisibility: ConsultationVisibilityService,
    private readonly articles: ArticlesService,
    private readonly notifications: NotificationsService,
  ) {}

  hidePost(moderatorId: string, target: PostTarget, hideReason: ReportReason): Promise<void> {
    return this.database.runInTransaction(async (transaction) => {
      const post = await this.lockPostAndAuthor(transaction, moderatorId, target);
      if (post.isHidden) {
        return;
      }
      await this.setPostHidden(transaction, post, true);
      await this.reports.resolveReports(transaction, target);
      await this.recordDecision(transaction, { ...target, moderatorId, action: 'hide', hideReason });
      await this.notifyAuthor(transaction, post, composeHideNotification(post, hideReason));
    });
  }

  restorePost(moderatorId: string, target: PostTarget): Promise<void> {
    return this.database.runInTransaction(async (transaction) => {
      const post = await this.lockPostAndAuthor(transaction, moderatorId, target);
      if (!post.isHidden) {
        return;
      }
      await this.setPostHidden(transaction, post, false);
      await this.recordDecision(transaction, { ...target, moderatorId, action: 'restore' });
      await this.notifyAuthor(transaction, post, composeRestoreNotification(post));
    });
  }

  dismissReports(moderatorId: string, target: PostTarget): Promise<void> {
    return this.database.runInTransaction(async (transaction) => {
      const post = await this.lockPostAndAuthor(transaction, moderatorId, target);
      if (post.isHidden) {
        throw new AppError('decision_conflict', `The ${post.type} ${post.id} is already hidden`);
      }
      const resolvedCount = await this.reports.resolveReports(transaction, target);
      if (resolvedCount > 0) {
        await this.recordDecision(transaction, { ...target, moderatorId, action: 'dismiss' });
      }
    });
  }

  /** The author's lock keeps the account from being deleted before its notification is stored. */
  private async lockPostAndAuthor(
    transaction: Transaction,
    moderatorId: string,
    target: PostTarget,
  ): Promise<PostRow> {
    const post = await this.posts.lockPost(transaction, target);
    if (post.involvedAccountIds.includes(moderatorId)) {
      throw new AppError(
        'forbidden',
        'A moderator cannot moderate their own post or a review of their profile',
      );
    }
    if (post.author) {
      await this.accounts.lockAccount(transaction, post.author.id);
    }
    return post;
  }

  private setPostHidden(transaction: Transaction, { type, id }: PostRow, isHidden: boolean): Promise<void> {
    switch (type) {
      case 'review':
        return this.reviews.setReviewHidden(transaction, id, isHidden);
      case 'question':
        return this.consultationVisibility.setQuestionHidden(transaction, id, isHidden);
      case 'answer':
        return this.consultationVisibility.setAnswerHidden(transaction, id, isHidden);
      case 'article':
        return this.articles.setArticleHidden(transaction, id, isHidden);
    }
  }

  private recordDecision(transaction: Transaction, decision: PostDecision): Promise<void> {
    return this.decisions.insertPostDecision(transaction, decision, this.clock.now());
  }

  private async notifyAuthor(
    transaction: Transaction,
    { author }: PostRow,
    notification: AuthorNotification,
  ): Promise<void> {
    if (author) {
      await this.notifications.createNotification(transaction, { ...notification, accountId: author.id });
    }
  }
}

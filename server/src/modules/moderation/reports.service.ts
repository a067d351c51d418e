import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database } from '../../platform/database/database.js';
import { createPage, type InstantCursor, type Page } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { createPostView } from '../posts/post-view.js';
import { PostsService } from '../posts/posts.service.js';
import { ReportsRepository } from './reports.repository.js';
import type { CreateReportRequest, Report, ReportedPost } from './reports.schemas.js';

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: ReportsRepository,
    private readonly posts: PostsService,
  ) {}

  async createReport(reporter: Account, request: CreateReportRequest): Promise<Report> {
    await this.posts.getReportablePost(reporter, request);
    return this.repository.upsertReport(this.database, reporter.id, request, this.clock.now());
  }

  /** Lists the posts with unresolved reports, the earliest reported first. */
  async listReportedPosts(moderatorId: string, cursor: InstantCursor): Promise<Page<ReportedPost>> {
    const rows = await this.repository.listReportedPosts(this.database, moderatorId, cursor);
    const items = rows.map((row) => ({ ...row, post: createPostView(row.post) }));
    return createPage(items, (item) => [item.firstReportedAt, item.post.id]);
  }
}

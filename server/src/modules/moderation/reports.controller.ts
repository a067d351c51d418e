import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { CreatedResponse, JsonResponse } from '../../platform/http/responses.js';
import { type Page, type PageQuery, pageQuerySchema } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type CreateReportRequest,
  createReportSchema,
  type Report,
  type ReportedPost,
  reportedPostPageSchema,
  reportSchema,
} from './reports.schemas.js';
import { ReportsService } from './reports.service.js';

@Controller()
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post('reports')
  @CreatedResponse(reportSchema)
  createReport(
    @CurrentAccount() reporter: Account,
    @Body({ schema: createReportSchema }) request: CreateReportRequest,
  ): Promise<Report> {
    return this.reports.createReport(reporter, request);
  }

  @Get('moderation/reported-posts')
  @Access('moderator')
  @JsonResponse(reportedPostPageSchema)
  listReportedPosts(
    @CurrentAccount() moderator: Account,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ReportedPost>> {
    return this.reports.listReportedPosts(moderator.id, query.cursor);
  }
}

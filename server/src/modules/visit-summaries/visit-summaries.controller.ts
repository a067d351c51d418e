import { Body, Controller, Get, Post } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { CreatedResponse, JsonResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { SummaryApplicationService } from './summary-application.service.js';
import {
  type CreateVisitSummaryRequest,
  createVisitSummarySchema,
  type VisitSummary,
  type VisitSummaryResult,
  visitSummaryResultSchema,
  visitSummarySchema,
} from './visit-summaries.schemas.js';
import { VisitSummariesService } from './visit-summaries.service.js';

@Controller('bookings/:id/summary')
export class VisitSummariesController {
  constructor(
    private readonly summaries: VisitSummariesService,
    private readonly application: SummaryApplicationService,
  ) {}

  @Get()
  @JsonResponse(visitSummaryResultSchema)
  async getVisitSummary(
    @CurrentAccount() account: Account,
    @IdParam() bookingId: string,
  ): Promise<VisitSummaryResult> {
    return { summary: (await this.summaries.findSummary(account, bookingId)) ?? null };
  }

  @Post()
  @Access('vet')
  @CreatedResponse(visitSummarySchema)
  createVisitSummary(
    @CurrentAccount() vet: Account,
    @IdParam() bookingId: string,
    @Body({ schema: createVisitSummarySchema }) request: CreateVisitSummaryRequest,
  ): Promise<VisitSummary> {
    return this.summaries.createSummary(vet, bookingId, request);
  }

  @Post('apply')
  @Access('owner')
  @JsonResponse(visitSummarySchema)
  applyVisitSummary(@CurrentAccount() owner: Account, @IdParam() bookingId: string): Promise<VisitSummary> {
    return this.application.applySummary(owner, bookingId);
  }
}

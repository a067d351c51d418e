import { Controller, Delete, Get, Param, Put } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { EmptyResponse, JsonResponse } from '../../platform/http/responses.js';
import { createSinglePage, type Page } from '../../platform/paging.js';
import { calendarDateSchema } from '../../platform/validation/time.schemas.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { type BlockedPeriod, blockedPeriodPageSchema } from './blocked-periods.schemas.js';
import { BlockedPeriodsService } from './blocked-periods.service.js';

@Controller('me')
@Access('vet')
export class BlockedPeriodsController {
  constructor(private readonly blockedPeriods: BlockedPeriodsService) {}

  @Get('blocked-periods')
  @JsonResponse(blockedPeriodPageSchema)
  async listBlockedPeriods(@CurrentAccount() vet: Account): Promise<Page<BlockedPeriod>> {
    return createSinglePage(await this.blockedPeriods.listBlockedPeriods(vet.id));
  }

  @Delete('blocked-periods/:id')
  @EmptyResponse()
  deleteBlockedPeriod(@CurrentAccount() vet: Account, @IdParam() periodId: string): Promise<void> {
    return this.blockedPeriods.deleteBlockedPeriod(vet.id, periodId);
  }

  @Put('blocked-dates/:date')
  @EmptyResponse()
  blockDate(
    @CurrentAccount() vet: Account,
    @Param('date', { schema: calendarDateSchema }) date: string,
  ): Promise<void> {
    return this.blockedPeriods.blockDate(vet.id, date);
  }

  @Delete('blocked-dates/:date')
  @EmptyResponse()
  unblockDate(
    @CurrentAccount() vet: Account,
    @Param('date', { schema: calendarDateSchema }) date: string,
  ): Promise<void> {
    return this.blockedPeriods.unblockDate(vet.id, date);
  }
}

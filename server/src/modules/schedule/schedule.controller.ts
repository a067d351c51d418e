import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { CreatedResponse, JsonResponse } from '../../platform/http/responses.js';
import { createSinglePage, type Page } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type BlockedPeriod,
  blockedPeriodSchema,
  type LocalPeriod,
  localPeriodSchema,
} from '../availability/blocked-periods.schemas.js';
import { type Booking, bookingPageSchema } from '../bookings/bookings.schemas.js';
import { BlockedPeriodCreationService } from './blocked-period-creation.service.js';
import {
  type AffectedBookings,
  affectedBookingsSchema,
  type CreateBlockedPeriodRequest,
  createBlockedPeriodSchema,
  type Schedule,
  scheduleSchema,
} from './schedule.schemas.js';
import { ScheduleService } from './schedule.service.js';

@Controller('me')
@Access('vet')
export class ScheduleController {
  constructor(
    private readonly schedule: ScheduleService,
    private readonly blockedPeriodCreation: BlockedPeriodCreationService,
  ) {}

  @Get('schedule')
  @JsonResponse(scheduleSchema)
  getSchedule(@CurrentAccount() vet: Account): Promise<Schedule> {
    return this.schedule.getSchedule(vet.id);
  }

  @Get('schedule/conflicts')
  @JsonResponse(bookingPageSchema)
  async listConflictingBookings(@CurrentAccount() vet: Account): Promise<Page<Booking>> {
    return createSinglePage(await this.schedule.listConflictingBookings(vet.id));
  }

  @Get('schedule/affected-bookings')
  @JsonResponse(affectedBookingsSchema)
  listAffectedBookings(
    @CurrentAccount() vet: Account,
    @Query({ schema: localPeriodSchema }) period: LocalPeriod,
  ): Promise<AffectedBookings> {
    return this.blockedPeriodCreation.listAffectedBookings(vet.id, period);
  }

  @Post('blocked-periods')
  @CreatedResponse(blockedPeriodSchema)
  createBlockedPeriod(
    @CurrentAccount() vet: Account,
    @Body({ schema: createBlockedPeriodSchema }) request: CreateBlockedPeriodRequest,
  ): Promise<BlockedPeriod> {
    return this.blockedPeriodCreation.createBlockedPeriod(vet.id, request);
  }
}

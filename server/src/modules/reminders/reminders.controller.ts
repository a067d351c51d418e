import { Body, Controller, Delete, Get, Patch, Post, Put } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { CreatedResponse, EmptyResponse, JsonResponse } from '../../platform/http/responses.js';
import { createSinglePage, type Page } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type ChangeTimeZoneRequest,
  changeTimeZoneSchema,
  type CreateReminderRequest,
  createReminderSchema,
  type OccurrenceRequest,
  occurrenceRequestSchema,
  type Reminder,
  reminderPageSchema,
  reminderSchema,
  type ReminderTimeZones,
  reminderTimeZonesSchema,
  type UpdateReminderRequest,
  updateReminderSchema,
} from './reminders.schemas.js';
import { RemindersService } from './reminders.service.js';

@Controller('reminders')
@Access('owner')
export class RemindersController {
  constructor(private readonly reminders: RemindersService) {}

  @Get()
  @JsonResponse(reminderPageSchema)
  async listReminders(@CurrentAccount() owner: Account): Promise<Page<Reminder>> {
    return createSinglePage(await this.reminders.listReminders(owner.id));
  }

  @Post()
  @CreatedResponse(reminderSchema)
  createReminder(
    @CurrentAccount() owner: Account,
    @Body({ schema: createReminderSchema }) request: CreateReminderRequest,
  ): Promise<Reminder> {
    return this.reminders.createReminder(owner, request);
  }

  @Patch(':id')
  @JsonResponse(reminderSchema)
  updateReminder(
    @CurrentAccount() owner: Account,
    @IdParam() id: string,
    @Body({ schema: updateReminderSchema }) request: UpdateReminderRequest,
  ): Promise<Reminder> {
    return this.reminders.updateReminder(owner, id, request);
  }

  @Delete(':id')
  @EmptyResponse()
  deleteReminder(@CurrentAccount() owner: Account, @IdParam() id: string): Promise<void> {
    return this.reminders.deleteReminder(owner.id, id);
  }

  @Post(':id/complete')
  @JsonResponse(reminderSchema)
  completeOccurrence(
    @CurrentAccount() owner: Account,
    @IdParam() id: string,
    @Body({ schema: occurrenceRequestSchema }) request: OccurrenceRequest,
  ): Promise<Reminder> {
    return this.reminders.completeOccurrence(owner.id, id, request.occurrenceAt);
  }

  @Post(':id/reopen')
  @JsonResponse(reminderSchema)
  reopenOccurrence(
    @CurrentAccount() owner: Account,
    @IdParam() id: string,
    @Body({ schema: occurrenceRequestSchema }) request: OccurrenceRequest,
  ): Promise<Reminder> {
    return this.reminders.reopenOccurrence(owner.id, id, request.occurrenceAt);
  }

  @Get('time-zones')
  @JsonResponse(reminderTimeZonesSchema)
  listReminderTimeZones(@CurrentAccount() owner: Account): Promise<ReminderTimeZones> {
    return this.reminders.listTimeZones(owner.id);
  }

  @Put('time-zones')
  @EmptyResponse()
  changeReminderTimeZone(
    @CurrentAccount() owner: Account,
    @Body({ schema: changeTimeZoneSchema }) request: ChangeTimeZoneRequest,
  ): Promise<void> {
    return this.reminders.changeTimeZone(owner.id, request.timeZone);
  }
}

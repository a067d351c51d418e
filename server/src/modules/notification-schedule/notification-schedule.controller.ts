import { Controller, Get } from '@nestjs/common';
import { CurrentAccount } from '../../platform/http/access.js';
import { JsonResponse } from '../../platform/http/responses.js';
import { createSinglePage, type Page } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type ScheduledNotification,
  scheduledNotificationPageSchema,
} from '../notifications/notifications.schemas.js';
import { NotificationScheduleService } from './notification-schedule.service.js';

@Controller('notifications/schedule')
export class NotificationScheduleController {
  constructor(private readonly schedule: NotificationScheduleService) {}

  @Get()
  @JsonResponse(scheduledNotificationPageSchema)
  async listScheduledNotifications(@CurrentAccount() account: Account): Promise<Page<ScheduledNotification>> {
    return createSinglePage(await this.schedule.listScheduledNotifications(account));
  }
}

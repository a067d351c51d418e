import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { CurrentAccount } from '../../platform/http/access.js';
import { EmptyResponse, JsonResponse } from '../../platform/http/responses.js';
import { type Page, type PageQuery, pageQuerySchema } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type InboxNotification,
  type MarkReadRequest,
  markReadSchema,
  notificationPageSchema,
  type UnreadSubjects,
  unreadSubjectsSchema,
} from './notifications.schemas.js';
import { NotificationsService } from './notifications.service.js';

@Controller('notifications')
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Get()
  @JsonResponse(notificationPageSchema)
  listNotifications(
    @CurrentAccount() account: Account,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<InboxNotification>> {
    return this.notifications.listNotifications(account.id, query.cursor);
  }

  @Get('unread')
  @JsonResponse(unreadSubjectsSchema)
  listUnreadSubjects(@CurrentAccount() account: Account): Promise<UnreadSubjects> {
    return this.notifications.listUnreadSubjects(account.id);
  }

  @Post('read')
  @EmptyResponse()
  markNotificationsRead(
    @CurrentAccount() account: Account,
    @Body({ schema: markReadSchema }) request: MarkReadRequest,
  ): Promise<void> {
    return this.notifications.markRead(account.id, request.subjectId);
  }
}

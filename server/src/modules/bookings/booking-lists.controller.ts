import { Controller, Get, Query } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { JsonResponse } from '../../platform/http/responses.js';
import { createSinglePage, type Page, type PageQuery, pageQuerySchema } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type AgendaQuery,
  agendaQuerySchema,
  type Booking,
  type BookingListQuery,
  bookingListQuerySchema,
  bookingPageSchema,
} from './bookings.schemas.js';
import { BookingsService } from './bookings.service.js';

@Controller('bookings')
export class BookingListsController {
  constructor(private readonly bookings: BookingsService) {}

  @Get()
  @JsonResponse(bookingPageSchema)
  listBookings(
    @CurrentAccount() account: Account,
    @Query({ schema: bookingListQuerySchema }) query: BookingListQuery,
  ): Promise<Page<Booking>> {
    return this.bookings.listBookings(account, query);
  }

  @Get('unreviewed')
  @Access('owner')
  @JsonResponse(bookingPageSchema)
  async listUnreviewedBookings(@CurrentAccount() owner: Account): Promise<Page<Booking>> {
    return createSinglePage(await this.bookings.listUnreviewedBookings(owner.id));
  }

  @Get('requests')
  @Access('vet')
  @JsonResponse(bookingPageSchema)
  listBookingRequests(
    @CurrentAccount() vet: Account,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Booking>> {
    return this.bookings.listRequests(vet.id, query.cursor);
  }

  @Get('unclosed')
  @Access('vet')
  @JsonResponse(bookingPageSchema)
  listUnclosedBookings(
    @CurrentAccount() vet: Account,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Booking>> {
    return this.bookings.listUnclosedBookings(vet.id, query.cursor);
  }

  @Get('agenda')
  @Access('vet')
  @JsonResponse(bookingPageSchema)
  async listAgenda(
    @CurrentAccount() vet: Account,
    @Query({ schema: agendaQuerySchema }) query: AgendaQuery,
  ): Promise<Page<Booking>> {
    return createSinglePage(await this.bookings.listAgenda(vet.id, query.date));
  }
}

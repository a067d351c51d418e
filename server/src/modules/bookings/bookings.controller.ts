import { Body, Controller, Get, Post } from '@nestjs/common';
import { Database } from '../../platform/database/database.js';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { CreatedResponse, JsonResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { BookingCreationService } from './booking-creation.service.js';
import { BookingRescheduleService } from './booking-reschedule.service.js';
import { BookingTransitionsService } from './booking-transitions.service.js';
import {
  type Booking,
  bookingSchema,
  type CreateBookingRequest,
  createBookingSchema,
  type RescheduleBookingRequest,
  rescheduleBookingSchema,
  type TransitionBookingRequest,
  transitionBookingSchema,
} from './bookings.schemas.js';
import { BookingsService } from './bookings.service.js';

@Controller('bookings')
export class BookingsController {
  constructor(
    private readonly database: Database,
    private readonly bookings: BookingsService,
    private readonly creation: BookingCreationService,
    private readonly reschedule: BookingRescheduleService,
    private readonly transitions: BookingTransitionsService,
  ) {}

  @Post()
  @Access('owner')
  @CreatedResponse(bookingSchema)
  createBooking(
    @CurrentAccount() owner: Account,
    @Body({ schema: createBookingSchema }) request: CreateBookingRequest,
  ): Promise<Booking> {
    return this.creation.createBooking(owner.id, request);
  }

  @Get(':id')
  @JsonResponse(bookingSchema)
  getBooking(@CurrentAccount() account: Account, @IdParam() bookingId: string): Promise<Booking> {
    return this.bookings.getBooking(this.database, account, bookingId);
  }

  @Post(':id/transition')
  @JsonResponse(bookingSchema)
  transitionBooking(
    @CurrentAccount() account: Account,
    @IdParam() bookingId: string,
    @Body({ schema: transitionBookingSchema }) request: TransitionBookingRequest,
  ): Promise<Booking> {
    return this.transitions.requestTransition(account, bookingId, request);
  }

  @Post(':id/reschedule')
  @Access('owner')
  @CreatedResponse(bookingSchema)
  rescheduleBooking(
    @CurrentAccount() owner: Account,
    @IdParam() bookingId: string,
    @Body({ schema: rescheduleBookingSchema }) request: RescheduleBookingRequest,
  ): Promise<Booking> {
    return this.reschedule.rescheduleBooking(owner, bookingId, request.startsAt);
  }
}

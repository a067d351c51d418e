import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { AvailabilityModule } from '../availability/availability.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { VetsModule } from '../vets/vets.module.js';
import { BookingCancellationService } from './booking-cancellation.service.js';
import { BookingCreationService } from './booking-creation.service.js';
import { BookingExpiryService } from './booking-expiry.service.js';
import { BookingListsController } from './booking-lists.controller.js';
import { BookingListsRepository } from './booking-lists.repository.js';
import { BookingNotifier } from './booking-notifier.js';
import { BookingRemindersService } from './booking-reminders.service.js';
import { BookingRescheduleService } from './booking-reschedule.service.js';
import { BookingTransitionsService } from './booking-transitions.service.js';
import { BookingsController } from './bookings.controller.js';
import { BookingsRepository } from './bookings.repository.js';
import { BookingsService } from './bookings.service.js';

@Module({
  imports: [AccountsModule, AvailabilityModule, NotificationsModule, RealtimeModule, VetsModule],
  controllers: [BookingListsController, BookingsController],
  providers: [
    BookingCancellationService,
    BookingCreationService,
    BookingExpiryService,
    BookingListsRepository,
    BookingNotifier,
    BookingRemindersService,
    BookingRescheduleService,
    BookingsRepository,
    BookingsService,
    BookingTransitionsService,
  ],
  exports: [
    BookingCancellationService,
    BookingExpiryService,
    BookingRemindersService,
    BookingsService,
    BookingTransitionsService,
  ],
})
export class BookingsModule {}

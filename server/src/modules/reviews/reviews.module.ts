import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { VetsModule } from '../vets/vets.module.js';
import { ReviewListsService } from './review-lists.service.js';
import { ReviewsController } from './reviews.controller.js';
import { ReviewsRepository } from './reviews.repository.js';
import { ReviewsService } from './reviews.service.js';

@Module({
  imports: [AccountsModule, BookingsModule, NotificationsModule, VetsModule],
  controllers: [ReviewsController],
  providers: [ReviewsService, ReviewListsService, ReviewsRepository],
  exports: [ReviewsService, ReviewListsService],
})
export class ReviewsModule {}

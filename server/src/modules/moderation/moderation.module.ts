import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { ArticlesModule } from '../articles/articles.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ConsultationsModule } from '../consultations/consultations.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PostsModule } from '../posts/posts.module.js';
import { ReviewsModule } from '../reviews/reviews.module.js';
import { VetsModule } from '../vets/vets.module.js';
import { DecisionsRepository } from './decisions.repository.js';
import { ModerationController } from './moderation.controller.js';
import { ModerationService } from './moderation.service.js';
import { PostModerationController } from './post-moderation.controller.js';
import { PostModerationService } from './post-moderation.service.js';
import { ReportsController } from './reports.controller.js';
import { ReportsRepository } from './reports.repository.js';
import { ReportsService } from './reports.service.js';
import { VetModerationController } from './vet-moderation.controller.js';
import { VetModerationService } from './vet-moderation.service.js';
import { VetSubmissionsController } from './vet-submissions.controller.js';
import { VetSubmissionsRepository } from './vet-submissions.repository.js';
import { VetSubmissionsService } from './vet-submissions.service.js';

@Module({
  imports: [
    AccountsModule,
    ArticlesModule,
    BookingsModule,
    ConsultationsModule,
    NotificationsModule,
    PostsModule,
    ReviewsModule,
    VetsModule,
  ],
  controllers: [
    ModerationController,
    PostModerationController,
    ReportsController,
    VetModerationController,
    VetSubmissionsController,
  ],
  providers: [
    DecisionsRepository,
    ModerationService,
    PostModerationService,
    ReportsRepository,
    ReportsService,
    VetModerationService,
    VetSubmissionsRepository,
    VetSubmissionsService,
  ],
})
export class ModerationModule {}

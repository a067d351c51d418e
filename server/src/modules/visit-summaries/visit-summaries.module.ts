import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { HealthRecordsModule } from '../health-records/health-records.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PetsModule } from '../pets/pets.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { SummaryApplicationService } from './summary-application.service.js';
import { VisitSummariesController } from './visit-summaries.controller.js';
import { VisitSummariesRepository } from './visit-summaries.repository.js';
import { VisitSummariesService } from './visit-summaries.service.js';

@Module({
  imports: [
    AccountsModule,
    BookingsModule,
    HealthRecordsModule,
    NotificationsModule,
    PetsModule,
    RealtimeModule,
  ],
  controllers: [VisitSummariesController],
  providers: [VisitSummariesService, SummaryApplicationService, VisitSummariesRepository],
})
export class VisitSummariesModule {}

import {
  type DynamicModule,
  Module,
  type Provider,
  StandardSchemaSerializerInterceptor,
} from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { AccountsModule } from './modules/accounts/accounts.module.js';
import { ArticlesModule } from './modules/articles/articles.module.js';
import { AuthModule } from './modules/auth/auth.module.js';
import { AvailabilityModule } from './modules/availability/availability.module.js';
import { BlocksModule } from './modules/blocks/blocks.module.js';
import { BookingsModule } from './modules/bookings/bookings.module.js';
import { ConsultationsModule } from './modules/consultations/consultations.module.js';
import { DeletionModule } from './modules/deletion/deletion.module.js';
import { ExportModule } from './modules/export/export.module.js';
import { GeocodingModule } from './modules/geocoding/geocoding.module.js';
import { HealthRecordsModule } from './modules/health-records/health-records.module.js';
import { HealthModule } from './modules/health/health.module.js';
import { ImageAccessModule } from './modules/image-access/image-access.module.js';
import { ImagesModule } from './modules/images/images.module.js';
import { JobsModule } from './modules/jobs/jobs.module.js';
import { ModerationModule } from './modules/moderation/moderation.module.js';
import { PetsModule } from './modules/pets/pets.module.js';
import { NotificationScheduleModule } from './modules/notification-schedule/notification-schedule.module.js';
import { NotificationsModule } from './modules/notifications/notifications.module.js';
import { RealtimeModule } from './modules/realtime/realtime.module.js';
import { RecordAccessModule } from './modules/record-access/record-access.module.js';
import { RemindersModule } from './modules/reminders/reminders.module.js';
import { ReviewsModule } from './modules/reviews/reviews.module.js';
import { ScheduleModule } from './modules/schedule/schedule.module.js';
import { SessionsModule } from './modules/sessions/sessions.module.js';
import { VetSearchModule } from './modules/vet-search/vet-search.module.js';
import { VetsModule } from './modules/vets/vets.module.js';
import { VisitSummariesModule } from './modules/visit-summaries/visit-summaries.module.js';
import { Config } from './platform/config.js';
import { Database } from './platform/database/database.js';
import { ErrorFilter } from './platform/http/error.filter.js';
import { ValidationPipe } from './platform/http/validation.pipe.js';

@Module({
  imports: [
    AccountsModule,
    ArticlesModule,
    AuthModule,
    AvailabilityModule,
    BlocksModule,
    BookingsModule,
    ConsultationsModule,
    DeletionModule,
    ExportModule,
    GeocodingModule,
    HealthModule,
    HealthRecordsModule,
    ImageAccessModule,
    ImagesModule,
    JobsModule,
    NotificationScheduleModule,
    NotificationsModule,
    ModerationModule,
    PetsModule,
    RealtimeModule,
    RecordAccessModule,
    RemindersModule,
    ReviewsModule,
    ScheduleModule,
    SessionsModule,
    VetSearchModule,
    VetsModule,
    VisitSummariesModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_PIPE, useClass: ValidationPipe },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
  ],
})
export class AppModule {
  /** Makes the database, and the entry point's Config and adapters, injectable in every module. */
  static register(entryProviders: Provider[]): DynamicModule {
    const providers: Provider[] = [
      {
        provide: Database,
        inject: [Config],
        useFactory: (config: Config) => new Database(config.databaseUrl),
      },
      ...entryProviders,
    ];
    return { module: AppModule, global: true, providers, exports: providers };
  }
}

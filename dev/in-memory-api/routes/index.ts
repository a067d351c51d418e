import type { Router } from '../route-types';
import { registerAccountDataRoutes } from './account-data';
import { registerAccountRoutes } from './accounts';
import { registerArticleRoutes } from './articles';
import { registerAuthRoutes } from './auth';
import { registerAvailabilityRoutes } from './availability';
import { registerBlockRoutes } from './blocks';
import { registerBookingRoutes } from './bookings';
import { registerCityRoutes } from './cities';
import { registerDoseRoutes } from './doses';
import { registerModerationRoutes } from './moderation';
import { registerNotificationRoutes } from './notifications';
import { registerPetRecordRoutes } from './pet-records';
import { registerPetRoutes } from './pets';
import { registerRecordAccessRoutes } from './record-access';
import { registerQuestionRoutes } from './questions';
import { registerReminderRoutes } from './reminders';
import { registerReviewRoutes } from './reviews';
import { registerScheduleRoutes } from './schedule';
import { registerSlotRoutes } from './slots';
import { registerUploadRoutes } from './uploads';
import { registerVetProfileRoutes } from './vet-profiles';
import { registerVetSubmissionRoutes } from './vet-submissions';
import { registerVetRoutes } from './vets';
import { registerVisitSummaryRoutes } from './visit-summaries';

export type ResourceState = ReturnType<typeof registerRoutes>;

/** Each routes file returns the state that it owns, and takes the state that it reads. */
export function registerRoutes(router: Router) {
  router.get('/health', () => ({ status: 'ok' }));
  registerCityRoutes(router);
  const accounts = registerAccountRoutes(router);
  const auth = registerAuthRoutes(router, accounts);
  const uploads = registerUploadRoutes(router);
  const vetProfiles = registerVetProfileRoutes(router);
  const vets = registerVetRoutes(router);
  const slots = registerSlotRoutes(router);
  const bookings = registerBookingRoutes(router, slots);
  const availability = registerAvailabilityRoutes(router);
  const schedule = registerScheduleRoutes(router, availability, bookings);
  const pets = registerPetRoutes(router);
  const petRecords = registerPetRecordRoutes(router, pets);
  const recordAccess = registerRecordAccessRoutes(router, bookings);
  const visitSummaries = registerVisitSummaryRoutes(router, bookings);
  const articles = registerArticleRoutes(router);
  const questions = registerQuestionRoutes(router);
  const reminders = registerReminderRoutes(router);
  const doseLogs = registerDoseRoutes(router);
  const notifications = registerNotificationRoutes(router, reminders);
  const blocks = registerBlockRoutes(router);
  const reviews = registerReviewRoutes(router, bookings, blocks);
  const vetSubmissions = registerVetSubmissionRoutes(router);
  const moderation = registerModerationRoutes(router, vetSubmissions);
  registerAccountDataRoutes(router, accounts, auth, bookings);

  return {
    accounts,
    articles,
    auth,
    availability,
    blocks,
    bookings,
    doseLogs,
    moderation,
    notifications,
    pets,
    petRecords,
    recordAccess,
    questions,
    reminders,
    reviews,
    schedule,
    slots,
    uploads,
    vetProfiles,
    vets,
    vetSubmissions,
    visitSummaries,
  };
}

import type { Router } from '../route-types';
import { registerAccountRoutes } from './accounts';
import { registerAuthRoutes } from './auth';
import { registerAvailabilityRoutes } from './availability';
import { registerBookingRoutes } from './bookings';
import { registerCityRoutes } from './cities';
import { registerDoseRoutes } from './doses';
import { registerNotificationRoutes } from './notifications';
import { registerPetRecordRoutes } from './pet-records';
import { registerPetRoutes } from './pets';
import { registerReminderRoutes } from './reminders';
import { registerScheduleRoutes } from './schedule';
import { registerSlotRoutes } from './slots';
import { registerUploadRoutes } from './uploads';
import { registerVetProfileRoutes } from './vet-profiles';
import { registerVetRoutes } from './vets';

export type ResourceState = ReturnType<typeof registerRoutes>;

/** Each routes file returns the state that it owns, and takes the state that it reads. */
export function registerRoutes(router: Router) {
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
  const reminders = registerReminderRoutes(router);
  const doseLogs = registerDoseRoutes(router);
  const notifications = registerNotificationRoutes(router, reminders);

  return {
    accounts,
    auth,
    availability,
    bookings,
    doseLogs,
    notifications,
    pets,
    petRecords,
    reminders,
    schedule,
    slots,
    uploads,
    vetProfiles,
    vets,
  };
}

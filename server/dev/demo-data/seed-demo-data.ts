import type { INestApplicationContext } from '@nestjs/common';
import { Clock } from '../../src/platform/clock.js';
import { Database } from '../../src/platform/database/database.js';
import { seedAccounts } from './accounts.js';
import { seedArticles } from './articles.js';
import { seedAvailability } from './availability.js';
import { seedBookings } from './bookings.js';
import { seedConsultations } from './consultations.js';
import { DemoSeeder } from './demo-seeder.js';
import { seedHealthRecords } from './health-records.js';
import { seedModeration } from './moderation.js';
import { seedNotifications } from './notifications.js';
import { seedOtherOwners } from './other-owners.js';
import { seedPets } from './pets.js';
import { seedRecordViews } from './record-views.js';
import { seedReminders } from './reminders.js';
import { seedReviews } from './reviews.js';
import { seedVets } from './vets.js';
import { seedVisitSummaries } from './visit-summaries.js';

/** Fills a database that has no account, in one transaction. Dates are relative to the app's clock. */
export function seedDemoData(app: INestApplicationContext): Promise<void> {
  return app.get(Database).runInTransaction(async (transaction) => {
    const existingAccounts = await transaction.query('SELECT id FROM accounts LIMIT 1');
    if (existingAccounts.length > 0) {
      return;
    }
    const seeder = new DemoSeeder(app, transaction, app.get(Clock).now());
    await seedAccounts(seeder);
    await seedVets(seeder);
    await seedAvailability(seeder);
    await seedPets(seeder);
    await seedHealthRecords(seeder);
    await seedOtherOwners(seeder);
    await seedBookings(seeder);
    await seedRecordViews(seeder);
    await seedVisitSummaries(seeder);
    await seedConsultations(seeder);
    await seedArticles(seeder);
    await seedReviews(seeder);
    await seedModeration(seeder);
    await seedReminders(seeder);
    await seedNotifications(seeder);
  });
}

import { getDemoId } from './demo-id.js';
import type { DemoSeeder } from './demo-seeder.js';

export function seedRecordViews(seeder: DemoSeeder): Promise<void> {
  return seeder.insertRow('record_views', {
    booking_id: getDemoId('biscuit-confirmed'),
    last_opened_at: seeder.getInstantHoursAgo(3),
  });
}

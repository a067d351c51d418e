import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../platform/database/database.js';

const IS_OWN_PET = 'pet_id IN (SELECT id FROM pets WHERE owner_id = $1)';

// $1 is the account's id. No section selects another account's private data.
const SQL_BY_SECTION_NAME = {
  pets: 'SELECT * FROM pets WHERE owner_id = $1 ORDER BY created_at',
  petPhotos: `SELECT * FROM pet_photos WHERE ${IS_OWN_PET} ORDER BY pet_id, sort_order`,
  weights: `SELECT * FROM pet_weights WHERE ${IS_OWN_PET} ORDER BY measured_on`,
  vaccinations: `SELECT * FROM vaccinations WHERE ${IS_OWN_PET} ORDER BY given_on`,
  prescriptions: `SELECT * FROM prescriptions WHERE ${IS_OWN_PET} ORDER BY start_on`,
  doses: `
    SELECT doses.* FROM doses JOIN prescriptions ON prescriptions.id = prescription_id
    WHERE ${IS_OWN_PET} ORDER BY due_at`,
  visitSummaries: `SELECT * FROM visit_summaries WHERE ${IS_OWN_PET} ORDER BY visited_on`,
  recordViews: `
    SELECT booking_id, pet_id, vet_id, last_opened_at FROM record_views JOIN bookings ON bookings.id = booking_id
    WHERE owner_id = $1 ORDER BY last_opened_at`,
  reminders: `
    SELECT id, pet_id, title, start_on, time_of_day, time_zone, repeat, end_on, status, last_sent_at
    FROM reminders WHERE owner_id = $1 ORDER BY start_on`,
  bookings: `
    SELECT id, vet_id, (SELECT name FROM accounts WHERE accounts.id = vet_id) AS vet_name,
      CASE WHEN owner_id = $1 THEN pet_id END AS pet_id, CASE WHEN owner_id = $1 THEN reason END AS reason,
      starts_at, ends_at, time_zone, status, decline_reason, cancelled_by, cancellation_reason, created_at,
      completed_at
    FROM bookings WHERE owner_id = $1 OR vet_id = $1 ORDER BY starts_at`,
  reviews: `
    SELECT id, booking_id, vet_id, stars, comment, hidden, created_at
    FROM reviews WHERE owner_id = $1 OR (vet_id = $1 AND NOT hidden) ORDER BY created_at`,
  favouriteVets: `
    SELECT vet_id, name AS vet_name FROM favourite_vets JOIN accounts ON accounts.id = vet_id
    WHERE owner_id = $1 ORDER BY name`,
  questions: `
    SELECT id, pet_id, pet_snapshot, category, title, body, photo_paths, status, helpful_answer_id, hidden, created_at
    FROM questions WHERE asker_id = $1 ORDER BY created_at`,
  receivedAnswers: `
    SELECT answers.id, question_id, answers.body, answers.created_at
    FROM answers JOIN questions ON questions.id = question_id
    WHERE asker_id = $1 AND NOT answers.hidden ORDER BY answers.created_at`,
  vetProfiles: `
    SELECT specialty, licence_no, status, rejection_reason, clinic_name, clinic_phone, address,
      lat, lng, time_zone, fee_note, bio, photo_path, is_auto_accept_enabled, rating_avg, rating_count
    FROM vet_profiles WHERE account_id = $1`,
  availabilityRules: 'SELECT * FROM availability_rules WHERE vet_id = $1 ORDER BY weekday, start_time',
  blockedPeriods: 'SELECT * FROM blocked_periods WHERE vet_id = $1 ORDER BY start_date',
  answers: 'SELECT * FROM answers WHERE vet_id = $1 ORDER BY created_at',
  articles: `
    SELECT id, category, title, cover_path, body, status, published_at, updated_at
    FROM articles WHERE vet_id = $1 ORDER BY updated_at`,
  notifications: `
    SELECT kind, title, body, is_read, created_at FROM notifications WHERE account_id = $1 ORDER BY created_at`,
  reports: `
    SELECT target_type, target_id, reason, created_at FROM reports WHERE reporter_id = $1 ORDER BY created_at`,
  blocks: 'SELECT id, created_at FROM blocks WHERE blocker_id = $1 ORDER BY created_at',
};

@Injectable()
export class ExportRepository {
  /** Returns the account's rows by section name, without the empty sections. */
  async readSections(database: Queryable, accountId: string): Promise<Record<string, unknown[]>> {
    const sections: Record<string, unknown[]> = {};
    for (const [sectionName, sql] of Object.entries(SQL_BY_SECTION_NAME)) {
      const rows = await database.query(sql, [accountId]);
      if (rows.length > 0) {
        sections[sectionName] = rows;
      }
    }
    return sections;
  }

  /** Excludes the licence photo, which only moderators may see. */
  async listAttachedImagePaths(database: Queryable, accountId: string): Promise<string[]> {
    const rows = await database.query<{ path: string }>(
      `SELECT path FROM images
       WHERE uploader_id = $1 AND status = 'attached' AND purpose <> 'licence' ORDER BY created_at`,
      [accountId],
    );
    return rows.map((row) => row.path);
  }
}

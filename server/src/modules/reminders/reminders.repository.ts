import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable, type Transaction } from '../../platform/database/database.js';
import type { ReminderState } from './reminder-state.js';
import type { Reminder } from './reminders.schemas.js';

export interface NewReminder extends ReminderState, Pick<Reminder, 'id' | 'petId' | 'title'> {
  ownerId: string;
  sourceVaccinationId?: string | null;
  sourcePrescriptionId?: string | null;
}

export type StoredReminder = Required<NewReminder> & Reminder;

const LISTED_INACTIVE_REMINDER_COUNT = 20;

const REMINDER_COLUMNS = `
  reminders.*, coalesce(next_send_at, occurrence_at) AS due_at,
  (SELECT name FROM pets WHERE pets.id = pet_id) AS pet_name`;

@Injectable()
export class RemindersRepository {
  /** Returns the active reminders and the latest inactive ones, without those of medication courses. */
  listReminders(database: Queryable, ownerId: string): Promise<StoredReminder[]> {
    return database.query(
      `WITH owned AS (SELECT * FROM reminders WHERE owner_id = $1 AND source_prescription_id IS NULL)
       SELECT ${REMINDER_COLUMNS} FROM (
         SELECT * FROM owned WHERE status = 'active'
         UNION ALL
         (SELECT * FROM owned WHERE status <> 'active'
          ORDER BY occurrence_at DESC LIMIT ${LISTED_INACTIVE_REMINDER_COUNT})
       ) AS reminders
       ORDER BY occurrence_at, id`,
      [ownerId],
    );
  }

  listRemindersByNextSend(database: Queryable, ownerId: string, limit: number): Promise<StoredReminder[]> {
    return database.query(
      `SELECT ${REMINDER_COLUMNS} FROM reminders WHERE owner_id = $1 AND next_send_at IS NOT NULL
       ORDER BY due_at, id LIMIT $2`,
      [ownerId, limit],
    );
  }

  listCourseReminders(database: Queryable, prescriptionIds: string[]): Promise<StoredReminder[]> {
    return database.query(
      `SELECT ${REMINDER_COLUMNS} FROM reminders WHERE source_prescription_id = ANY($1)`,
      [prescriptionIds],
    );
  }

  async listTimeZones(database: Queryable, ownerId: string): Promise<string[]> {
    const rows = await database.query<{ timeZone: string }>(
      'SELECT DISTINCT time_zone FROM reminders WHERE owner_id = $1 AND next_send_at IS NOT NULL ORDER BY 1',
      [ownerId],
    );
    return rows.map((row) => row.timeZone);
  }

  async countActiveReminders(database: Queryable, ownerId: string): Promise<number> {
    const rows = await database.query<{ count: number }>(
      "SELECT count(*) FROM reminders WHERE owner_id = $1 AND status = 'active'",
      [ownerId],
    );
    return getOnlyRow(rows).count;
  }

  async lockReminder(
    transaction: Transaction,
    ownerId: string,
    id: string,
  ): Promise<StoredReminder | undefined> {
    const [reminder] = await transaction.query<StoredReminder>(
      `SELECT ${REMINDER_COLUMNS} FROM reminders
       WHERE id = $1 AND owner_id = $2 AND source_prescription_id IS NULL FOR NO KEY UPDATE`,
      [id, ownerId],
    );
    return reminder;
  }

  async lockVaccinationReminder(
    transaction: Transaction,
    vaccinationId: string,
  ): Promise<StoredReminder | undefined> {
    const [reminder] = await transaction.query<StoredReminder>(
      `SELECT ${REMINDER_COLUMNS} FROM reminders WHERE source_vaccination_id = $1 FOR NO KEY UPDATE`,
      [vaccinationId],
    );
    return reminder;
  }

  lockCancelledReminders(transaction: Transaction, vaccinationIds: string[]): Promise<StoredReminder[]> {
    return transaction.query(
      `SELECT ${REMINDER_COLUMNS} FROM reminders
       WHERE source_vaccination_id = ANY($1) AND status = 'cancelled' FOR NO KEY UPDATE`,
      [vaccinationIds],
    );
  }

  lockUnsentReminders(transaction: Transaction, ownerId: string): Promise<StoredReminder[]> {
    return transaction.query(
      `SELECT ${REMINDER_COLUMNS} FROM reminders WHERE owner_id = $1 AND next_send_at IS NOT NULL FOR NO KEY UPDATE`,
      [ownerId],
    );
  }

  /** Also skips the reminders of an account that is being deleted: notifying it would deadlock. */
  lockDueReminders(transaction: Transaction, now: Date, limit: number): Promise<StoredReminder[]> {
    return transaction.query(
      `SELECT ${REMINDER_COLUMNS} FROM reminders JOIN accounts ON accounts.id = owner_id
       WHERE next_send_at <= $1 ORDER BY next_send_at LIMIT $2
       FOR NO KEY UPDATE OF reminders SKIP LOCKED FOR KEY SHARE OF accounts SKIP LOCKED`,
      [now, limit],
    );
  }

  async insertReminder(transaction: Transaction, reminder: NewReminder): Promise<StoredReminder> {
    const rows = await transaction.query<StoredReminder>(
      `INSERT INTO reminders (
         id, pet_id, title, start_on, time_of_day, time_zone, repeat, end_on, status, occurrence_at,
         next_send_at, last_sent_at, owner_id, source_vaccination_id, source_prescription_id
       )
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
       RETURNING ${REMINDER_COLUMNS}`,
      [
        ...listColumnValues(reminder),
        reminder.ownerId,
        reminder.sourceVaccinationId,
        reminder.sourcePrescriptionId,
      ],
    );
    return getOnlyRow(rows);
  }

  async updateReminder(transaction: Transaction, reminder: NewReminder): Promise<StoredReminder> {
    const rows = await transaction.query<StoredReminder>(
      `UPDATE reminders
       SET pet_id = $2, title = $3, start_on = $4, time_of_day = $5, time_zone = $6, repeat = $7, end_on = $8,
           status = $9, occurrence_at = $10, next_send_at = $11, last_sent_at = $12
       WHERE id = $1
       RETURNING ${REMINDER_COLUMNS}`,
      listColumnValues(reminder),
    );
    return getOnlyRow(rows);
  }

  async updateSentReminders(
    transaction: Transaction,
    reminders: StoredReminder[],
    sentAt: Date,
  ): Promise<void> {
    await transaction.query(
      `UPDATE reminders SET occurrence_at = sent.occurrence_at, next_send_at = sent.next_send_at, last_sent_at = $4
       FROM unnest($1::uuid[], $2::timestamptz[], $3::timestamptz[]) AS sent (id, occurrence_at, next_send_at)
       WHERE reminders.id = sent.id`,
      [
        reminders.map((reminder) => reminder.id),
        reminders.map((reminder) => reminder.occurrenceAt),
        reminders.map((reminder) => reminder.nextSendAt),
        sentAt,
      ],
    );
  }

  /** Returns the ids of the cancelled reminders. */
  async cancelVaccinationReminders(transaction: Transaction, vaccinationIds: string[]): Promise<string[]> {
    const rows = await transaction.query<{ id: string }>(
      `UPDATE reminders SET status = 'cancelled', next_send_at = NULL
       WHERE source_vaccination_id = ANY($1) AND status = 'active' RETURNING id`,
      [vaccinationIds],
    );
    return rows.map((row) => row.id);
  }

  async deleteReminders(transaction: Transaction, ids: string[]): Promise<void> {
    await transaction.query('DELETE FROM reminders WHERE id = ANY($1)', [ids]);
  }
}

function listColumnValues(reminder: NewReminder): unknown[] {
  return [
    reminder.id,
    reminder.petId,
    reminder.title,
    reminder.startOn,
    reminder.timeOfDay,
    reminder.timeZone,
    reminder.repeat,
    reminder.endOn,
    reminder.status,
    reminder.occurrenceAt,
    reminder.nextSendAt,
    reminder.lastSentAt,
  ];
}

import { type ApiClient, getSuccessBody } from './api-client.js';
import type { TestServer } from './test-server.js';

/** Tuesday 6 April 2027, 08:00 in Berlin. */
export const REMINDER_DUE_AT = '2027-04-06T06:00:00.000Z';
export const REMINDER_FIELDS = { title: 'Flea treatment', dueAt: REMINDER_DUE_AT, repeat: 'none' };

export function createTestReminder(owner: ApiClient, fields: object = {}) {
  return getSuccessBody(owner.post('/reminders', { ...REMINDER_FIELDS, ...fields }));
}

export async function listReminders(owner: ApiClient) {
  const { items } = await getSuccessBody(owner.get('/reminders'));
  return items;
}

export async function listScheduledNotifications(client: ApiClient) {
  const { items } = await getSuccessBody(client.get('/notifications/schedule'));
  return items;
}

export function runJobsAt(server: TestServer, time: string) {
  server.clock.setTime(time);
  return server.runJobs();
}

/** Inserts many reminders that are due at REMINDER_DUE_AT, faster than the API can. */
export function insertDailyReminders(server: TestServer, ownerId: string, reminderCount: number) {
  return server.database.query(
    `INSERT INTO reminders
       (id, owner_id, title, start_on, time_of_day, time_zone, repeat, status, occurrence_at, next_send_at)
     SELECT gen_random_uuid(), $1, 'Eye drops', '2027-04-06', '08:00', 'Europe/Berlin', 'daily', 'active', $2, $2
     FROM generate_series(1, $3)`,
    [ownerId, REMINDER_DUE_AT, reminderCount],
  );
}

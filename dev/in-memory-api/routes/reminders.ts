import { randomUUID } from 'expo-crypto';

import type { Reminder } from '@/core/queries/reminders';

import { getRecordById } from '../route-error';
import type { Router } from '../route-types';

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  const dueAt = overrides.dueAt ?? '2027-01-12T20:00:00.000Z';
  return {
    id: randomUUID(),
    petId: null,
    petName: null,
    sourceVaccinationId: null,
    title: 'Flea treatment',
    dueAt,
    occurrenceAt: dueAt,
    repeat: 'none',
    timeZone: 'Europe/London',
    status: 'active',
    lastSentAt: null,
    ...overrides,
  };
}

/** Computes no recurrence: every reminder has one occurrence. */
export function registerReminderRoutes(router: Router): Reminder[] {
  const reminders: Reminder[] = [];

  function updateReminder(id: string, changes: Partial<Reminder>): Reminder {
    return Object.assign(getRecordById(reminders, id), changes);
  }

  router.get('/reminders', () => ({ items: reminders, nextCursor: null }));

  router.post('/reminders', ({ body: { id = randomUUID(), ...fields } }) => {
    if (!reminders.some((reminder) => reminder.id === id)) reminders.push(buildReminder({ id, ...fields }));
    return getRecordById(reminders, id);
  });

  router.get('/reminders/time-zones', () => ({
    timeZones: [...new Set(reminders.map((reminder) => reminder.timeZone))],
  }));

  router.put('/reminders/time-zones', ({ body }) => {
    reminders.forEach((reminder) => updateReminder(reminder.id, body));
  });

  router.patch('/reminders/{id}', ({ params, body }) =>
    updateReminder(params.id, body.dueAt ? { ...body, occurrenceAt: body.dueAt } : body),
  );

  router.delete('/reminders/{id}', ({ params }) => {
    reminders.splice(reminders.indexOf(getRecordById(reminders, params.id)), 1);
  });

  router.post('/reminders/{id}/complete', ({ params }) => updateReminder(params.id, { status: 'done' }));
  router.post('/reminders/{id}/reopen', ({ params }) => updateReminder(params.id, { status: 'active' }));

  return reminders;
}

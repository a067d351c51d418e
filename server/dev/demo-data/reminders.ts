import { createInitialState, markSent } from '../../src/modules/reminders/reminder-state.js';
import { type NewReminder, RemindersRepository } from '../../src/modules/reminders/reminders.repository.js';
import type { ReminderRepeat } from '../../src/modules/reminders/reminders.schemas.js';
import { getDemoId } from './demo-id.js';
import { DEMO_TIME_ZONE, type DemoSeeder } from './demo-seeder.js';

interface DemoReminder {
  key: string;
  petKey: string;
  title: string;
  firstDue: [dayOffset: number, time: string];
  repeat: ReminderRepeat;
  vaccinationKey?: string;
}

interface DemoCourse {
  prescriptionKey: string;
  petKey: string;
  title: string;
  dayOffsets: [start: number, end: number];
  /** The outcome on each day from the start. Null is a missed dose. */
  outcomesByTime: Record<string, ('given' | 'skipped' | null)[]>;
}

const REMINDERS: DemoReminder[] = [
  {
    key: 'miso-rabies-reminder',
    petKey: 'miso',
    title: 'Rabies booster',
    firstDue: [-2, '09:00'],
    repeat: 'yearly',
    vaccinationKey: 'miso-rabies',
  },
  {
    key: 'biscuit-leptospirosis-reminder',
    petKey: 'biscuit',
    title: 'Leptospirosis booster',
    firstDue: [6, '09:00'],
    repeat: 'yearly',
    vaccinationKey: 'biscuit-leptospirosis',
  },
  {
    key: 'clover-myxomatosis-reminder',
    petKey: 'clover',
    title: 'Myxomatosis booster',
    firstDue: [150, '09:00'],
    repeat: 'yearly',
    vaccinationKey: 'clover-myxomatosis',
  },
  { key: 'clover-nail-trim', petKey: 'clover', title: 'Nail trim', firstDue: [0, '18:00'], repeat: 'none' },
  {
    key: 'biscuit-flea-treatment',
    petKey: 'biscuit',
    title: 'Flea treatment',
    firstDue: [12, '08:30'],
    repeat: 'monthly',
  },
  {
    key: 'bartholomew-grooming',
    petKey: 'bartholomew',
    title: 'Full groom, medicated shampoo and a check between the paw pads',
    firstDue: [-1, '10:00'],
    repeat: 'weekly',
  },
];

const COURSES: DemoCourse[] = [
  {
    prescriptionKey: 'biscuit-meloxicam',
    petKey: 'biscuit',
    title: 'Meloxicam, 1.5 ml',
    dayOffsets: [-2, 7],
    outcomesByTime: { '20:00': ['given', 'given'] },
  },
  {
    prescriptionKey: 'bartholomew-amoxicillin',
    petKey: 'bartholomew',
    title: 'Amoxicillin with clavulanic acid, chewable, 1.5 tablets',
    dayOffsets: [-3, 10],
    outcomesByTime: { '08:00': ['given', 'given', 'given'], '20:00': ['given', null, 'skipped'] },
  },
];

export async function seedReminders(seeder: DemoSeeder): Promise<void> {
  for (const reminder of REMINDERS) {
    await insertReminder(seeder, reminder);
  }
  for (const course of COURSES) {
    await insertCourse(seeder, course);
  }
}

async function insertReminder(
  seeder: DemoSeeder,
  reminder: DemoReminder,
  fields: Partial<NewReminder> = {},
): Promise<void> {
  const pet = await seeder.getPet(reminder.petKey);
  const dueAt = seeder.getInstant(...reminder.firstDue);
  const state = { ...createInitialState(dueAt, reminder.repeat, DEMO_TIME_ZONE), ...fields };
  await seeder.app.get(RemindersRepository).insertReminder(seeder.transaction, {
    ...state,
    ...(dueAt <= seeder.now && markSent(state, seeder.now)),
    id: getDemoId(reminder.key),
    ownerId: pet.ownerId,
    petId: pet.id,
    sourceVaccinationId: reminder.vaccinationKey && getDemoId(reminder.vaccinationKey),
    title: reminder.title,
  });
}

async function insertCourse(seeder: DemoSeeder, course: DemoCourse): Promise<void> {
  const [startDayOffset, endDayOffset] = course.dayOffsets;
  const prescriptionId = getDemoId(course.prescriptionKey);
  for (const [time, outcomes] of Object.entries(course.outcomesByTime)) {
    await insertReminder(
      seeder,
      {
        ...course,
        key: `${course.prescriptionKey}-${time}`,
        firstDue: [startDayOffset, time],
        repeat: 'daily',
      },
      { sourcePrescriptionId: prescriptionId, endOn: seeder.getDate(endDayOffset) },
    );
    for (const [dayIndex, outcome] of outcomes.entries()) {
      await seeder.insertRow('doses', {
        prescription_id: prescriptionId,
        due_on: seeder.getDate(startDayOffset + dayIndex),
        time_of_day: time,
        due_at: seeder.getInstant(startDayOffset + dayIndex, time),
        outcome,
      });
    }
  }
}

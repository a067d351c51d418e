import { AvailabilityRepository } from '../../src/modules/availability/availability.repository.js';
import type { AvailabilityRule } from '../../src/modules/availability/availability.schemas.js';
import { getWeekday } from '../../src/modules/availability/vet-calendar.js';
import { getDemoId } from './demo-id.js';
import type { DemoSeeder } from './demo-seeder.js';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

const RULE_SETS = [
  [
    ...createRules(MONDAY_TO_FRIDAY, '08:30', '12:30', 30),
    ...createRules(MONDAY_TO_FRIDAY, '14:00', '18:00', 30),
  ],
  [...createRules(MONDAY_TO_FRIDAY, '10:00', '19:00', 20), ...createRules([6, 7], '10:00', '14:00', 20)],
  createRules([2, 3, 4, 5, 6], '11:00', '18:00', 60),
  [...createRules([1, 3, 5], '08:00', '13:00', 15), ...createRules([2, 4], '13:00', '20:00', 15)],
];

const BLOCKED_PERIODS = [
  { firstDayOffset: 16, lastDayOffset: 16, start: '13:00', end: '17:00' },
  { firstDayOffset: 19, lastDayOffset: 21, start: '00:00', end: '24:00' },
  { firstDayOffset: 77, lastDayOffset: 88, start: '00:00', end: '24:00' },
];

export async function seedAvailability(seeder: DemoSeeder): Promise<void> {
  const repository = seeder.app.get(AvailabilityRepository);
  const amaraId = getDemoId('amara');
  await repository.replaceRules(seeder.transaction, amaraId, createAmaraRules(seeder));
  await seedBlockedPeriods(seeder, amaraId);

  const otherVets = await seeder.transaction.query<{ id: string }>(
    `SELECT account_id AS id FROM vet_profiles WHERE status = 'verified' AND account_id <> $1 ORDER BY account_id`,
    [amaraId],
  );
  for (const [index, vet] of otherVets.entries()) {
    await repository.replaceRules(seeder.transaction, vet.id, RULE_SETS[index % RULE_SETS.length] ?? []);
  }
}

/** Dr Okafor's six-day week starts today, so her demo bookings lie within her hours on any weekday. */
function createAmaraRules(seeder: DemoSeeder): AvailabilityRule[] {
  const getWeekdays = (...dayOffsets: number[]): number[] =>
    dayOffsets.map((dayOffset) => getWeekday(seeder.getDate(dayOffset)));
  return [
    ...createRules(getWeekdays(0), '09:00', '12:30', 30),
    ...createRules(getWeekdays(0), '13:30', '17:00', 30),
    ...createRules(getWeekdays(1, 2, 3, 4), '09:00', '17:00', 30),
    ...createRules(getWeekdays(5), '09:00', '13:00', 30),
  ];
}

async function seedBlockedPeriods(seeder: DemoSeeder, vetId: string): Promise<void> {
  for (const period of BLOCKED_PERIODS) {
    await seeder.insertRow('blocked_periods', {
      vet_id: vetId,
      start_date: seeder.getDate(period.firstDayOffset),
      start_time: period.start,
      end_date: seeder.getDate(period.lastDayOffset),
      end_time: period.end,
    });
  }
}

function createRules(
  weekdays: number[],
  start: string,
  end: string,
  slotMinutes: AvailabilityRule['slotMinutes'],
): AvailabilityRule[] {
  return weekdays.map((weekday) => ({ weekday, start, end, slotMinutes }));
}

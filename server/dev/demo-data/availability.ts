import { AvailabilityRepository } from '../../src/modules/availability/availability.repository.js';
import type { AvailabilityRule } from '../../src/modules/availability/availability.schemas.js';
import { getDemoId } from './demo-id.js';
import type { DemoSeeder } from './demo-seeder.js';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

const AMARA_RULES = [
  ...createRules([1], '09:00', '12:30', 30),
  ...createRules([1], '13:30', '17:00', 30),
  ...createRules([2, 3, 4, 5], '09:00', '17:00', 30),
  ...createRules([6], '09:00', '13:00', 30),
];

const RULE_SETS = [
  [
    ...createRules(MONDAY_TO_FRIDAY, '08:30', '12:30', 30),
    ...createRules(MONDAY_TO_FRIDAY, '14:00', '18:00', 30),
  ],
  [...createRules(MONDAY_TO_FRIDAY, '10:00', '19:00', 20), ...createRules([6, 7], '10:00', '14:00', 20)],
  createRules([2, 3, 4, 5, 6], '11:00', '18:00', 60),
  [...createRules([1, 3, 5], '08:00', '13:00', 15), ...createRules([2, 4], '13:00', '20:00', 15)],
];

export async function seedAvailability(seeder: DemoSeeder): Promise<void> {
  const repository = seeder.app.get(AvailabilityRepository);
  const amaraId = getDemoId('amara');
  await repository.replaceRules(seeder.transaction, amaraId, AMARA_RULES);
  await seeder.insertRow('blocked_periods', {
    vet_id: amaraId,
    start_date: seeder.getDate(19),
    end_date: seeder.getDate(21),
  });

  const otherVets = await seeder.transaction.query<{ id: string }>(
    `SELECT account_id AS id FROM vet_profiles WHERE status = 'verified' AND account_id <> $1 ORDER BY account_id`,
    [amaraId],
  );
  for (const [index, vet] of otherVets.entries()) {
    await repository.replaceRules(seeder.transaction, vet.id, RULE_SETS[index % RULE_SETS.length] ?? []);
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

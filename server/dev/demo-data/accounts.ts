import { TEST_LOGINS } from '../test-logins.js';
import { getDemoId } from './demo-id.js';
import { DEMO_TIME_ZONE, type DemoSeeder } from './demo-seeder.js';

interface DemoAccount {
  key: string;
  name: string;
  email?: string;
}

const OWNERS: DemoAccount[] = [
  { key: 'maya', name: 'Maya Rossi', email: TEST_LOGINS.owner },
  { key: 'morgan', name: 'Morgan Ellis', email: TEST_LOGINS.moderator },
  { key: 'daniel', name: 'Daniel Price' },
  { key: 'aisha', name: 'Aisha Rahman' },
  { key: 'oliver', name: 'Oliver Grant' },
  { key: 'zoe', name: 'Zoë Fletcher' },
  { key: 'ben', name: 'Ben Kowalski' },
  { key: 'alexandria', name: 'Alexandria Wilhelmina Featherstonehaugh-Cholmondeley Beaumont' },
];

export async function seedAccounts(seeder: DemoSeeder): Promise<void> {
  for (const [index, owner] of OWNERS.entries()) {
    await insertDemoAccount(seeder, owner, {
      role: 'owner',
      is_moderator: owner.email === TEST_LOGINS.moderator,
      // Ofcom reserves this range for fiction.
      phone: `07700 900${123 + index}`,
      city: 'Bristol, England',
      city_lat: 51.45523,
      city_lng: -2.59665,
    });
  }
}

export function insertDemoAccount(
  seeder: DemoSeeder,
  account: DemoAccount,
  columns: Record<string, unknown>,
): Promise<void> {
  return seeder.insertRow('accounts', {
    id: getDemoId(account.key),
    auth_subject: account.email ?? `${account.key}@tailwell.test`,
    name: account.name,
    time_zone: DEMO_TIME_ZONE,
    created_at: seeder.getInstant(-400, '12:00'),
    ...columns,
  });
}

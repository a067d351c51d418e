import { randomUUID } from 'expo-crypto';

import type { Account } from '@/core/api';

import { RouteError } from '../route-error';
import type { Router } from '../route-types';
import { BRISTOL, CITIES } from './cities';

export function buildOwnerAccount(overrides: Partial<Account> = {}): Account {
  const id = randomUUID();
  return {
    id,
    email: `${id}@example.com`,
    role: 'owner',
    isModerator: false,
    vetStatus: null,
    name: 'Maya Rossi',
    phone: null,
    city: BRISTOL.label,
    cityLocation: findCityLocation(BRISTOL.label),
    timeZone: 'Europe/London',
    locale: 'en-GB-u-hc-h23',
    pushEnabled: true,
    emailEnabled: true,
    createdAt: '2026-06-01T09:00:00.000Z',
    ...overrides,
  };
}

export function buildVetAccount(overrides: Partial<Account> = {}): Account {
  return buildOwnerAccount({ role: 'vet', vetStatus: 'verified', name: 'Dr Amara Okafor', ...overrides });
}

export function registerAccountRoutes(router: Router): Account[] {
  const accounts: Account[] = [];

  router.get('/me', ({ account }) => account);

  router.post('/me', ({ session: { email }, body }) => {
    const storedAccount = accounts.find((account) => account.email === email);
    if (storedAccount?.role === body.role) return storedAccount;
    if (storedAccount) throw new RouteError(409, 'account_exists');
    const account = buildOwnerAccount({
      email,
      city: null,
      cityLocation: findCityLocation(body.city),
      ...body,
    });
    accounts.push(account);
    return account;
  });

  router.patch('/me', ({ account, body }) => {
    if (body.city !== undefined) account.cityLocation = findCityLocation(body.city);
    return Object.assign(account, body);
  });

  return accounts;
}

function findCityLocation(cityLabel: string | null | undefined): Account['cityLocation'] {
  const city = CITIES.find(({ label }) => label === cityLabel);
  return city ? { lat: city.lat, lng: city.lng } : null;
}

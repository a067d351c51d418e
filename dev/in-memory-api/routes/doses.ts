import { randomUUID } from 'expo-crypto';

import type { DoseLog } from '@/core/queries/doses';

import { RouteError } from '../route-error';
import type { Router } from '../route-types';

export function buildDoseLog(overrides: Partial<DoseLog> = {}): DoseLog {
  return {
    prescriptionId: randomUUID(),
    petId: randomUUID(),
    petName: 'Biscuit',
    drug: 'Meloxicam',
    dose: '1.5 ml',
    startOn: '2027-01-11',
    endOn: '2027-01-20',
    doses: [{ dueAt: '2027-01-12T08:00:00.000Z', status: 'due' }],
    ...overrides,
  };
}

export function registerDoseRoutes(router: Router): DoseLog[] {
  const doseLogs: DoseLog[] = [];

  function getDoseLog(prescriptionId: string): DoseLog {
    const doseLog = doseLogs.find((log) => log.prescriptionId === prescriptionId);
    if (doseLog === undefined) throw new RouteError(404, 'not_found');
    return doseLog;
  }

  router.get('/doses/today', () => ({ items: doseLogs, nextCursor: null }));
  router.get('/prescriptions/{id}/doses', ({ params }) => getDoseLog(params.id));

  router.put('/prescriptions/{id}/doses', ({ params, body }) => {
    const dose = getDoseLog(params.id).doses.find(({ dueAt }) => dueAt === body.dueAt);
    if (dose === undefined) throw new RouteError(404, 'not_found');
    dose.status = body.outcome ?? 'due';
  });

  return doseLogs;
}

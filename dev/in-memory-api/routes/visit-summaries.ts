import { randomUUID } from 'expo-crypto';

import type { Booking } from '@/core/queries/bookings';
import type { VisitSummary } from '@/core/queries/visit-summaries';

import { getRecordById, RouteError } from '../route-error';
import type { Router } from '../route-types';
import { applyTransition } from './bookings';

export function buildVisitSummary(overrides: Partial<VisitSummary> & { bookingId: string }): VisitSummary {
  return {
    petId: randomUUID(),
    visitedOn: '2027-01-13',
    note: null,
    weightKg: null,
    vaccinations: [],
    prescriptions: [],
    appliedAt: null,
    ...overrides,
  };
}

export function registerVisitSummaryRoutes(router: Router, bookings: Booking[]): VisitSummary[] {
  const summaries: VisitSummary[] = [];

  function findSummary(bookingId: string): VisitSummary | undefined {
    return summaries.find((summary) => summary.bookingId === bookingId);
  }

  router.get('/bookings/{id}/summary', ({ params }) => ({ summary: findSummary(params.id) ?? null }));
  router.post(
    '/bookings/{id}/summary',
    ({ params, body: { vaccinations = [], prescriptions = [], ...fields } }) => {
      const booking = getRecordById(bookings, params.id);
      if (booking.recordAccessEndsAt === null) throw new RouteError(409, 'record_access_ended');
      const storedSummary = findSummary(booking.id);
      if (storedSummary) return storedSummary;

      applyTransition(booking, { status: 'completed' }, 'vet');
      const summary = buildVisitSummary({
        ...fields,
        bookingId: booking.id,
        vaccinations: vaccinations.map((entry) => ({ nextDueOn: null, batchNo: null, ...entry })),
        prescriptions: prescriptions.map((entry) => ({ endOn: null, ...entry })),
      });
      summaries.push(summary);
      return summary;
    },
  );
  router.post('/bookings/{id}/summary/apply', ({ params }) => {
    const summary = findSummary(params.id);
    if (!summary) throw new RouteError(404, 'not_found');
    summary.appliedAt ??= new Date().toISOString();
    return summary;
  });

  return summaries;
}

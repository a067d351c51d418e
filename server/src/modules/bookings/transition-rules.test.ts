import { describe, expect, it } from 'vitest';
import { type BookingState, findViolation, isRepeatedTransition } from './transition-rules.js';

const STARTS_AT = new Date('2027-04-06T08:00:00Z');
const EXPIRES_AT = new Date('2027-04-06T07:00:00Z');
const DAY_BEFORE = new Date('2027-04-05T08:00:00Z');

const TARGET_STATUSES = ['accepted', 'declined', 'cancelled', 'completed', 'no_show'] as const;
const FINAL_STATUSES = ['declined', 'cancelled', 'completed', 'no_show'] as const;
const ACTORS = ['owner', 'vet'] as const;

function buildBooking(fields: Partial<BookingState>): BookingState {
  return {
    status: 'requested',
    startsAt: STARTS_AT,
    expiresAt: EXPIRES_AT,
    closedAt: null,
    cancelledBy: null,
    rescheduledToId: null,
    vet: { isVerified: true },
    ...fields,
  };
}

describe('findViolation', () => {
  it.each([
    ['requested', 'accepted', 'vet', undefined],
    ['requested', 'accepted', 'owner', 'forbidden'],
    ['requested', 'declined', 'vet', undefined],
    ['requested', 'declined', 'owner', 'forbidden'],
    ['requested', 'cancelled', 'vet', 'forbidden'],
    ['requested', 'cancelled', 'owner', undefined],
    ['requested', 'completed', 'vet', 'invalid_transition'],
    ['requested', 'completed', 'owner', 'invalid_transition'],
    ['requested', 'no_show', 'vet', 'invalid_transition'],
    ['requested', 'no_show', 'owner', 'invalid_transition'],
    ['accepted', 'accepted', 'vet', 'invalid_transition'],
    ['accepted', 'accepted', 'owner', 'invalid_transition'],
    ['accepted', 'declined', 'vet', 'invalid_transition'],
    ['accepted', 'declined', 'owner', 'invalid_transition'],
    ['accepted', 'cancelled', 'vet', undefined],
    ['accepted', 'cancelled', 'owner', undefined],
    ['accepted', 'completed', 'vet', 'booking_not_started'],
    ['accepted', 'completed', 'owner', 'forbidden'],
    ['accepted', 'no_show', 'vet', 'booking_not_started'],
    ['accepted', 'no_show', 'owner', 'forbidden'],
  ] as const)('a day ahead, %s to %s by the %s returns %s', (currentStatus, status, actor, expected) => {
    expect(findViolation(buildBooking({ status: currentStatus }), { status, actor }, DAY_BEFORE)).toBe(
      expected,
    );
  });

  describe.each(FINAL_STATUSES)('from %s', (currentStatus) => {
    describe.each(ACTORS)('by the %s', (actor) => {
      it.each(TARGET_STATUSES)('to %s returns invalid_transition', (status) => {
        const booking = buildBooking({ status: currentStatus, closedAt: DAY_BEFORE });

        expect(findViolation(booking, { status, actor }, STARTS_AT)).toBe('invalid_transition');
      });
    });
  });

  it.each([
    ['accepted', 'cancelled', 'owner', '06:00:00', undefined],
    ['accepted', 'cancelled', 'owner', '06:00:01', 'cancellation_cutoff_passed'],
    ['accepted', 'cancelled', 'vet', '06:00:00', undefined],
    ['accepted', 'cancelled', 'vet', '06:00:01', 'cancellation_cutoff_passed'],
    ['requested', 'cancelled', 'owner', '06:59:59', undefined],
    ['accepted', 'completed', 'vet', '07:59:59', 'booking_not_started'],
    ['accepted', 'completed', 'vet', '08:00:00', undefined],
    ['accepted', 'no_show', 'vet', '07:59:59', 'booking_not_started'],
    ['accepted', 'no_show', 'vet', '08:00:00', undefined],
  ] as const)(
    'for 08:00, %s to %s by the %s at %s returns %s',
    (currentStatus, status, actor, time, expected) => {
      const now = new Date(`2027-04-06T${time}Z`);

      expect(findViolation(buildBooking({ status: currentStatus }), { status, actor }, now)).toBe(expected);
    },
  );

  it.each([
    ['accepted', 'vet_not_verified'],
    ['declined', undefined],
  ] as const)('requested to %s by an unverified vet returns %s', (status, expected) => {
    const booking = buildBooking({ vet: { isVerified: false } });

    expect(findViolation(booking, { status, actor: 'vet' }, DAY_BEFORE)).toBe(expected);
  });

  it('returns booking_expired for an expired request', () => {
    const booking = buildBooking({ status: 'declined', closedAt: EXPIRES_AT });

    expect(findViolation(booking, { status: 'accepted', actor: 'vet' }, EXPIRES_AT)).toBe('booking_expired');
  });
});

describe('isRepeatedTransition', () => {
  it.each([
    [{ status: 'accepted' }, 'vet', true],
    [{ status: 'accepted' }, 'owner', false],
    [{ status: 'completed' }, 'vet', true],
    [{ status: 'declined', closedAt: DAY_BEFORE }, 'vet', true],
    [{ status: 'declined', closedAt: EXPIRES_AT }, 'vet', false],
    [{ status: 'cancelled', cancelledBy: 'owner' }, 'owner', true],
    [{ status: 'cancelled', cancelledBy: 'owner' }, 'vet', false],
    [{ status: 'cancelled', cancelledBy: 'owner', rescheduledToId: 'replacement' }, 'owner', false],
  ] as const)('for the status of %o, sent by the %s, returns %s', (fields, actor, expected) => {
    expect(isRepeatedTransition(buildBooking(fields), { status: fields.status, actor })).toBe(expected);
  });
});

import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR_MS } from '../../src/platform/clock.js';
import type { TestAccount } from '../support/accounts.js';
import { createBookableVet, createDailyRules, setAvailability } from '../support/availability.js';
import { requestBooking, rescheduleBooking, transitionBooking } from '../support/bookings.js';
import { createOwnerWithPet, type OwnerWithPet } from '../support/pets.js';
import { TEST_START_TIME } from '../support/test-server.js';
import { useTestServer } from '../support/use-test-server.js';

interface Operation {
  description: string;
  sendRequest: () => Promise<{ status: number }>;
}

// Starts of 15, 20, 30 and 60-minute slots that lie close together, so that many requests conflict.
const SLOT_STARTS = ['07:00', '07:15', '07:20', '07:30', '07:40', '08:00', '08:30'].map(
  (time) => `2027-04-12T${time}:00Z`,
);
const TEST_TIMEOUT_MS = 120_000;

const server = await useTestServer();

/** Lists the operations on one booking id. They return 404 until a request has created the booking. */
function listBookingOperations(owner: OwnerWithPet, vet: TestAccount): fc.Arbitrary<Operation>[] {
  const id = randomUUID();
  const label = `${owner.pet.name} with ${vet.name} (${id})`;
  const request = fc.constantFrom(...SLOT_STARTS).map((startsAt) => ({
    description: `request ${label} at ${startsAt}`,
    sendRequest: () => requestBooking(owner, vet, startsAt, { id }),
  }));
  const reschedule = fc.constantFrom(...SLOT_STARTS).map((startsAt) => ({
    description: `reschedule ${label} to ${startsAt}`,
    sendRequest: () => rescheduleBooking(owner, id, startsAt),
  }));
  const transition = fc.constantFrom('accepted', 'declined', 'cancelled').map((status) => ({
    description: `set ${label} to ${status}`,
    sendRequest: () => transitionBooking(vet, id, status, 'Unavailable'),
  }));
  return [request, reschedule, transition];
}

function createSlotLengthOperation(vet: TestAccount): fc.Arbitrary<Operation> {
  return fc.constantFrom(15, 20, 30, 60).map((slotMinutes) => ({
    description: `set the slots of ${vet.name} to ${slotMinutes} minutes`,
    sendRequest: () => vet.put('/me/availability', { rules: createDailyRules({ slotMinutes }) }),
  }));
}

async function resetBookings(vets: TestAccount[]) {
  await server.database.query('DELETE FROM bookings');
  server.clock.setTime(TEST_START_TIME);
  await Promise.all(vets.map((vet) => setAvailability(vet, createDailyRules())));
}

/** Runs the operations of each step concurrently, and collects what was wrong after any step. */
async function runSteps(steps: { hourCount: number; operations: Operation[] }[]) {
  const violations: unknown[] = [];
  for (const { hourCount, operations } of steps) {
    server.clock.advanceTime(hourCount * HOUR_MS);
    const responses = await Promise.all(operations.map((operation) => operation.sendRequest()));
    violations.push(...responses.filter(({ status }) => status >= 500), ...(await listStoredViolations()));
  }
  return violations;
}

function listStoredViolations() {
  return server.database.query(
    `WITH active AS (SELECT * FROM bookings WHERE status = 'accepted' OR (status = 'requested' AND expires_at > $1))
     SELECT 'overlap' AS violation FROM active AS first JOIN active AS second ON first.id < second.id
     WHERE (first.vet_id = second.vet_id OR first.pet_id = second.pet_id)
       AND (first.starts_at, first.ends_at) OVERLAPS (second.starts_at, second.ends_at)
     UNION ALL
     SELECT 'more than 3 active bookings' FROM active GROUP BY owner_id HAVING count(*) > 3`,
    [server.clock.now()],
  );
}

it(
  'random concurrent operations never cause an overlap, a fourth active booking or a 500',
  async () => {
    const vets = await Promise.all(['Dr Lind', 'Dr Nair'].map((name) => createBookableVet(server, { name })));
    const owners = await Promise.all(['Biscuit', 'Miso'].map((name) => createOwnerWithPet(server, { name })));
    const operation = fc.oneof(
      // Two booking ids for each vet give an owner four, which is above the limit.
      ...owners.flatMap((owner) => [...vets, ...vets].flatMap((vet) => listBookingOperations(owner, vet))),
      ...vets.map(createSlotLengthOperation),
    );
    const step = fc.record({
      hourCount: fc.nat(16),
      operations: fc.array(operation, { minLength: 4, maxLength: 10 }),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 8 }), async (steps) => {
        await resetBookings(vets);

        expect(await runSteps(steps)).toEqual([]);
      }),
      { seed: 2027, numRuns: 25 },
    );
  },
  TEST_TIMEOUT_MS,
);

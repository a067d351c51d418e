import { createValidationError } from '../../platform/errors.js';
import { assertNotFutureDate } from '../pets/future-date.js';
import type { UpdatePrescriptionRequest } from './prescriptions.schemas.js';
import type { UpdateVaccinationRequest } from './vaccinations.schemas.js';

export function assertVaccinationDates(
  { givenOn, nextDueOn }: Pick<UpdateVaccinationRequest, 'givenOn' | 'nextDueOn'>,
  today: string,
): void {
  assertNotFutureDate('givenOn', givenOn, today);
  if (nextDueOn && nextDueOn <= givenOn) {
    throw createValidationError({ nextDueOn: `must be after givenOn ${givenOn}` });
  }
}

export function assertPrescriptionDates({
  startOn,
  endOn,
}: Pick<UpdatePrescriptionRequest, 'startOn' | 'endOn'>): void {
  if (endOn && endOn < startOn) {
    throw createValidationError({ endOn: `must not be before startOn ${startOn}` });
  }
}

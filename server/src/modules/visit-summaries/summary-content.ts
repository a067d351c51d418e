import { assertPrescriptionDates, assertVaccinationDates } from '../health-records/record-date-rules.js';
import type { CreateVisitSummaryRequest, VisitSummary } from './visit-summaries.schemas.js';

type SummaryContent = Omit<VisitSummary, 'bookingId' | 'petId' | 'appliedAt'>;

/** Sets absent fields to null, and refuses the dates that the pet's record would refuse later. */
export function createSummaryContent(
  { note = null, weightKg = null, vaccinations = [], prescriptions = [] }: CreateVisitSummaryRequest,
  visitedOn: string,
): SummaryContent {
  for (const { nextDueOn } of vaccinations) {
    assertVaccinationDates({ givenOn: visitedOn, nextDueOn }, visitedOn);
  }
  for (const { endOn } of prescriptions) {
    assertPrescriptionDates({ startOn: visitedOn, endOn });
  }
  return {
    visitedOn,
    note,
    weightKg,
    vaccinations: vaccinations.map(({ name, nextDueOn = null, batchNo = null }) => ({
      name,
      nextDueOn,
      batchNo,
    })),
    prescriptions: prescriptions.map(({ drug, dose, frequency, endOn = null }) => ({
      drug,
      dose,
      frequency,
      endOn,
    })),
  };
}

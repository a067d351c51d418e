import type { Prescription, UpdatePrescriptionRequest } from '../health-records/prescriptions.schemas.js';
import type { UpdateVaccinationRequest, Vaccination } from '../health-records/vaccinations.schemas.js';

export function isSameVaccination(stored: Vaccination, entry: UpdateVaccinationRequest): boolean {
  return stored.givenOn === entry.givenOn && stored.name.toLowerCase() === entry.name.toLowerCase();
}

/** When the record or the summary lists the drug of `entry` more than once, the dose must be equal too. */
export function findSamePrescription(
  storedPrescriptions: Prescription[],
  entries: UpdatePrescriptionRequest[],
  entry: UpdatePrescriptionRequest,
): Prescription | undefined {
  const candidates = storedPrescriptions.filter((stored) => hasSameDrugAndStart(stored, entry));
  const entryCount = entries.filter((otherEntry) => hasSameDrugAndStart(otherEntry, entry)).length;
  const isAmbiguous = candidates.length > 1 || entryCount > 1;
  return isAmbiguous ? candidates.find(({ dose }) => dose === entry.dose) : candidates[0];
}

/** `entry` overrides `stored`, except for its empty fields and a stored reminder's repeat. */
export function mergeVaccination(stored: Vaccination, entry: UpdateVaccinationRequest): Vaccination {
  return {
    ...stored,
    name: entry.name,
    nextDueOn: entry.nextDueOn ?? stored.nextDueOn,
    batchNo: entry.batchNo ?? stored.batchNo,
    vetName: entry.vetName ?? stored.vetName,
    reminderRepeat: stored.reminderRepeat ?? entry.reminderRepeat ?? null,
  };
}

/** `entry` overrides `stored`, except for its empty fields. The photo and the dose times stay. */
export function mergePrescription(stored: Prescription, entry: UpdatePrescriptionRequest): Prescription {
  return {
    ...stored,
    drug: entry.drug,
    dose: entry.dose,
    frequency: entry.frequency,
    endOn: entry.endOn ?? stored.endOn,
    prescribedBy: entry.prescribedBy ?? stored.prescribedBy,
  };
}

function hasSameDrugAndStart(first: UpdatePrescriptionRequest, second: UpdatePrescriptionRequest): boolean {
  return first.startOn === second.startOn && first.drug.toLowerCase() === second.drug.toLowerCase();
}

import type { VisitSummary } from '@/core/queries/visit-summaries';

type SummaryEntries = Pick<VisitSummary, 'weightKg' | 'vaccinations' | 'prescriptions'>;

/** Whether the summary has anything for the pet's record. Its note stays with the booking. */
export function hasRecordEntries({ weightKg, vaccinations, prescriptions }: SummaryEntries): boolean {
  return weightKg !== null || vaccinations.length > 0 || prescriptions.length > 0;
}

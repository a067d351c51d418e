import { listOptions } from '@/core/format';
import type { ReportReason } from '@/core/queries/reports';

export const reportReasonLabels: Record<ReportReason, string> = {
  spam: 'Spam',
  abuse: 'Abuse',
  unsafe_advice: 'Unsafe advice',
  false_information: 'False information',
  personal_details: 'Personal details',
  other: 'Something else',
};

const reportReasonDescriptions: Record<ReportReason, string> = {
  spam: 'Advertising, selling or scams',
  abuse: 'Insults, threats, hate or cruelty',
  unsafe_advice: 'It could harm an animal',
  false_information: 'Untrue or misleading claims',
  personal_details: "Someone's address, phone or records",
  other: 'It breaks the terms of use',
};

export const REPORT_REASON_OPTIONS = listOptions(reportReasonLabels).map((option) => ({
  ...option,
  description: reportReasonDescriptions[option.value],
}));

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { SummaryPrescription } from '@/core/queries/visit-summaries';
import type { CalendarDate } from '@/core/time';
import { AllergyBanner } from '@/features/pets/allergy-banner';
import { EndDateField, DrugFields } from '@/features/pets/prescriptions/prescription-fields';
import { prescriptionFormSchema } from '@/features/pets/prescriptions/prescription-form';

import { EntryFormSheet, type EntrySheetProps } from './entry-form-sheet';

interface PrescriptionSheetProps extends EntrySheetProps<SummaryPrescription> {
  allergies: string | null;
  visitedOn: CalendarDate;
}

export function PrescriptionSheet({
  entry,
  allergies,
  visitedOn,
  onSave,
  onClose,
}: PrescriptionSheetProps): ReactElement {
  const { drug, dose, frequency, endOn } = prescriptionFormSchema.shape;
  const schema = z.object({
    drug,
    dose,
    frequency,
    endOn: endOn.refine(
      (date) => date === null || date >= visitedOn,
      "The last day can't be before the visit.",
    ),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: entry ?? { drug: '', dose: '', frequency: '', endOn: null },
  });

  return (
    <EntryFormSheet title="Prescription" form={form} entry={entry} onSave={onSave} onClose={onClose}>
      <AllergyBanner allergies={allergies} />
      <DrugFields />
      <EndDateField startOn={visitedOn} />
    </EntryFormSheet>
  );
}

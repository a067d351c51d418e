import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Species } from '@/core/queries/pets';
import type { SummaryVaccination } from '@/core/queries/visit-summaries';
import type { CalendarDate } from '@/core/time';
import {
  BatchNumberField,
  NextDueField,
  VaccineField,
} from '@/features/pets/vaccinations/vaccination-fields';
import { vaccinationFormSchema } from '@/features/pets/vaccinations/vaccination-form';

import { EntryFormSheet, type EntrySheetProps } from './entry-form-sheet';

interface VaccinationSheetProps extends EntrySheetProps<SummaryVaccination> {
  species: Species;
  visitedOn: CalendarDate;
}

export function VaccinationSheet({
  entry,
  species,
  visitedOn,
  onSave,
  onClose,
}: VaccinationSheetProps): ReactElement {
  const { name, nextDueOn, batchNo } = vaccinationFormSchema.in.shape;
  const schema = z.object({
    name,
    nextDueOn: nextDueOn.refine(
      (date) => date === null || date > visitedOn,
      'Choose a date after the visit.',
    ),
    batchNo,
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: entry?.name ?? '',
      nextDueOn: entry?.nextDueOn ?? null,
      batchNo: entry?.batchNo ?? '',
    },
  });

  return (
    <EntryFormSheet title="Vaccination" form={form} entry={entry} onSave={onSave} onClose={onClose}>
      <VaccineField species={species} />
      <NextDueField givenOn={visitedOn} />
      <BatchNumberField />
    </EntryFormSheet>
  );
}

import { type ReactElement, type ReactNode, useState } from 'react';

import type { Vaccination } from '@/core/queries/vaccinations';
import { type CalendarDate, formatDate } from '@/core/time';
import { Badge, Sheet } from '@/ui';

import { type Attribute, AttributeList } from '../attribute-list';
import { RecordList } from '../record-list';
import { VaccinationRow } from './vaccination-row';
import { getVaccinationStatus, sortByDueDate } from './vaccination-status';

interface VaccinationListProps {
  vaccinations: Vaccination[];
  today: CalendarDate;
  onBook?: (vaccination: Vaccination) => void;
  /** The owner's buttons in the details sheet. Without it the list is read-only. */
  renderActions?: (vaccination: Vaccination, closeSheet: () => void) => ReactNode;
}

export function VaccinationList({
  vaccinations,
  today,
  onBook,
  renderActions,
}: VaccinationListProps): ReactElement {
  const [selectedVaccination, setSelectedVaccination] = useState<Vaccination | null>(null);
  const closeSheet = (): void => setSelectedVaccination(null);

  return (
    <>
      <RecordList
        items={sortByDueDate(vaccinations)}
        isPast={({ isSuperseded }) => isSuperseded}
        pastItemName="earlier dose"
        renderRow={(vaccination) => (
          <VaccinationRow
            vaccination={vaccination}
            today={today}
            onPress={() => setSelectedVaccination(vaccination)}
            onBook={onBook}
          />
        )}
      />
      {selectedVaccination && (
        <Sheet
          isOpen
          onClose={closeSheet}
          title={selectedVaccination.name}
          footer={renderActions?.(selectedVaccination, closeSheet)}
        >
          <Badge {...getVaccinationStatus(selectedVaccination, today)} />
          <AttributeList attributes={listAttributes(selectedVaccination)} />
        </Sheet>
      )}
    </>
  );
}

function listAttributes({ givenOn, nextDueOn, vetName, batchNo }: Vaccination): Attribute[] {
  return [
    { label: 'Given on', value: formatDate(givenOn) },
    { label: 'Next due', value: nextDueOn && formatDate(nextDueOn) },
    { label: 'Given by', value: vetName },
    { label: 'Batch number', value: batchNo },
  ];
}

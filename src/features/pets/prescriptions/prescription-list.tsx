import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { Prescription } from '@/core/queries/prescriptions';
import { type CalendarDate, formatTimeOfDay } from '@/core/time';
import { PhotoGrid } from '@/features/photos/photo-grid';
import { formatCourseDates } from '@/features/reminders/doses/dose-format';
import { Badge, ListRow, Sheet } from '@/ui';

import { type Attribute, AttributeList } from '../attribute-list';
import { RecordList } from '../record-list';
import { getPrescriptionStatus, hasPrescriptionEnded } from './prescription-status';

interface PrescriptionListProps {
  prescriptions: Prescription[];
  today: CalendarDate;
  /** The owner's buttons in the details sheet. Without it the list is read-only. */
  renderActions?: (prescription: Prescription, closeSheet: () => void) => ReactNode;
}

export function PrescriptionList({
  prescriptions,
  today,
  renderActions,
}: PrescriptionListProps): ReactElement {
  const [selectedPrescription, setSelectedPrescription] = useState<Prescription | null>(null);
  const closeSheet = (): void => setSelectedPrescription(null);

  return (
    <>
      <RecordList
        items={prescriptions}
        isPast={(prescription) => hasPrescriptionEnded(prescription, today)}
        pastItemName="ended prescription"
        renderRow={(prescription) => (
          <ListRow
            icon={PillIcon}
            iconTone={hasPrescriptionEnded(prescription, today) ? 'neutral' : 'primary'}
            title={`${prescription.drug}, ${prescription.dose}`}
            subtitle={prescription.frequency}
            badge={<Badge {...getPrescriptionStatus(prescription, today)} />}
            onPress={() => setSelectedPrescription(prescription)}
          />
        )}
      />
      {selectedPrescription && (
        <Sheet
          isOpen
          onClose={closeSheet}
          title={selectedPrescription.drug}
          footer={renderActions?.(selectedPrescription, closeSheet)}
        >
          <Badge {...getPrescriptionStatus(selectedPrescription, today)} />
          <AttributeList attributes={listAttributes(selectedPrescription)} />
          {selectedPrescription.photoPath !== null && (
            <PhotoGrid access="record" paths={[selectedPrescription.photoPath]} />
          )}
        </Sheet>
      )}
    </>
  );
}

function listAttributes({
  dose,
  frequency,
  doseTimes,
  startOn,
  endOn,
  prescribedBy,
}: Prescription): Attribute[] {
  return [
    { label: 'Dose', value: dose },
    { label: 'How often', value: frequency },
    { label: 'Dose times', value: doseTimes.map(formatTimeOfDay).join(', ') },
    { label: 'Dates', value: formatCourseDates({ startOn, endOn }) },
    { label: 'Prescribed by', value: prescribedBy },
  ];
}

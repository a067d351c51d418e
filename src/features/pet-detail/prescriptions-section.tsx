import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import { type ReactElement, useState } from 'react';

import { DeleteSheet } from '@/core/components';
import { type Prescription, useDeletePrescription } from '@/core/queries/prescriptions';
import type { CalendarDate } from '@/core/time';
import { PrescriptionList } from '@/features/pets/prescriptions/prescription-list';

import { EditDeleteButtons } from './edit-delete-buttons';
import { RecordSection } from './record-section';
import { SheetLink } from './sheet-link';

interface PrescriptionsSectionProps {
  petId: string;
  prescriptions: Prescription[];
  today: CalendarDate;
}

export function PrescriptionsSection({
  petId,
  prescriptions,
  today,
}: PrescriptionsSectionProps): ReactElement {
  const [prescriptionToDelete, setPrescriptionToDelete] = useState<Prescription | null>(null);

  return (
    <>
      <RecordSection
        title="Prescriptions"
        addLabel="Add prescription"
        addHref={`/pets/${petId}/prescriptions/new`}
        isEmpty={prescriptions.length === 0}
        emptyRow={{
          icon: PillIcon,
          title: 'No prescriptions yet',
          subtitle: 'Keep track of medicines and doses',
        }}
      >
        <PrescriptionList
          prescriptions={prescriptions}
          today={today}
          renderActions={(prescription, closeSheet) => (
            <>
              {prescription.hasDoseLog && (
                <SheetLink
                  label="Open the dose log"
                  href={`/doses/${prescription.id}`}
                  onClose={closeSheet}
                />
              )}
              <EditDeleteButtons
                editHref={`/pets/${petId}/prescriptions/${prescription.id}`}
                onDelete={() => setPrescriptionToDelete(prescription)}
                onClose={closeSheet}
              />
            </>
          )}
        />
      </RecordSection>
      {prescriptionToDelete && (
        <DeletePrescriptionSheet
          prescription={prescriptionToDelete}
          onClose={() => setPrescriptionToDelete(null)}
        />
      )}
    </>
  );
}

interface DeletePrescriptionSheetProps {
  prescription: Prescription;
  onClose: () => void;
}

function DeletePrescriptionSheet({ prescription, onClose }: DeletePrescriptionSheetProps): ReactElement {
  const deletePrescription = useDeletePrescription(prescription);
  return (
    <DeleteSheet
      title={`Delete ${prescription.drug}?`}
      message="Its photo, reminders and dose log will be removed too. To keep it in the history, set a last day instead."
      confirmLabel="Delete prescription"
      successMessage="Prescription deleted"
      mutation={deletePrescription}
      onClose={onClose}
    />
  );
}

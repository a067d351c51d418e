import { router } from 'expo-router';
import { SyringeIcon } from 'phosphor-react-native/src/icons/Syringe';
import { type ReactElement, useState } from 'react';

import { DeleteSheet } from '@/core/components';
import { useDeleteVaccination, type Vaccination } from '@/core/queries/vaccinations';
import { type CalendarDate, formatDate } from '@/core/time';
import { VaccinationList } from '@/features/pets/vaccinations/vaccination-list';

import { EditDeleteButtons } from './edit-delete-buttons';
import { RecordSection } from './record-section';
import { SheetLink } from './sheet-link';

interface VaccinationsSectionProps {
  petId: string;
  vaccinations: Vaccination[];
  today: CalendarDate;
}

export function VaccinationsSection({ petId, vaccinations, today }: VaccinationsSectionProps): ReactElement {
  const [vaccinationToDelete, setVaccinationToDelete] = useState<Vaccination | null>(null);
  const addPath = `/pets/${petId}/vaccinations/new`;

  return (
    <>
      <RecordSection
        title="Vaccinations"
        addLabel="Add vaccination"
        addHref={addPath}
        isEmpty={vaccinations.length === 0}
        emptyRow={{
          icon: SyringeIcon,
          title: 'No vaccinations yet',
          subtitle: 'Get a reminder when the next is due',
        }}
      >
        <VaccinationList
          vaccinations={vaccinations}
          today={today}
          onBook={({ id }) => router.navigate(`/pets/${petId}/book/${id}`)}
          renderActions={(vaccination, closeSheet) => (
            <>
              {!vaccination.isSuperseded && (
                <SheetLink
                  label="Record the next dose"
                  href={{ pathname: addPath, params: { name: vaccination.name } }}
                  onClose={closeSheet}
                />
              )}
              <EditDeleteButtons
                editHref={`/pets/${petId}/vaccinations/${vaccination.id}`}
                onDelete={() => setVaccinationToDelete(vaccination)}
                onClose={closeSheet}
              />
            </>
          )}
        />
      </RecordSection>
      {vaccinationToDelete && (
        <DeleteVaccinationSheet
          vaccination={vaccinationToDelete}
          onClose={() => setVaccinationToDelete(null)}
        />
      )}
    </>
  );
}

interface DeleteVaccinationSheetProps {
  vaccination: Vaccination;
  onClose: () => void;
}

function DeleteVaccinationSheet({ vaccination, onClose }: DeleteVaccinationSheetProps): ReactElement {
  const deleteVaccination = useDeleteVaccination(vaccination);
  return (
    <DeleteSheet
      title={`Delete ${vaccination.name}?`}
      message={`The dose given on ${formatDate(vaccination.givenOn)} and any reminder for it will be removed.`}
      confirmLabel="Delete vaccination"
      successMessage="Vaccination deleted"
      mutation={deleteVaccination}
      onClose={onClose}
    />
  );
}

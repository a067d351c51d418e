import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import type { ReactElement } from 'react';

import type { SharedPetRecord } from '@/core/queries/record-access';
import type { CalendarDate } from '@/core/time';
import { PetAttributes } from '@/features/pets/pet-attributes';
import { PrescriptionList } from '@/features/pets/prescriptions/prescription-list';
import { VaccinationList } from '@/features/pets/vaccinations/vaccination-list';
import { WeightCard } from '@/features/pets/weights/weight-card';
import { PhotoGrid } from '@/features/photos/photo-grid';
import { DoseLogCard } from '@/features/reminders/dose-log-card';
import { IconLabel, ListRow, RowGroup, Section } from '@/ui';

export function SharedRecordSections({
  record,
  today,
}: {
  record: SharedPetRecord;
  today: CalendarDate;
}): ReactElement {
  const { pet, prescriptions, vaccinations, weights, doseLogs, photos } = record;
  return (
    <>
      <Section title="Health record" trailing={<IconLabel icon={LockSimpleIcon} label="Read-only" />}>
        {prescriptions.length > 0 && <PrescriptionList prescriptions={prescriptions} today={today} />}
        {vaccinations.length > 0 && <VaccinationList vaccinations={vaccinations} today={today} />}
        <WeightCard weights={weights} />
        <EmptyCategoryRows record={record} />
      </Section>
      {doseLogs.length > 0 && (
        <Section title="Doses at home">
          {doseLogs.map((log) => (
            <DoseLogCard key={log.prescriptionId} log={log} />
          ))}
        </Section>
      )}
      {photos.length > 0 && (
        <Section title="Photos">
          <PhotoGrid access="record" paths={photos.map(({ path }) => path)} />
        </Section>
      )}
      <Section title="Details">
        <PetAttributes pet={pet} />
      </Section>
      <IconLabel icon={EyeIcon} label="The owner can see when you opened this record" isCentered />
    </>
  );
}

/** Names what the record lacks, so that an omitted list is not mistaken for a loading failure. */
function EmptyCategoryRows({ record }: { record: SharedPetRecord }): ReactElement | null {
  const categoryNames = [
    record.pet.allergies === null && 'allergies',
    record.prescriptions.length === 0 && 'prescriptions',
    record.vaccinations.length === 0 && 'vaccinations',
    record.weights.length === 0 && 'weight',
  ].filter((name) => name !== false);
  if (categoryNames.length === 0) return null;

  return (
    <RowGroup>
      {categoryNames.map((name) => (
        <ListRow key={name} icon={MinusIcon} iconTone="neutral" title={`No ${name} recorded`} />
      ))}
    </RowGroup>
  );
}

import { type ReactElement, useState } from 'react';

import { isUnavailableError } from '@/core/api';
import { OfflineBanner, QueryView } from '@/core/components';
import { MAX_PET_PHOTO_COUNT } from '@/core/queries/pet-photos';
import { type PetRecord, usePetRecord } from '@/core/queries/pets';
import { queryKeys } from '@/core/queries/query-keys';
import { useRefresh } from '@/core/queries/use-refresh';
import { getCalendarDate, useNow } from '@/core/time';
import { AllergyBanner } from '@/features/pets/allergy-banner';
import { PetAttributes } from '@/features/pets/pet-attributes';
import { PhotoSourceSheet } from '@/features/photos/photo-source-sheet';
import { RecordReadersSection } from '@/features/record-sharing/record-readers-section';
import { PetRemindersSection } from '@/features/reminders/pet-reminders-section';
import { HeroScreen, Screen, Section, StackHeader, useSheetState } from '@/ui';

import { PetHeading } from './pet-heading';
import { PetHero } from './pet-hero';
import { PetMenu } from './pet-menu';
import { PetPhotoViewer } from './pet-photo-viewer';
import { PetSkeleton, PetUnavailableState } from './pet-screen-states';
import { PhotoQueueStatus } from './photo-queue-status';
import { type PhotoHandlers, PhotosSection } from './photos-section';
import { PrescriptionsSection } from './prescriptions-section';
import { usePhotoQueue } from './use-photo-queue';
import { VaccinationsSection } from './vaccinations-section';
import { WeightSection } from './weight-section';

export function PetScreen({ petId }: { petId: string }): ReactElement {
  const query = usePetRecord(petId);
  const refresh = useRefresh(queryKeys.pets, queryKeys.reminders, queryKeys.recordAccess);
  const photoQueue = usePhotoQueue(petId);
  const photoSheet = useSheetState();
  const [viewedPhotoIndex, setViewedPhotoIndex] = useState<number | null>(null);

  const record = isUnavailableError(query.error) ? undefined : query.data;
  const remainingPhotoCount = record ? MAX_PET_PHOTO_COUNT - record.photos.length : 0;
  const hasQueuedPhotos = photoQueue.queuedCount > 0;
  const photoHandlers: PhotoHandlers = {
    onAddPhoto: remainingPhotoCount > 0 && !hasQueuedPhotos ? photoSheet.open : undefined,
    onOpenPhoto: setViewedPhotoIndex,
  };

  const content = (
    <QueryView query={query} skeleton={<PetSkeleton />} unavailableState={<PetUnavailableState />}>
      {(loadedRecord) => <PetSections {...photoHandlers} record={loadedRecord} />}
    </QueryView>
  );

  if (query.error && !record) {
    return <Screen header={<StackHeader fallbackHref="/profile" />}>{content}</Screen>;
  }

  return (
    <HeroScreen
      hero={<PetHero {...photoHandlers} record={record} />}
      renderHeader={(isHeroHidden) => (
        <StackHeader
          title={isHeroHidden ? record?.pet.name : undefined}
          fallbackHref="/profile"
          isOverImage={!isHeroHidden}
          actions={record && <PetMenu record={record} buttonVariant={isHeroHidden ? 'muted' : 'raised'} />}
        />
      )}
      banner={!hasQueuedPhotos && <OfflineBanner query={query} />}
      footer={hasQueuedPhotos && <PhotoQueueStatus queue={photoQueue} />}
      onRefresh={refresh}
    >
      {content}
      <PhotoSourceSheet
        {...photoSheet.props}
        selectionLimit={remainingPhotoCount}
        onPick={photoQueue.addPhotos}
      />
      {record && (
        <PetPhotoViewer
          record={record}
          initialIndex={viewedPhotoIndex}
          onClose={() => setViewedPhotoIndex(null)}
        />
      )}
    </HeroScreen>
  );
}

function PetSections({ record, ...photoHandlers }: PhotoHandlers & { record: PetRecord }): ReactElement {
  const { pet } = record;
  const today = getCalendarDate(useNow());
  return (
    <>
      <PetHeading pet={pet} today={today} />
      <AllergyBanner allergies={pet.allergies} />
      <VaccinationsSection petId={pet.id} vaccinations={record.vaccinations} today={today} />
      <PrescriptionsSection petId={pet.id} prescriptions={record.prescriptions} today={today} />
      <WeightSection petId={pet.id} weights={record.weights} />
      <PetRemindersSection petId={pet.id} />
      <PhotosSection {...photoHandlers} photos={record.photos} />
      <Section title="Details">
        <PetAttributes pet={pet} />
      </Section>
      <RecordReadersSection petId={pet.id} />
    </>
  );
}

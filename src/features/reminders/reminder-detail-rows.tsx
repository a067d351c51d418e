import { router } from 'expo-router';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import type { ReactElement } from 'react';

import { usePets } from '@/core/queries/pets';
import type { Reminder } from '@/core/queries/reminders';
import { formatRelativeDateTime, formatTime, formatTimeZoneLabel } from '@/core/time';
import { PetPhotoAvatar } from '@/features/photos/pet-photo-avatar';
import { ListRow, RowGroup } from '@/ui';

import { REPEAT_LABELS } from './repeat-options';

export function ReminderDetailRows({ reminder, now }: { reminder: Reminder; now: Date }): ReactElement {
  const { dueAt, repeat, timeZone } = reminder;
  const pet = usePets().data?.find(({ id }) => id === reminder.petId);
  const isActive = reminder.status === 'active';
  const timeZoneLabel = formatTimeZoneLabel(dueAt, timeZone);

  return (
    <RowGroup>
      {pet && (
        <ListRow
          leading={<PetPhotoAvatar species={pet.species} photoPath={pet.coverPhotoPath} />}
          title={pet.name}
          subtitle="Health record"
          onPress={() => router.navigate(`/pets/${pet.id}`)}
        />
      )}
      <ListRow
        icon={ArrowsClockwiseIcon}
        title={repeat === 'none' ? "Doesn't repeat" : `Repeats ${REPEAT_LABELS[repeat].toLowerCase()}`}
        subtitle={isActive && new Date(dueAt) > now && `Next alert: ${formatRelativeDateTime(dueAt, now)}`}
      />
      {timeZoneLabel !== null && (
        <ListRow
          icon={GlobeIcon}
          title={`Keeps ${timeZoneLabel}`}
          subtitle={`Due at ${formatTime(dueAt, timeZone)} there`}
        />
      )}
    </RowGroup>
  );
}

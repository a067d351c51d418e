import { router } from 'expo-router';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { type RecordReader, useRecordReaders } from '@/core/queries/record-access';
import { formatDateTime, formatTimeAgo, useNow } from '@/core/time';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { ListRow, ListSkeleton, RowGroup, Section } from '@/ui';

export function RecordReadersSection({ petId }: { petId: string }): ReactElement {
  const query = useRecordReaders(petId);
  return (
    <Section title="Who can read this record">
      <QueryView query={query} variant="compact" skeleton={<ListSkeleton count={1} />}>
        {(readers) => <ReaderList readers={readers} />}
      </QueryView>
    </Section>
  );
}

function ReaderList({ readers }: { readers: RecordReader[] }): ReactElement {
  const now = useNow();
  // A cached list can outlast a reader's access.
  const currentReaders = readers.filter(({ accessEndsAt }) => now < new Date(accessEndsAt));
  return (
    <RowGroup>
      {currentReaders.length === 0 && (
        <ListRow
          icon={LockSimpleIcon}
          title="Only you"
          subtitle="A vet you book can read it until 7 days after the visit."
        />
      )}
      {currentReaders.map((reader) => (
        <ReaderRow key={reader.vet.id} reader={reader} now={now} />
      ))}
    </RowGroup>
  );
}

function ReaderRow({ reader, now }: { reader: RecordReader; now: Date }): ReactElement {
  const { vet, bookingId, accessEndsAt, lastOpenedAt } = reader;
  const openedText = lastOpenedAt ? `Last opened ${formatTimeAgo(lastOpenedAt, now)}` : 'Not opened yet';
  return (
    <ListRow
      leading={<VetAvatar vet={vet} />}
      title={vet.name}
      subtitle={`Until ${formatDateTime(accessEndsAt)}\n${openedText}`}
      onPress={() => router.navigate(`/bookings/${bookingId}`)}
    />
  );
}

import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { type ReactElement, useState } from 'react';

import { useModerationQueues } from '@/core/queries/moderation';
import { queryKeys } from '@/core/queries/query-keys';
import { useRefetchOnFocus } from '@/core/queries/use-refetch-on-focus';
import { useRefresh } from '@/core/queries/use-refresh';
import { useNow } from '@/core/time';
import { IconButton, SegmentedControl, TabHeader } from '@/ui';

import { DecisionList } from './history/decision-list';
import { ReportedPostList } from './posts/reported-post-list';
import { formatLongestWait, formatSegmentLabel } from './queue-text';
import { PendingVetList } from './vets/pending-vet-list';

const LISTS_BY_SEGMENT = { vets: PendingVetList, reports: ReportedPostList, history: DecisionList };
type Segment = keyof typeof LISTS_BY_SEGMENT;

export function ModerationScreen(): ReactElement {
  const [segment, setSegment] = useState<Segment>('vets');
  const { data: queues } = useModerationQueues();
  const now = useNow();
  const refreshQueues = useRefresh(queryKeys.moderation);
  useRefetchOnFocus(queryKeys.moderation);

  const header = (
    <TabHeader
      title="Moderation"
      subtitle={queues ? formatLongestWait(queues, now) : 'Vets and reports to check'}
      actions={
        <IconButton
          icon={MagnifyingGlassIcon}
          label="Find a verified vet"
          onPress={() => router.navigate('/moderation/vets')}
        />
      }
    />
  );
  const listSelector = (
    <SegmentedControl<Segment>
      label="List"
      options={[
        { value: 'vets', label: formatSegmentLabel('Vets', queues?.pendingVets.count) },
        { value: 'reports', label: formatSegmentLabel('Reports', queues?.reportedPosts.count) },
        { value: 'history', label: 'History' },
      ]}
      value={segment}
      onChange={setSegment}
    />
  );

  const List = LISTS_BY_SEGMENT[segment];
  return <List header={header} listHeader={listSelector} onRefresh={refreshQueues} />;
}

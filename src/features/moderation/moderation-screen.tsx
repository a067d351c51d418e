import { useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { type ReactElement, useCallback, useState } from 'react';

import { useModerationQueues } from '@/core/queries/moderation';
import { queryKeys } from '@/core/queries/query-keys';
import { useNow } from '@/core/time';
import { IconButton, SegmentedControl, TabHeader } from '@/ui';

import { DecisionList } from './history/decision-list';
import { ReportedPostList } from './posts/reported-post-list';
import { formatLongestWait } from './queue-text';
import { PendingVetList } from './vets/pending-vet-list';

const LISTS_BY_SEGMENT = { vets: PendingVetList, reports: ReportedPostList, history: DecisionList };
type Segment = keyof typeof LISTS_BY_SEGMENT;

export function ModerationScreen(): ReactElement {
  const [segment, setSegment] = useState<Segment>('vets');
  const { data: queues } = useModerationQueues();
  const queryClient = useQueryClient();
  const now = useNow();

  const refreshQueues = useCallback(
    () => queryClient.invalidateQueries({ queryKey: queryKeys.moderation }),
    [queryClient],
  );
  // The tab stays mounted, and no socket event announces a new submission or report.
  useFocusEffect(useCallback(() => void refreshQueues(), [refreshQueues]));

  const header = (
    <>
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
    </>
  );

  const List = LISTS_BY_SEGMENT[segment];
  return <List header={header} onRefresh={refreshQueues} />;
}

function formatSegmentLabel(name: string, itemCount = 0): string {
  return itemCount === 0 ? name : `${name} · ${itemCount}`;
}

import type { ReactNode } from 'react';

/** What the Moderation tab passes to the list of its selected segment. */
export interface SegmentProps {
  header: ReactNode;
  listHeader: ReactNode;
  onRefresh: () => Promise<void>;
}

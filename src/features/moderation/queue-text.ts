import dayjs from 'dayjs';

import { formatCount } from '@/core/format';
import type { ModerationQueues } from '@/core/queries/moderation';

// The server stops counting at 100.
const MAX_EXACT_ITEM_COUNT = 99;

/** "Reports · 3" */
export function formatSegmentLabel(name: string, itemCount = 0): string {
  if (itemCount === 0) return name;
  return itemCount > MAX_EXACT_ITEM_COUNT ? `${name} · ${MAX_EXACT_ITEM_COUNT}+` : `${name} · ${itemCount}`;
}

/** "Oldest item waiting 5 h" */
export function formatLongestWait({ pendingVets, reportedPosts }: ModerationQueues, now: Date): string {
  const instants = [pendingVets.oldestItemAt, reportedPosts.oldestItemAt].filter(
    (instant) => instant !== null,
  );
  if (instants.length === 0) return 'Nothing is waiting';
  const minuteCount = Math.max(1, ...instants.map((instant) => dayjs(now).diff(instant, 'minute')));
  return `Oldest item waiting ${formatDuration(minuteCount)}`;
}

function formatDuration(minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 1) return `${minuteCount} min`;
  if (hourCount < 24) return `${hourCount} h`;
  return formatCount(Math.floor(hourCount / 24), 'day');
}

interface Occurrence {
  fireAt: Date;
}

interface Candidate<Item> {
  item: Item;
  laterItems: Iterator<Item>;
}

/**
 * Selects `limit` items of schedules that are each sorted by time: first the next item of every schedule, so
 * that a daily reminder cannot displace a yearly one, and then the later items by time.
 */
export function mergeSchedules<Item extends Occurrence>(schedules: Iterable<Item>[], limit: number): Item[] {
  const firstCandidates = schedules.flatMap((schedule) => readCandidate(schedule[Symbol.iterator]()));
  const items = sortCandidates(firstCandidates)
    .slice(0, limit)
    .map((candidate) => candidate.item);

  let candidates = firstCandidates.flatMap((candidate) => readCandidate(candidate.laterItems));
  while (items.length < limit) {
    const [earliest, ...others] = sortCandidates(candidates);
    if (!earliest) {
      break;
    }
    items.push(earliest.item);
    candidates = [...others, ...readCandidate(earliest.laterItems)];
  }
  return items;
}

/** Returns an empty array when `iterator` has ended. */
function readCandidate<Item>(iterator: Iterator<Item>): Candidate<Item>[] {
  const result = iterator.next();
  return result.done ? [] : [{ item: result.value, laterItems: iterator }];
}

function sortCandidates<Item extends Occurrence>(candidates: Candidate<Item>[]): Candidate<Item>[] {
  return candidates.toSorted((first, second) => first.item.fireAt.getTime() - second.item.fireAt.getTime());
}

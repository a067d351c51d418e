import type { ErrorCode, Schemas } from '@/core/api';

/** Thrown by a route handler to produce an error response. */
export class RouteError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: Omit<Schemas['ErrorResponse'], 'code' | 'message'> = {},
  ) {
    super(`HTTP ${status} ${code}`);
  }
}

/** Returns the record with `id`, or responds with 404. */
export function getRecordById<Item extends { id: string }>(records: Item[], id: string): Item {
  const record = records.find((candidate) => candidate.id === id);
  if (record === undefined) throw new RouteError(404, 'not_found');
  return record;
}

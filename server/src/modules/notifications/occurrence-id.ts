import { createHash } from 'node:crypto';

/** Returns the same UUID for the same arguments, so the server and the phone agree on a notification's id. */
export function getOccurrenceId(subjectId: string, fireAt: Date): string {
  const hash = createHash('sha256').update(`${subjectId} ${fireAt.toISOString()}`).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

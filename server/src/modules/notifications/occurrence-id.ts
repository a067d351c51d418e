import { hash } from 'node:crypto';

/** Returns the same UUID for the same arguments, so the server and the phone agree on a notification's id. */
export function getOccurrenceId(subjectId: string, fireAt: Date): string {
  const digest = hash('sha256', `${subjectId} ${fireAt.toISOString()}`);
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

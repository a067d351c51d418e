import { hash } from 'node:crypto';

/** Returns the same UUID for the same arguments, so the server and the phone agree on a notification's id. */
export function getOccurrenceId(subjectId: string, fireAt: Date): string {
  const digest = hash('sha256', `${subjectId} ${fireAt.toISOString()}`);
  const groups = [
    digest.slice(0, 8),
    digest.slice(8, 12),
    digest.slice(12, 16),
    digest.slice(16, 20),
    digest.slice(20, 32),
  ];
  return groups.join('-');
}

import { createHash } from 'node:crypto';

/** Derives a stable UUID from a key such as 'maya' or 'biscuit', so demo records refer to each other by key. */
export function getDemoId(key: string): string {
  const digits = createHash('sha256').update(key).digest('hex');
  return digits.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-4$3-8$4-$5');
}

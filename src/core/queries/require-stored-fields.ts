import { hashKey } from '@tanstack/react-query';

import { EarlierVersionStoredError } from '@/core/api';

/** The `reconcileRecord` of a record that cannot be updated. Throws unless `record` holds every value of `fields`. */
export function requireStoredFields<Stored extends object>(
  record: Stored,
  fields: Partial<Record<keyof Stored, unknown>>,
): Stored {
  for (const [name, value] of Object.entries(fields)) {
    // hashKey ignores the order of object keys, and serializes an undefined array item as null.
    if (hashKey([Reflect.get(record, name)]) !== hashKey([value])) {
      throw new EarlierVersionStoredError(`An earlier attempt stored another value for ${name}`);
    }
  }
  return record;
}

import { getRecordById } from './route-error';

/** Like the server, returns the stored record when a create is repeated with the same id. */
export function insertRecordOnce<Item extends { id: string }>(records: Item[], record: Item): Item {
  if (!records.some(({ id }) => id === record.id)) records.push(record);
  return getRecordById(records, record.id);
}

export function deleteRecordById(records: { id: string }[], id: string): void {
  records.splice(records.indexOf(getRecordById(records, id)), 1);
}

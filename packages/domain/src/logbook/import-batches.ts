import { registrationKey } from '../aircraft/registration.ts';
import type { EntryInput } from './entry.ts';

export const MAX_BATCH_ROWS = 5000;
export const MAX_BATCH_BYTES = 4 * 1024 * 1024;

/** An upper bound: JSON writes a character in at most six bytes. */
const sizeOf = ({ note, place, model, operator, msn = '', extras = [] }: EntryInput) =>
  400 +
  6 * (note.length + place.length + model.length + operator.length + msn.length) +
  extras.reduce((sum, { title, value }) => sum + 30 + 6 * (title.length + value.length), 0);

/**
 * Splits a file's entries into requests. Equal rows, such as a landing and a takeoff with no time, are numbered:
 * the second is added only while the logbook holds fewer than two such entries.
 */
export function importBatches(entries: EntryInput[]) {
  const counts = new Map<string, number>();
  const batches: (EntryInput & { occurrence: number })[][] = [];
  let bytes = 0;
  for (const entry of entries) {
    const { registration, day, time, airport, place, note } = entry;
    const content = [registrationKey(registration), day, time, airport ?? place, note].join('\n');
    const occurrence = (counts.get(content) ?? 0) + 1;
    counts.set(content, occurrence);

    bytes += sizeOf(entry);
    const batch = batches.at(-1);
    if (batch && batch.length < MAX_BATCH_ROWS && bytes < MAX_BATCH_BYTES)
      batch.push({ ...entry, occurrence });
    else {
      batches.push([{ ...entry, occurrence }]);
      bytes = sizeOf(entry);
    }
  }
  return batches;
}

import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@spotter/domain/api/client';
import { importBatches } from '@spotter/domain/logbook/import-batches';
import { openLogbook, readLogbook } from '@spotter/domain/logbook/read-logbook';

/** Reads and sends a file as the app does. */
export async function importFile({ api }: { api: ApiClient }, file: string) {
  const { entries } = readLogbook(await openLogbook(Buffer.from(file), 2027), 2027);
  const params = { id: randomUUID() };
  let added = 0;
  for (const batch of importBatches(entries)) {
    const body = { fileName: 'log.csv', entries: batch };
    added += (await api('POST /logbook/imports/:id/entries', { params, body })).added;
  }
  return { params, added };
}

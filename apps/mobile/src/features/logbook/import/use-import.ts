import type { EntryInput } from '@spotter/domain/logbook/entry';
import { importBatches } from '@spotter/domain/logbook/import-batches';
import { MAX_FILE_NAME } from '@spotter/domain/logbook/photos/limits';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { newId } from '@/platform/data/new-id';
import { write } from '@/platform/data/queries';

/** Sends the entries batch by batch. After a failure, `start` goes on with the batch that failed. */
export function useImport(name: string) {
  const [id] = useState(newId);
  const [progress, setProgress] = useState({ batches: 0, sent: 0, added: 0 });

  async function send(entries: EntryInput[]) {
    const fileName = name.slice(0, MAX_FILE_NAME);
    for (const batch of importBatches(entries).slice(progress.batches)) {
      const { added } = await write('POST /logbook/imports/:id/entries', {
        params: { id },
        body: { fileName, entries: batch },
      });
      setProgress((old) => ({
        batches: old.batches + 1,
        sent: old.sent + batch.length,
        added: old.added + added,
      }));
    }
  }

  const { mutate, status, error } = useMutation({
    mutationFn: send,
  });
  return { id, ...progress, status, error, start: mutate };
}

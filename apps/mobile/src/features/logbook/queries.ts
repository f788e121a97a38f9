import type { NewEntry } from '@spotter/domain/logbook/changes';
import type { EntryInput } from '@spotter/domain/logbook/entry';
import { queueWrite, useOutbox } from '@/platform/outbox';
import { useTexts } from './texts';

const named = () => ({ label: useTexts.translate('title') });

export const saveEntries = (entries: NewEntry[]) =>
  queueWrite('POST /logbook/entries', { body: { entries } }, named());

export const editEntry = (id: string, body: Partial<EntryInput>) =>
  queueWrite('PATCH /logbook/entries/:id', { params: { id }, body }, named());

export const deleteEntry = (id: string) =>
  queueWrite('DELETE /logbook/entries/:id', { params: { id } }, named());

/** By id, the new entries that the server has not confirmed. */
export function useUnsentEntries() {
  const unsent = useOutbox('logbook').flatMap((item) =>
    item.call?.key === 'POST /logbook/entries' || item.call?.key === 'PUT /logbook/entries'
      ? item.call.request.body.entries.map((entry) => [entry.id, { entry, item }] as const)
      : [],
  );
  return new Map(unsent);
}

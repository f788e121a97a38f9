import { MAX_ENTRIES_AT_ONCE } from '@spotter/domain/logbook/entry';
import { berlinClockOf } from '@spotter/domain/time/berlin';
import { slicesOf } from '@spotter/domain/time/paced';
import { createDraft } from '@/features/posts';
import { editEntry, saveEntries } from '../queries';
import type { MatchedDay } from './use-day';

/** Safe to repeat after a failure: lines and drafts keep their ids. */
export async function saveDay(airport: string | null, { seen, lines }: MatchedDay) {
  for (const entries of slicesOf(lines.added, MAX_ENTRIES_AT_ONCE)) await saveEntries(entries);
  for (const { id, location } of lines.located) await editEntry(id, { location });

  for (const [index, { id, registration, type, airline, frames, at }] of seen.entries()) {
    if (frames.length === 0) continue;
    await createDraft(frames, {
      id,
      entryId: lines.entryIds[index],
      registration,
      airport: airport ?? undefined,
      aircraftType: type,
      airline,
      takenAt: berlinClockOf(at),
    });
  }
}

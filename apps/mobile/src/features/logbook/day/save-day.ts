import { MAX_ENTRIES_AT_ONCE } from '@spotter/domain/logbook/entry';
import { berlinClockOf } from '@spotter/domain/time/berlin';
import { createDraft } from '@/features/posts';
import { saveEntries } from '../queries';
import type { Choice } from './types';

/** Safe to repeat after a failure: entries and drafts take their ids from the choices. */
export async function saveDay(airport: string | null, confirmed: (Choice & { at: number })[]) {
  const entries = confirmed.map(({ entryId, registration, movement, at }) => {
    const takenAt = berlinClockOf(at);
    return {
      id: entryId,
      registration,
      day: takenAt.slice(0, 10),
      time: takenAt.slice(11, 16),
      airport,
      type: movement?.typeIcao,
      airline: movement?.airlineIcao,
      flightNo: movement?.flightNo,
    };
  });
  for (let start = 0; start < entries.length; start += MAX_ENTRIES_AT_ONCE) {
    await saveEntries(entries.slice(start, start + MAX_ENTRIES_AT_ONCE));
  }

  for (const { entryId, registration, movement, frames, at } of confirmed) {
    if (frames.length === 0) continue;
    await createDraft(frames, {
      id: entryId,
      registration,
      airport: airport ?? undefined,
      aircraftType: movement?.typeIcao ?? undefined,
      airline: movement?.airlineIcao ?? undefined,
      takenAt: berlinClockOf(at),
    });
  }
}

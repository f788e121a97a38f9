import { spanOfToday } from '@spotter/domain/sightings/day';
import type { Today } from '@spotter/domain/sightings/endpoints';
import { previewOf } from '@spotter/domain/sightings/preview';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { readScanState } from './health.ts';
import {
  isAlerted,
  isHighlight,
  selectSightings,
  sightingsWithLivery,
  toSightings,
  type Reader,
} from './queries.ts';

const MAX_HIGHLIGHTS = 600;
/** What passed longer ago than this is of no use at the fence, and would double the answer by the evening. */
const PASSED_HOURS = 2;
/** More than a card shows, so that it stays full while flights pass. */
const PREVIEWED = 12;

interface Span {
  from: Date;
  to: Date;
}

/** Liveries first, then the others, each group by time. An alert can reach further ahead than the span. */
const highlightsIn = ({ db }: Reader, { from, to }: Span) =>
  sightingsWithLivery(db)
    .where('expectedAt', '>=', from.toISOString())
    .where((eb) => eb.or([eb('expectedAt', '<', to.toISOString()), isAlerted]))
    .where(isHighlight)
    .orderBy(sql`livery.name is null`)
    .orderBy('expectedAt')
    .orderBy('sightings.id');

/** Reads the photos and the member's marks only for those that were chosen, and keeps their order. */
async function readChosen(reader: Reader, chosen: { id: string }[]) {
  const ids = chosen.map(({ id }) => id);
  const rows = await selectSightings(reader.db)
    .where('sightings.id', '=', sql<string>`any (${ids})`)
    .execute();
  const byId = new Map(toSightings(reader, rows).map((sighting) => [sighting.id, sighting]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export const listHighlights = async (reader: Reader, span: Span) =>
  readChosen(reader, await highlightsIn(reader, span).select('sightings.id').limit(MAX_HIGHLIGHTS).execute());

export async function readToday(reader: Reader): Promise<Today> {
  const { scannedAt, sources } = await readScanState(reader.db);
  const span = { from: subHours(reader.now, PASSED_HOURS), to: spanOfToday(reader.now).to };
  return { updatedAt: scannedAt, sources, highlights: await listHighlights(reader, span) };
}

export async function previewToday(reader: Reader, homeAirport: string | undefined) {
  const coming = await highlightsIn(reader, { from: reader.now, to: spanOfToday(reader.now).to })
    .where('status', 'in', ['scheduled', 'airborne'])
    .select(['sightings.id', 'airport', 'sightings.registration', 'livery.name as livery'])
    .execute();
  return {
    highlights: await readChosen(reader, previewOf(coming, homeAirport, PREVIEWED)),
    liveryCount: new Set(coming.filter(({ livery }) => livery).map(({ registration }) => registration)).size,
  };
}

import { spanOfToday } from '@spotter/domain/sightings/day';
import type { Today } from '@spotter/domain/sightings/endpoints';
import { subHours } from 'date-fns/subHours';
import { readScanState } from './health.ts';
import { isHighlight, selectSightings, toSightings, type Reader } from './queries.ts';

const MAX_HIGHLIGHTS = 600;
/** What passed longer ago than this is of no use at the fence, and would double the answer by the evening. */
const PASSED_HOURS = 2;

/** Liveries first, then the others, each group by time. */
export async function listHighlights(reader: Reader, { from, to }: { from: Date; to: Date }) {
  const rows = await selectSightings(reader.db)
    .where('expectedAt', '>=', from.toISOString())
    .where('expectedAt', '<', to.toISOString())
    .where(isHighlight)
    .orderBy('expectedAt')
    .orderBy('sightings.id')
    .limit(MAX_HIGHLIGHTS)
    .execute();
  return toSightings(reader, [
    ...rows.filter(({ livery }) => livery),
    ...rows.filter(({ livery }) => !livery),
  ]);
}

export async function readToday(reader: Reader): Promise<Today> {
  const { scannedAt, sources } = await readScanState(reader.db);
  const span = { from: subHours(reader.now, PASSED_HOURS), to: spanOfToday(reader.now).to };
  return { updatedAt: scannedAt, sources, highlights: await listHighlights(reader, span) };
}

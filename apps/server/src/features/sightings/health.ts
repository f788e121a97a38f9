import type { SourceHealth } from '@spotter/domain/sightings/endpoints';
import type { BoardRow } from '@spotter/domain/sightings/movement';
import type { FlightSourceInfo } from '@spotter/domain/sightings/sighting';
import { addMinutes } from 'date-fns/addMinutes';
import type { Db } from '../../core/database/connect.ts';

export interface Reading {
  source: FlightSourceInfo;
  rows: BoardRow[];
  problems: string[];
  succeeded: boolean;
  pausedUntil: Date;
}

const KEPT_PROBLEMS = 20;
/** Holds off other workers while one reads, and ends by itself if that one dies. */
const CLAIM_MINUTES = 4;

/** Whether this worker may read a rationed source now. */
export async function claimTurn(db: Db, source: string, now: Date) {
  const pausedUntil = addMinutes(now, CLAIM_MINUTES).toISOString();
  const claimed = await db
    .insertInto('flightSourceHealth')
    .values({ source, pausedUntil })
    .onConflict((known) =>
      known
        .column('source')
        .doUpdateSet({ pausedUntil })
        .where('flightSourceHealth.pausedUntil', '<=', now.toISOString()),
    )
    .returning('source')
    .executeTakeFirst();
  return claimed !== undefined;
}

export async function recordHealth(
  db: Db,
  { source, rows, problems, succeeded, pausedUntil }: Reading,
  now: Date,
) {
  const untold = problems.length - KEPT_PROBLEMS;
  const health = {
    triedAt: now.toISOString(),
    succeededAt: succeeded ? now.toISOString() : undefined,
    pausedUntil: pausedUntil.toISOString(),
    flights: rows.length,
    withRegistration: rows.filter((row) => row.registration).length,
    problems: [...problems.slice(0, KEPT_PROBLEMS), ...(untold > 0 ? [`And ${untold} more.`] : [])].map(
      (problem) => problem.replaceAll('\0', '').slice(0, 400),
    ),
  };
  await db
    .insertInto('flightSourceHealth')
    .values({ source: source.name, ...health })
    .onConflict((known) => known.column('source').doUpdateSet(health))
    .execute();
}

export const readScanState = (db: Db) =>
  db
    .selectFrom('scanState')
    .select(['scannedAt', 'sources'])
    .$castTo<{ scannedAt: string | null; sources: FlightSourceInfo[] }>()
    .executeTakeFirstOrThrow();

export async function listSourceHealth(db: Db): Promise<SourceHealth[]> {
  const { sources } = await readScanState(db);
  const rows = await db.selectFrom('flightSourceHealth').selectAll().execute();
  return rows.flatMap(({ source, ...health }) =>
    sources.filter(({ name }) => name === source).map((info) => ({ ...info, ...health })),
  );
}

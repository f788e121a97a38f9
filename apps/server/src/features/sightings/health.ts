import type { SourceHealth } from '@spotter/domain/sightings/endpoints';
import type { BoardRow } from '@spotter/domain/sightings/movement';
import type { FlightSourceInfo } from '@spotter/domain/sightings/sighting';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { FlightSource } from '../../services/flights/source.ts';
import { silentSources } from './silence.ts';

export interface Reading {
  source: Pick<FlightSource, 'name' | 'kind'>;
  rows: BoardRow[];
  problems: string[];
  succeeded: boolean;
  pausedUntil: Date;
}

/** A timetable always has flights, while a quiet sky is an answer. */
export const wasHeard = ({ source, rows, succeeded }: Reading) =>
  source.kind === 'timetable' ? rows.length > 0 : source.kind === 'live' && succeeded;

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
        .where((eb) =>
          eb('flightSourceHealth.pausedUntil', '<=', now.toISOString())
            // The clock has been put back since.
            .or('flightSourceHealth.triedAt', '>', pausedUntil),
        ),
    )
    .returning('source')
    .executeTakeFirst();
  return claimed !== undefined;
}

export async function recordHealth(db: Db, reading: Reading, now: Date) {
  const { source, rows, problems, succeeded, pausedUntil } = reading;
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
    .values({ source: source.name, ...health, heardAt: health.triedAt })
    .onConflict((known) =>
      known.column('source').doUpdateSet({
        ...health,
        heardAt: wasHeard(reading)
          ? health.triedAt
          : sql`coalesce(flight_source_health.heard_at, excluded.heard_at)`,
      }),
    )
    .execute();
}

export async function readScanState(db: Db) {
  const { scannedAt, sources } = await db
    .selectFrom('scanState')
    .select(['scannedAt', 'sources'])
    .$castTo<{ scannedAt: string | null; sources: Omit<FlightSourceInfo, 'silentSince'>[] }>()
    .executeTakeFirstOrThrow();
  const silent = new Map((await silentSources(db)).map(({ source, since }) => [source, since]));
  return {
    scannedAt,
    sources: sources.map((source) => ({ ...source, silentSince: silent.get(source.name) ?? null })),
  };
}

export async function listSourceHealth(db: Db): Promise<SourceHealth[]> {
  const { sources } = await readScanState(db);
  const rows = await db
    .selectFrom('flightSourceHealth')
    .select(['source', 'triedAt', 'succeededAt', 'pausedUntil', 'flights', 'withRegistration', 'problems'])
    .execute();
  return rows.flatMap(({ source, ...health }) =>
    sources.filter(({ name }) => name === source).map((info) => ({ ...info, ...health })),
  );
}

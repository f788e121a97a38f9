import type { Airport } from '@spotter/domain/aircraft/airport';
import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { ApiError } from '@spotter/domain/api/errors';
import { fenceEndpoints } from '@spotter/domain/fence/endpoints';
import { RENEW_MS, type Sky } from '@spotter/domain/fence/sky';
import { GRACE_MS } from '@spotter/domain/sightings/timing';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { afterCommit, implement } from '../../core/http/implement.ts';
import { listSightings, listSourceHealth } from '../sightings/index.ts';
import { runwaysNow } from '../spots/index.ts';
import { aircraftAround } from './sky.ts';

/** A screen may miss two renewals. */
const OPEN_MS = 3 * RENEW_MS;
const FLIGHTS = 50;

function airportOf(code: string) {
  const airport = regionalAirport(code);
  if (!airport) throw new ApiError('not_found', `${code} is not one of the region's airports.`);
  return airport;
}

/** Has the worker broadcast this airport's sky for a while, and gives it as it is now. */
async function openSky(context: Context, airport: Airport, isAttended: boolean): Promise<Sky> {
  const now = context.clock.now();
  const until = new Date(+now + OPEN_MS);
  const { rows } = await sql<{ sky: Sky | null }>`
    insert into private.fences as fence (airport, open_until, attended_until)
    values (${airport.code}, ${until}, ${isAttended ? until : null})
    on conflict (airport) do update set open_until = excluded.open_until,
      attended_until = coalesce(excluded.attended_until, fence.attended_until),
      sky = case when fence.open_until > ${now} then fence.sky end
    returning sky
  `.execute(context.db);
  return rows[0]?.sky ?? { aircraft: await aircraftAround(context, airport, []) };
}

async function neverLogged(db: Db, memberId: string, registrations: string[]) {
  const { rows } = await sql<{ registration: string }>`
    select registration from unnest(${registrations}::text[]) as registration where private.is_new_for(${memberId}, registration)
  `.execute(db);
  return rows.map(({ registration }) => registration);
}

async function timetableReadAt(db: Db) {
  const timetables = (await listSourceHealth(db)).filter(({ kind }) => kind === 'timetable');
  return (
    timetables
      .flatMap(({ succeededAt }) => succeededAt ?? [])
      .sort()
      .at(-1) ?? null
  );
}

export const fenceRoutes = implement(fenceEndpoints, {
  'GET /airports/:airport/sky': ({ params }) =>
    afterCommit((context) => openSky(context, airportOf(params.airport), false)),

  async 'GET /airports/:airport/fence'(scope) {
    const airport = airportOf(scope.params.airport);
    const from = new Date(+scope.now - GRACE_MS).toISOString();
    const { items: flights } = await listSightings(scope, { airport: airport.code, from, limit: FLIGHTS });
    const { arr, dep } = await runwaysNow(scope, airport.code);
    return afterCommit(async (context) => {
      const { aircraft } = await openSky(context, airport, true);
      const registrations = aircraft.flatMap(({ registration }) => registration ?? []);
      return {
        flights,
        runways: { arr: arr.names, dep: dep.names },
        timetableAt: await timetableReadAt(context.db),
        newForMe: await neverLogged(context.db, scope.member.id, registrations),
      };
    });
  },
});

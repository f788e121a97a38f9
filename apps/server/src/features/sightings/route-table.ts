import { airportByCode } from '@spotter/domain/aircraft/airports';
import { daysAfter } from '@spotter/domain/time/days-after';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import Papa from 'papaparse';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { enqueue } from '../../core/queue/job.ts';
import { fetchText } from '../../services/fetch-json.ts';
import { routeTableJob } from './queue.ts';

const ROUTES_URL = 'https://vrs-standing-data.adsb.lol/routes.csv';
const DOWNLOAD_LIMITS = { seconds: 300, megabytes: 100 };
const FRESH_DAYS = 7;

/** Whether any routes are loaded. It asks for a fresh table every week, and every hour until one has come. */
export async function hasRouteTable(db: Db, now: Date) {
  const due = await db
    .updateTable('scanState')
    .set({ routesDueAt: addHours(now, 1).toISOString() })
    .where((eb) => eb('routesDueAt', 'is', null).or('routesDueAt', '<=', now.toISOString()))
    .returning('routesDueAt')
    .executeTakeFirst();
  if (due) await enqueue(db, routeTableJob, {});
  return (await db.selectFrom('routes').select('callsign').limit(1).executeTakeFirst()) !== undefined;
}

/** The table covers the world. Only routes that touch a watched airport are kept. */
function regionalRoutes(csv: string) {
  const routes = new Map<string, { callsign: string; airline: string | null; airports: string[] }>();
  Papa.parse<Partial<Record<'Callsign' | 'AirlineCode' | 'AirportCodes', string>>>(csv, {
    header: true,
    chunkSize: 1 << 20,
    step({ data: { Callsign: callsign, AirlineCode: airline, AirportCodes } }) {
      const airports = AirportCodes?.split('-') ?? [];
      if (!callsign || airports.length < 2 || !airports.some((code) => airportByCode(code)?.watched)) return;
      routes.set(callsign, { callsign, airline: airline || null, airports });
    },
  });
  return [...routes.values()];
}

export async function fetchRouteTable({ db, settings, clock }: Context) {
  if (settings.OFFLINE && !settings.ROUTES_URL) return;
  const csv = await fetchText(settings.ROUTES_URL ?? ROUTES_URL, DOWNLOAD_LIMITS);
  const routes = regionalRoutes(csv);
  if (routes.length === 0) throw new Error('The answer is not a route table. The old one stays.');
  await db.transaction().execute(async (tx) => {
    await tx
      .updateTable('scanState')
      .set({ routesDueAt: daysAfter(clock.now(), FRESH_DAYS).toISOString() })
      .execute();
    await tx.deleteFrom('routes').execute();
    await sql`
      insert into public.routes
      select * from json_populate_recordset(null::public.routes, ${JSON.stringify(routes)}::json)
    `.execute(tx);
  });
}

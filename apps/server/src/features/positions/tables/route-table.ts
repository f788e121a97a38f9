import { airportByCode } from '@spotter/domain/aircraft/airports';
import { sql } from 'kysely';
import Papa from 'papaparse';
import type { Db } from '../../../core/database/connect.ts';

interface Route {
  callsign: string;
  airline: string | null;
  airports: string[];
}

/** The table covers the world. Only routes that touch a watched airport are kept. */
function regionalRoutes(csv: string) {
  const routes: Route[] = [];
  Papa.parse<Partial<Record<'Callsign' | 'AirlineCode' | 'AirportCodes', string>>>(csv, {
    header: true,
    chunkSize: 1 << 20,
    step({ data: { Callsign: callsign, AirlineCode: airline, AirportCodes } }) {
      const airports = AirportCodes?.split('-') ?? [];
      if (!callsign || airports.length < 2 || !airports.some((code) => airportByCode(code)?.watched)) return;
      routes.push({ callsign, airline: airline || null, airports });
    },
  });
  return routes;
}

export async function saveRouteTable(tx: Db, csv: string) {
  const routes = regionalRoutes(csv);
  if (routes.length === 0) throw new Error('The answer is not a route table. The old one stays.');
  await replaceRoutes(tx, routes);
}

export async function replaceRoutes(tx: Db, routes: Route[]) {
  const unique = [...new Map(routes.map((route) => [route.callsign, route])).values()];
  await tx.deleteFrom('routes').execute();
  await sql`
    insert into public.routes
    select * from json_populate_recordset(null::public.routes, ${JSON.stringify(unique)}::json)
  `.execute(tx);
}

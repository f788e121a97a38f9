import { regionalAirport, regionalAirports } from '@spotter/domain/aircraft/regional-airports';
import { distanceMetres } from '@spotter/domain/geo/sphere';
import { daylightAround } from '@spotter/domain/spots/forecast/light';
import { spellBetween } from '@spotter/domain/spots/forecast/spells';
import { WEEK_AIRPORTS, type AirportDay, type Week } from '@spotter/domain/spots/forecast/week';
import { berlinDayOf, berlinHour } from '@spotter/domain/time/berlin';
import { sql } from 'kysely';
import type { Scope } from '../../../core/http/implement.ts';
import { loadWithoutSpots } from './airfield.ts';
import { usualArrivals } from './usual.ts';

/** As many as a phone shows side by side. */
const SHOWN_AIRPORTS = 3;

/** The home airport and those that the member's rules name most, filled up with the nearest large ones. */
async function ownAirports({ db }: Scope) {
  const { rows } = await sql<{ code: string }>`
    select code from (
      select home_airport as code, 1000 as weight from public.profiles where id = (select auth.uid())
      union all
      select unnest(airports), 1 from public.alert_rules where user_id = (select auth.uid()) and active
    ) as named
    where code is not null group by code order by sum(weight) desc, code limit ${WEEK_AIRPORTS}
  `.execute(db);
  const own = rows.map(({ code }) => code);
  const home = regionalAirport(own[0] ?? 'FRA');
  const neighbours = regionalAirports
    .filter(({ focus, code }) => focus && !own.includes(code))
    .sort((a, b) => distanceMetres(a, home ?? a) - distanceMetres(b, home ?? b))
    .map(({ code }) => code);
  return [...own, ...neighbours].slice(0, Math.max(own.length, SHOWN_AIRPORTS));
}

async function tippedDays({ db, now }: Scope, airport: string) {
  const tips = await db
    .selectFrom('tips')
    .select('expectedAt')
    .distinctOn('sightingId')
    .where((eb) => eb.and({ airport, stands: true }).and('expectedAt', '>=', now.toISOString()))
    .execute();
  return tips.map(({ expectedAt }) => berlinDayOf(expectedAt));
}

async function daysAt(scope: Scope, airport: string, noons: Date[]) {
  const airfield = await loadWithoutSpots(scope, airport);
  const usualOn = await usualArrivals(scope, airport, airfield.timeZone, noons.map(berlinDayOf));
  const tipped = await tippedDays(scope, airport);
  return noons.map((noon, index): AirportDay => {
    const daylight = daylightAround(noon, airfield);
    const usual = usualOn[index] ?? [];
    const usualLiveries = usual.filter(({ livery }) => livery).length;
    return {
      airport,
      weather:
        daylight &&
        spellBetween(airfield, Math.max(+scope.now, Date.parse(daylight.from)), Date.parse(daylight.to)),
      usualLiveries,
      usualRare: usual.length - usualLiveries,
      tips: tipped.filter((day) => day === berlinDayOf(noon)).length,
    };
  });
}

/** Seven days from today, or from tomorrow once the sun has set. */
export async function planWeek(scope: Scope, wanted?: string[]): Promise<Week> {
  const { now, settings } = scope;
  const airports = [...new Set(wanted ?? (await ownAirports(scope)))];
  const place = regionalAirport(airports[0] ?? '');
  const sunset = place && daylightAround(berlinHour(now, 12), place)?.to;
  const first = sunset && Date.parse(sunset) <= +now ? 1 : 0;
  const noons = Array.from({ length: 7 }, (_, ahead) => berlinHour(now, 12, first + ahead));

  const columns: AirportDay[][] = [];
  for (const airport of airports) columns.push(await daysAt(scope, airport, noons));
  return {
    airports,
    simulated: settings.DEMO,
    days: noons.map((noon, index) => ({
      day: berlinDayOf(noon),
      airports: columns.flatMap((column) => column[index] ?? []),
    })),
  };
}

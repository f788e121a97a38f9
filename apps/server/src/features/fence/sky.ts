import { resolveAirline } from '@spotter/domain/aircraft/airlines';
import type { Airport } from '@spotter/domain/aircraft/airport';
import { registrationKey } from '@spotter/domain/aircraft/registration';
import { movementAt } from '@spotter/domain/fence/movement';
import { isCurrent, SKY, type NearbyAircraft, type PositionSource } from '@spotter/domain/fence/sky';
import { isPrivatelyOwned } from '@spotter/domain/legs/ownership';
import { heightAbove } from '@spotter/domain/positions/fields';
import { follow } from '@spotter/domain/positions/follow';
import { isWithinReach, km, type Fix } from '@spotter/domain/positions/report';
import type { Followed } from '@spotter/domain/positions/track';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { aircraftFeed, identify, isSimulated, readTracks, routesOf, type Heard } from '../positions/index.ts';

const OLDEST_TRACK_MINUTES = 10;
const KM_PER_DEGREE = 111;

const isAround = (airport: Airport, fix: Fix) =>
  km(airport, fix) <= SKY.km && heightAbove(airport, fix) <= SKY.feet;
const rounded = (figure: number | null, digits = 0) =>
  figure === null ? null : Number(figure.toFixed(digits));

const lastHeard = ({ hex, registration, type, isState, heardBy, track }: Followed): Heard => ({
  hex,
  registration,
  type,
  heardBy,
  callsign: track.flight?.callsign ?? null,
  isMilitary: isState,
  isPrivate: false,
  fix: track.last,
});

/** A member's receiver cannot move an aircraft further than it can have flown. */
const goesOn = ({ fix, heardBy }: Heard, known: Followed | undefined) =>
  !known ||
  (fix.time >= known.track.last.time && (heardBy === 'feed' || isWithinReach(known.track.last, fix)));

async function liveriesOf(db: Db, registrations: string[], now: Date) {
  const { rows } = await sql<{ registration: string; name: string }>`
    select heard.registration, livery.name
    from unnest(${registrations}::text[], ${registrations.map(registrationKey)}::text[]) as heard (registration, key),
      private.livery_on(heard.key, ${berlinDayOf(now)}::date) livery
  `.execute(db);
  return new Map(rows.map(({ registration, name }) => [registration, name]));
}

/** Each aircraft's latest report: the one just heard, or else its track's. */
async function reportsAround(db: Db, airport: Airport, heard: Heard[], now: Date) {
  const near = heard.filter(({ fix }) => isAround(airport, fix));
  const tracks = await readTracks(
    db,
    sql`seen_at >= ${subMinutes(now, OLDEST_TRACK_MINUTES)} and (
      hex = any (${near.map(({ hex }) => hex)})
      or point(lat - ${airport.lat}, (lng - ${airport.lng}) * cosd(lat)) <-> point(0, 0) <= ${SKY.km / KM_PER_DEGREE}
    )`,
  );
  const known = new Map(tracks.map((each) => [each.hex, each]));
  const latest = new Map(tracks.map((each) => [each.hex, lastHeard(each)]));
  for (const report of heard) {
    const callsign = report.callsign ?? latest.get(report.hex)?.callsign ?? null;
    if (goesOn(report, known.get(report.hex))) latest.set(report.hex, { ...report, callsign });
  }
  for (const { hex, isPrivate } of heard) if (isPrivate) latest.delete(hex);
  return { known, reports: [...latest.values()].filter(({ fix }) => isAround(airport, fix)) };
}

/** The aircraft nearest to an airport, from the tracks and what has been `heard` since. Never somebody's own. */
export async function aircraftAround(context: Context, airport: Airport, heard: Heard[]) {
  const { db, clock, settings, use } = context;
  const now = clock.now();
  const { known, reports } = await reportsAround(db, airport, heard, now);
  if (reports.length === 0) return [];
  const airframes = await identify(db, reports, known);
  const [routes, liveries] = await Promise.all([
    routesOf(
      db,
      reports.flatMap(({ callsign }) => callsign ?? []),
      now,
    ),
    liveriesOf(
      db,
      [...airframes.values()].flatMap(({ registration }) => registration ?? []),
      now,
    ),
  ]);
  const ownFeed = use(aircraftFeed)?.listsAll === false ? 'adsb.lol' : 'receiver';
  const feedSource: PositionSource = isSimulated(settings) ? 'demo' : ownFeed;

  const nearby = reports.flatMap((report): NearbyAircraft[] => {
    const { hex, callsign, fix, heardBy } = report;
    const airframe = airframes.get(hex);
    if (!airframe) return [];
    // A plain receiver knows no privacy flags, so what may be somebody's own stays out too.
    if (!airframe.isState && isPrivatelyOwned({ typeIcao: airframe.type, callsign, flightNo: null }))
      return [];
    const route = routes.get(callsign ?? '') ?? [];
    const track = follow(known.get(hex), [report], { airframe, route, awaitsTakeOff: false })?.track;
    return [
      {
        ...airframe,
        callsign,
        airline: airframe.airline ?? resolveAirline({ icao: null, name: null, flightNo: callsign }),
        livery: liveries.get(airframe.registration ?? '') ?? null,
        lat: Number(fix.lat.toFixed(5)),
        lng: Number(fix.lng.toFixed(5)),
        heightFeet: fix.onGround ? null : Math.max(0, Math.round(heightAbove(airport, fix))),
        knots: rounded(fix.knots),
        track: rounded(fix.track),
        seenAt: new Date(fix.time).toISOString(),
        source: heardBy === 'member' ? 'receiver' : feedSource,
        movement: track ? movementAt(airport.code, track) : null,
      },
    ];
  });
  // At a hub, those that stand about would crowd out the ones on approach.
  const rank = (each: NearbyAircraft) =>
    km(airport, each) + (each.movement || (each.knots ?? 0) > 0 ? 0 : SKY.km);
  return nearby
    .filter((each) => isCurrent(each, +now))
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, SKY.aircraft);
}

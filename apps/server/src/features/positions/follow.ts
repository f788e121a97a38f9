import { registrationKey } from '@spotter/domain/aircraft/registration';
import { settle } from '@spotter/domain/positions/advance';
import { follow, legsOf } from '@spotter/domain/positions/follow';
import { divertedFrom } from '@spotter/domain/positions/movements';
import type { Report } from '@spotter/domain/positions/report';
import type { Flight, Followed } from '@spotter/domain/positions/track';
import { wantedBy } from '@spotter/domain/positions/wants';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import type { Sweep } from '../../services/flights/aircraft-feed.ts';
import { describeFailure } from '../../services/flights/failure.ts';
import { nameFlights, storeLegs } from '../legs/index.ts';
import { hearMembers, noteReception } from '../receivers/index.ts';
import { aircraftFeed } from './feed.ts';
import { identify, learnFrom, type Heard } from './identify.ts';
import { routesOf } from './routes-flown.ts';
import { readTracks, saveTracks } from './tracks.ts';
import { readWatchlist } from './watchlist.ts';

interface Step {
  before: Followed | undefined;
  after: Followed;
  flights: Flight[];
}

const OLDEST_PUSH_MS = 10 * MINUTE_MS;

/** What the feed says, and what the members' receivers have agreed on since the last round. */
async function gather(tx: Db, fed: Report[], listsAll: boolean, now: Date): Promise<Heard[]> {
  // The row's lock makes two workers take turns.
  const { heardUntil } = await tx
    .selectFrom('private.positionState')
    .select('heardUntil')
    .forUpdate()
    .executeTakeFirstOrThrow();
  await tx.updateTable('private.positionState').set({ heardUntil: now.toISOString() }).execute();
  await learnFrom(tx, fed, now);
  const from = Math.max(heardUntil ? Date.parse(heardUntil) : 0, +now - OLDEST_PUSH_MS);
  const pushed = await hearMembers(tx, from, +now, { voice: null, listsAll, reports: fed });
  const heard = listsAll ? [...fed, ...pushed] : pushed;
  await noteReception(tx, [...new Map(heard.map(({ hex, fix }) => [hex, fix])).values()], now);
  return [
    ...fed.map((report) => ({ ...report, heardBy: 'feed' as const })),
    ...pushed.map((report) => ({ ...report, heardBy: 'member' as const })),
  ].sort((a, b) => a.fix.time - b.fix.time);
}

async function stepHeard(tx: Db, heard: Heard[], now: Date): Promise<Step[]> {
  if (heard.length === 0) return [];
  const byHex = Map.groupBy(heard, ({ hex }) => hex);
  const tracks = await readTracks(tx, sql`hex = any (${[...byHex.keys()]})`);
  const known = new Map(tracks.map((aircraft) => [aircraft.hex, aircraft]));
  const newest = [...byHex.values()].flatMap(
    (reports) => reports.findLast(({ heardBy }) => heardBy === 'feed') ?? reports.slice(-1),
  );
  const airframes = await identify(tx, newest, known);
  const callsignOf = (hex: string) => byHex.get(hex)?.findLast(({ callsign }) => callsign)?.callsign ?? null;
  const routes = await routesOf(
    tx,
    newest.flatMap(({ hex }) => callsignOf(hex) ?? []),
    now,
  );
  const watchlist = await readWatchlist(tx);
  const isWanted = wantedBy(watchlist);

  return [...airframes].flatMap(([hex, airframe]) => {
    const [before, callsign] = [known.get(hex), callsignOf(hex)];
    const route = routes.get(callsign ?? '') ?? [];
    const awaitsTakeOff = watchlist.takeOffs.includes(airframe.registration ?? '');
    const step = follow(before, byHex.get(hex) ?? [], { airframe, route, awaitsTakeOff });
    if (!step) return [];
    const { track, heardBy, flights } = step;
    return {
      before,
      after: { ...airframe, isWanted: isWanted(airframe, callsign), heardBy, track },
      flights,
    };
  });
}

async function stepSilent(tx: Db, heard: Heard[], now: Date): Promise<Step[]> {
  const silent = await readTracks(
    tx,
    sql`is_on_final and hex <> all (${[...new Set(heard.map(({ hex }) => hex))]})`,
  );
  return silent.flatMap((before) => {
    const track = settle(before.track, +now);
    return track.flight && track !== before.track
      ? { before, after: { ...before, track }, flights: [track.flight] }
      : [];
  });
}

/** Whether a member may want to hear of it before the next scan. */
const isNews = ({ before, after, flights }: Step) =>
  (after.isWanted || divertedFrom(after.track) !== undefined) &&
  (before?.track.bound?.airport !== after.track.bound?.airport || flights.length > 0);

async function keepLegs(tx: Db, steps: Step[]) {
  const legs = steps.flatMap(({ after, flights }) =>
    legsOf(after, flights).map((leg) => ({ ...leg, owner: after.isState ? ('state' as const) : undefined })),
  );
  if (legs.length === 0) return;
  await storeLegs(tx, legs);
  await nameFlights(
    tx,
    legs.map(({ registration }) => registrationKey(registration)),
  );
}

/** One round: reads the feed and the members' receivers, moves the tracks on and keeps the legs that come of it. */
export async function followAircraft({ db, clock, use }: Context) {
  const feed = use(aircraftFeed);
  const nothing: Sweep = { reports: [], problems: [] };
  const { reports, problems } =
    (await feed
      ?.sweep(clock.now())
      .catch((error: unknown) => ({ ...nothing, problems: [describeFailure(error)] }))) ?? nothing;
  const now = clock.now();
  // A position from the future would shut out all true ones until then.
  const fed = reports.filter(({ fix }) => fix.time <= +now + MINUTE_MS);
  return db.transaction().execute(async (tx) => {
    const heard = await gather(tx, fed, feed?.listsAll ?? false, now);
    const steps = [...(await stepHeard(tx, heard, now)), ...(await stepSilent(tx, heard, now))];
    if (steps.length > 0)
      await saveTracks(
        tx,
        steps.map(({ after }) => after),
      );
    await keepLegs(tx, steps);
    return { problems, hasNews: steps.some(isNews) };
  });
}

import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { fenceTopic, skyChanged } from '@spotter/domain/fence/broadcasts';
import { isNews, type Sky } from '@spotter/domain/fence/sky';
import { agreeOn } from '@spotter/domain/positions/agreement';
import type { Report } from '@spotter/domain/positions/report';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { sql } from 'kysely';
import { publish } from '../../core/broadcast.ts';
import type { Context } from '../../core/context.ts';
import { repeat } from '../../core/queue/repeat.ts';
import { aircraftFeed, type Heard } from '../positions/index.ts';
import { latestHearings } from '../receivers/index.ts';
import { aircraftAround } from './sky.ts';

/** How soon a push is passed on, and so the most broadcasts that an airport gets. */
const ROUND_MS = 250;
/** For the operator's receiver, for what the tracks bring, and for a fence that opens. */
const SWEEP_MS = 2000;

const openFences = ({ db, clock }: Context) =>
  db
    .selectFrom('private.fences')
    .select(['airport', sql<Sky | null>`sky`.as('sky')])
    .where('openUntil', '>', clock.now().toISOString())
    .execute();

/** A rationed feed is left to its planner, and reaches the fence through the tracks. */
export async function sweepOwnReceiver({ use, clock }: Context) {
  const feed = use(aircraftFeed);
  if (!feed?.listsAll) return [];
  const { reports } = await feed.sweep(clock.now());
  return reports.filter(({ fix }) => fix.time <= +clock.now() + MINUTE_MS);
}

/** What the members' receivers agree on and the operator's hears, which comes last and so counts. */
async function hear({ db, clock, settings }: Context, own: Report[]): Promise<Heard[]> {
  const members = settings.ADSB ? await latestHearings(db, +clock.now()) : [];
  const { agreed, doubted } = agreeOn([{ voice: null, listsAll: true, reports: own }, ...members]);
  const flagged = members.flatMap(({ reports }) =>
    reports.filter((each) => each.isPrivate && !doubted.has(each)),
  );
  return [
    ...[...agreed, ...flagged].map((report) => ({ ...report, heardBy: 'member' as const })),
    ...own.map((report) => ({ ...report, heardBy: 'feed' as const })),
  ];
}

/** One round: each open fence whose sky has changed is told. `own` is what the operator's receiver hears. */
export async function showSkies(context: Context, own: Report[] = []) {
  const fences = await openFences(context);
  if (fences.length === 0) return;
  const heard = await hear(context, own);
  for (const fence of fences) {
    const airport = regionalAirport(fence.airport);
    const aircraft = airport ? await aircraftAround(context, airport, heard) : [];
    if (fence.sky && !isNews(fence.sky.aircraft, aircraft)) continue;
    const sky = { aircraft };
    await context.db.transaction().execute(async (tx) => {
      await tx
        .updateTable('private.fences')
        .set({ sky: JSON.stringify(sky) })
        .where('airport', '=', fence.airport)
        .execute();
      await publish(tx, fenceTopic(fence.airport), skyChanged, sky);
    });
  }
}

async function lastPushAt({ db }: Context) {
  const last = await db
    .selectFrom('receivers')
    .select((eb) => eb.fn.max('heardAt').as('at'))
    .executeTakeFirst();
  return last?.at;
}

/** Runs beside the queue, whose jobs come by the minute. With no fence open it costs one query every two seconds. */
export function serveFences(
  context: Context,
  sweep: (context: Context, airports: string[]) => Promise<Report[]> = sweepOwnReceiver,
) {
  const { log } = context;
  let own: Report[] = [];
  let [isOpen, isDue] = [false, false];
  let pushedAt: unknown;

  async function listen() {
    const airports = (await openFences(context)).map(({ airport }) => airport);
    [isOpen, isDue] = [airports.length > 0, true];
    // The scan reports a receiver that is down.
    own = isOpen
      ? await sweep(context, airports).catch((err: unknown) => (log.debug({ err }, 'A sweep failed'), []))
      : [];
    isDue = true;
  }

  async function show() {
    if (!isOpen) return;
    const latest = await lastPushAt(context);
    if (!isDue && latest === pushedAt) return;
    [pushedAt, isDue] = [latest, false];
    await showSkies(context, own);
  }

  const warn = (err: unknown) => log.warn({ err }, 'The fences could not be served');
  const loops = [repeat(SWEEP_MS, listen, warn), repeat(ROUND_MS, show, warn)];
  return { stop: () => Promise.all(loops.map((loop) => loop.stop())) };
}

import { toBoardRows } from '@spotter/domain/sightings/board-row';
import { scanFinished } from '@spotter/domain/sightings/broadcasts';
import { scanWindow } from '@spotter/domain/sightings/day';
import type { FlightRecord } from '@spotter/domain/sightings/flight-record';
import type { BoardRow } from '@spotter/domain/sightings/movement';
import { daysAfter } from '@spotter/domain/time/days-after';
import { paced, slicesOf } from '@spotter/domain/time/paced';
import { addSeconds } from 'date-fns/addSeconds';
import { publish } from '../../core/broadcast.ts';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { enqueue } from '../../core/queue/job.ts';
import { describeFailure } from '../../services/flights/failure.ts';
import type { BoardRequest, FlightSource } from '../../services/flights/source.ts';
import { receiversAlone } from '../positions/jobs.ts';
import { claimTurn, readScanState, recordHealth, wasHeard, type Reading } from './health.ts';
import { refreshHighlights } from './highlights.ts';
import { scanJob } from './queue.ts';
import { reportSilence } from './silence.ts';
import { flightSources } from './sources.ts';
import { lockMovements, storeBoard } from './store.ts';

/** The providers' terms allow no longer. */
const KEPT_DAYS = 7;
const FLIGHTS_PER_SLICE = 200;

async function scannedAirports({ db, settings }: Context) {
  if (settings.SCAN_AIRPORTS) return settings.SCAN_AIRPORTS;
  const airports = await db
    .selectFrom('airports')
    .select('code')
    .where('scanned', '=', true)
    .orderBy('size', 'desc')
    .execute();
  return airports.map(({ code }) => code);
}

/** No timetable lists works fields and air bases, so they cost nothing and `SCAN_AIRPORTS` leaves them in. */
async function fieldsWithoutTimetable({ db }: Context) {
  const fields = await db
    .selectFrom('airports')
    .select('code')
    .where('watched', '=', true)
    .where('scanned', '=', false)
    .execute();
  return fields.map(({ code }) => code);
}

async function rowsOf(flights: FlightRecord[], source: FlightSource) {
  const rows: BoardRow[] = [];
  for await (const slice of paced(slicesOf(flights, FLIGHTS_PER_SLICE)))
    rows.push(...toBoardRows(slice, source.name));
  return rows;
}

async function read({ log }: Context, source: FlightSource, request: BoardRequest): Promise<Reading> {
  let rows: BoardRow[] = [];
  try {
    const { flights, problems = [], pauseSeconds = 0 } = await source.read(request);
    rows = (await rowsOf(flights, source)).filter((row) => request.airports.includes(row.airport));
    if (problems.length > 0)
      log.warn({ source: source.name, problems: problems.slice(0, 5) }, 'A flight source had problems');
    const succeeded = rows.length > 0 || problems.length === 0;
    return { source, rows, problems, succeeded, pausedUntil: addSeconds(request.now, pauseSeconds) };
  } catch (err) {
    log.warn({ err, source: source.name }, 'A flight source failed');
    return { source, rows, problems: [describeFailure(err)], succeeded: false, pausedUntil: request.now };
  }
}

async function store(tx: Db, readings: Reading[], sources: FlightSource[], now: Date) {
  await lockMovements(tx);
  for (const reading of readings) {
    await storeBoard(tx, reading.rows, now);
    await recordHealth(tx, reading, now);
  }
  await tx
    .deleteFrom('sightings')
    .where('expectedAt', '<', daysAfter(now, -KEPT_DAYS).toISOString())
    .execute();

  await refreshHighlights(tx, now);
  await tx
    .updateTable('scanState')
    .set({
      sources: JSON.stringify(sources.map(({ name, kind }) => ({ name, kind }))),
      scannedAt: readings.some(wasHeard) ? now.toISOString() : undefined,
    })
    .execute();
  await reportSilence(tx);
  await publish(tx, 'community', scanFinished, {});
}

async function scan(context: Context, sources: FlightSource[]) {
  const now = context.clock.now();
  const request = { airports: await scannedAirports(context), now, ...scanWindow(now) };
  const withFields = {
    ...request,
    airports: [...request.airports, ...(await fieldsWithoutTimetable(context))],
  };
  const readings = await Promise.all(
    sources.map((source) => read(context, source, source.kind === 'timetable' ? request : withFields)),
  );
  await context.db.transaction().execute((tx) => store(tx, readings, context.use(flightSources), now));
}

async function adsbSourcesDue(context: Context) {
  const live = [
    ...context.use(flightSources).filter(({ kind }) => kind === 'live'),
    ...(await receiversAlone(context)),
  ];
  const turns = await Promise.all(live.map(({ name }) => claimTurn(context.db, name, context.clock.now())));
  return live.filter((_, index) => turns[index]);
}

/** Reads every source and refreshes Today. A source that fails is noted in its health and withdraws nothing. */
export async function scanFlights(context: Context) {
  const timetables = context.use(flightSources).filter(({ kind }) => kind === 'timetable');
  await scan(context, [...timetables, ...(await adsbSourcesDue(context))]);
}

/** For the minutes between scans: reads the live sources whose quota allows it, if there are any. */
export async function scanAdsbFlights(context: Context) {
  const due = await adsbSourcesDue(context);
  if (due.length > 0) await scan(context, due);
}

/** Reads a source that builds on what the others have brought, if its pause is over. */
export async function scanDerived(context: Context, source: FlightSource) {
  if (await claimTurn(context.db, source.name, context.clock.now())) await scan(context, [source]);
}

/** At start-up, so that an operator who has just set up a source need not wait for the full hour. */
export async function scanNewSources({ db, use, settings }: Context) {
  await db
    .updateTable('scanState')
    .set({ airports: settings.SCAN_AIRPORTS ?? null })
    .execute();
  const namesOf = (sources: { name: string }[]) => sources.map(({ name }) => name).join();
  if (namesOf((await readScanState(db)).sources) !== namesOf(use(flightSources)))
    await enqueue(db, scanJob, {});
}

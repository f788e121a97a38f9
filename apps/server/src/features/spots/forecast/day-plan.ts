import { tz } from '@date-fns/tz';
import { ApiError } from '@spotter/domain/api/errors';
import { scanHorizon } from '@spotter/domain/sightings/day';
import { advise } from '@spotter/domain/spots/forecast/advise';
import { PLAN_DAYS_AHEAD, type DayPlan } from '@spotter/domain/spots/forecast/day-plan';
import { daylightAround } from '@spotter/domain/spots/forecast/light';
import { spellsOfDay } from '@spotter/domain/spots/forecast/spells';
import { stintsBetween } from '@spotter/domain/spots/forecast/stints';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subMinutes } from 'date-fns/subMinutes';
import type { Scope } from '../../../core/http/implement.ts';
import { isHighlight, readScanState, selectSightings, toSightings } from '../../sightings/index.ts';
import { loadAirfield } from './airfield.ts';
import { usualArrivals } from './usual.ts';

const MAX_ENTRIES = 100;
/** A flight that is due may be late without any source knowing. */
const GRACE_MINUTES = 15;

async function comingHighlights(scope: Scope, airport: string, dayStart: Date) {
  const from = Math.max(+dayStart, +subMinutes(scope.now, GRACE_MINUTES));
  const rows = await selectSightings(scope.db)
    .where('sightings.airport', '=', airport)
    .where('expectedAt', '>=', new Date(from).toISOString())
    .where('expectedAt', '<', new Date(+addDays(dayStart, 1)).toISOString())
    .where('sightings.status', 'in', ['scheduled', 'airborne'])
    .where(isHighlight)
    .orderBy('expectedAt')
    .limit(MAX_ENTRIES)
    .execute();
  return toSightings(scope, rows);
}

/** Every timetable is read to the scan's horizon, and some reach further. A tip for next week is none of theirs. */
async function flightsKnownUntil({ db }: Scope, airport: string) {
  const { scannedAt, sources } = await readScanState(db);
  if (!scannedAt || !sources.some(({ kind }) => kind === 'timetable')) return null;
  const horizon = scanHorizon(new Date(scannedAt)).toISOString();
  const last = await db
    .selectFrom('sightings')
    .select('expectedAt')
    .where('airport', '=', airport)
    .where('inferred', '=', false)
    .where('expectedAt', '>', horizon)
    .orderBy('expectedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.expectedAt ?? horizon;
}

export async function planDay(scope: Scope, airport: string, wantedDay?: string): Promise<DayPlan> {
  const { now } = scope;
  const airfield = await loadAirfield(scope, airport);
  const local = { in: tz(airfield.timeZone) };
  const day = wantedDay ?? formatISO(now, { ...local, representation: 'date' });
  const dayStart = parseISO(day, local);
  // One day more on either side, for a device whose calendar is ahead of the airport's or behind it.
  const daysAhead = differenceInCalendarDays(dayStart, now, local);
  if (!(daysAhead >= -1 && daysAhead <= PLAN_DAYS_AHEAD + 1))
    throw new ApiError('invalid_input', `A plan reaches ${PLAN_DAYS_AHEAD} days ahead.`, {
      day: 'out of reach',
    });

  const daylight = daylightAround(addHours(dayStart, 12), airfield);
  return {
    airport,
    day,
    timeZone: airfield.timeZone,
    madeAt: now.toISOString(),
    daylight,
    spells: daylight ? spellsOfDay(airfield, daylight, +now) : [],
    usual: (await usualArrivals(scope, airport, airfield.timeZone, [day])).flat(),
    stints: daylight
      ? stintsBetween(airfield, Math.max(+now, Date.parse(daylight.from)), Date.parse(daylight.to))
      : [],
    flightsKnownUntil: await flightsKnownUntil(scope, airport),
    entries: (await comingHighlights(scope, airport, dayStart)).map((sighting) => {
      const advice = advise(airfield, sighting.direction, new Date(sighting.expectedAt));
      return { sighting, advice: { ...advice, spots: advice.spots.slice(0, 1) } };
    }),
  };
}

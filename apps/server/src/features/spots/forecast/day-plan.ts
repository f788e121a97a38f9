import { TZDate } from '@date-fns/tz';
import { advise } from '@spotter/domain/spots/forecast/advise';
import type { DayPlan } from '@spotter/domain/spots/forecast/day-plan';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { subMinutes } from 'date-fns/subMinutes';
import type { Scope } from '../../../core/http/implement.ts';
import { isHighlight, selectSightings, toSightings } from '../../sightings/index.ts';
import { loadAirfield } from './airfield.ts';

const MAX_ENTRIES = 100;
/** A flight that is due may be late without any source knowing. */
const GRACE_MINUTES = 15;

export async function planDay(scope: Scope, airport: string): Promise<DayPlan> {
  const { db, now } = scope;
  const airfield = await loadAirfield(scope, airport);
  const endOfTomorrow = new Date(addDays(startOfDay(new TZDate(now, airfield.timeZone)), 2));
  const rows = await selectSightings(db)
    .where('sightings.airport', '=', airport)
    .where('expectedAt', '>=', subMinutes(now, GRACE_MINUTES).toISOString())
    .where('expectedAt', '<', endOfTomorrow.toISOString())
    .where('sightings.status', 'in', ['scheduled', 'airborne'])
    .where(isHighlight)
    .orderBy('expectedAt')
    .limit(MAX_ENTRIES)
    .execute();
  const entries = (await toSightings(scope, rows)).map((sighting) => {
    const advice = advise(airfield, sighting.direction, new Date(sighting.expectedAt));
    return { sighting, advice: { ...advice, spots: advice.spots.slice(0, 1) } };
  });
  return { airport, timeZone: airfield.timeZone, madeAt: now.toISOString(), entries };
}

import { MINUTE_MS } from '../time/units.ts';
import type { Departure, Departures } from './departures.ts';
import { closeness, type Arrival } from './precedents.ts';

/** One way in which an aircraft may go on. */
export interface NextLeg {
  departure: Departure;
  takeOff: number;
  landing: number;
  chance: number;
}

/** The weight of something that no precedent shows. */
const SURPRISE = { away: 0.15, atBase: 1 };
/** What is left of a departure's votes. */
const DOUBT = { taken: 0.05, notLastWeek: 0.25 };
/** A base gives a flight to another aircraft before it lets it wait. Elsewhere the flight has to. */
const PATIENCE_MS = { tooLate: 25 * MINUTE_MS, overdueAtBase: 30 * MINUTE_MS, overdueAway: 60 * MINUTE_MS };
const ABOUT_TO_LEAVE_MS = 10 * MINUTE_MS;
const FAINTEST_CHANCE = 0.004;

/** The legs that may follow an arrival, given that none had begun by `stillThere`. Their chances leave room for none. */
export function nextLegs(departures: Departures, arrival: Arrival, stillThere: number) {
  const votes = departures.votesAfter(arrival);
  const { leg, atBase } = arrival;
  const ready = arrival.landing + departures.turnaround(arrival.route);
  const options: NextLeg[] = [];
  let total = atBase ? SURPRISE.atBase : SURPRISE.away;
  for (const [departure, weight] of votes) {
    const { takenBy, ranLastWeek, flight, time, route } = departure;
    let chance = weight;
    let takeOff = Math.max(time, ready);
    if (takenBy && takenBy.registration !== leg.registration) chance *= DOUBT.taken;
    if (!ranLastWeek && flight !== null) chance *= DOUBT.notLastWeek;
    if (atBase) chance *= closeness(takeOff - time, PATIENCE_MS.tooLate);
    if (takeOff < stillThere) {
      chance *= closeness(stillThere - takeOff, atBase ? PATIENCE_MS.overdueAtBase : PATIENCE_MS.overdueAway);
      takeOff = stillThere + ABOUT_TO_LEAVE_MS;
    }
    total += chance;
    const duration = departures.duration(route, leg);
    if (duration !== null) options.push({ departure, takeOff, landing: takeOff + duration, chance });
  }
  for (const option of options) option.chance /= total;
  return options.filter(({ chance }) => chance >= FAINTEST_CHANCE);
}

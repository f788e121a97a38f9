import { airportByCode } from '@spotter/domain/aircraft/airports';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { provide } from '../core/context.ts';
import { aircraftFeed } from '../features/positions/jobs.ts';
import { readAircraftJson } from '../services/flights/aircraft-json.ts';
import { flightPath, standingAt } from '../services/flights/simulated/flight-path.ts';

/** An aircraft's row at any time, from the stand to the stand. `landing` is a time in UTC on 6 February 2027. */
export function flying(identity: object, from: string, to: string, landing: string, windFrom = 250) {
  const [origin, goal] = [airportByCode(from), airportByCode(to)];
  if (!origin || !goal) throw new Error('No such airport.');
  const time = Date.parse(`2027-02-06T${landing}:00Z`);
  const path = flightPath({ from: origin, to: goal, landing: time, windFrom });
  return (now: number) => ({
    ...identity,
    ...(path.at(now) ?? standingAt(now > time - MINUTE_MS ? goal : origin)),
  });
}

/** An own receiver that hears the aircraft that a test has put in its list. */
export function fakeReceiver() {
  const aircraft: ((now: number) => object | undefined)[] = [];
  const sweep = async (now: Date) => ({
    reports: readAircraftJson({ now: +now, ac: aircraft.map((at) => at(+now)) }).reports,
    problems: [],
  });
  return { aircraft, service: provide(aircraftFeed, { name: 'receiver', listsAll: true, sweep }) };
}

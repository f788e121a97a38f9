import { readFile, stat } from 'node:fs/promises';
import { readFlightFile } from '@spotter/domain/sightings/flight-file';
import { PLAN_DAYS_AHEAD } from '@spotter/domain/spots/forecast/day-plan';
import { TABLE_LIMITS } from '@spotter/domain/table/table-error';
import { daysAfter } from '@spotter/domain/time/days-after';
import { withinWindow, type FlightSource } from './source.ts';

export async function readFlightsAt(path: string, now: Date, timeZone?: string) {
  const { size } = await stat(path);
  if (size > TABLE_LIMITS.bytes)
    throw new Error(`The file is larger than ${TABLE_LIMITS.bytes / 2 ** 20} MB.`);
  return readFlightFile(await readFile(path), now, timeZone);
}

/** Read anew at each scan, so another program can keep it up to date. It costs nothing to read as far as a day plan reaches. */
export const flightFile = (path: string, timeZone?: string): FlightSource => ({
  name: 'file',
  kind: 'timetable',
  async read(request) {
    const { flights, problems } = await readFlightsAt(path, request.now, timeZone);
    return {
      flights: withinWindow(flights, { ...request, to: daysAfter(request.now, PLAN_DAYS_AHEAD + 1) }),
      problems,
    };
  },
});

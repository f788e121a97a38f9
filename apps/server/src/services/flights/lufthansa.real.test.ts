import { readFileSync } from 'node:fs';
import { toBoardRows } from '@spotter/domain/sightings/board-row';
import { berlinClockOf } from '@spotter/domain/time/berlin';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { startLufthansa } from '../../testing/lufthansa.ts';

const { data: flat } = Papa.parse(
  readFileSync('../shared/data/traffic/lufthansa-flightstatus-FRA-2024-09-24.flattened.csv', 'utf8'),
  { header: true, skipEmptyLines: true },
);

/** The recording joins the keys of nested objects with underscores. */
function nest(row) {
  const nested = {};
  for (const [title, value] of Object.entries(row).filter(([, value]) => value)) {
    const path = title.split('_');
    path.slice(0, -1).reduce((parent, key) => (parent[key] ??= {}), nested)[path.at(-1)] = value;
  }
  return nested;
}

test('no departure of a real day at Frankfurt is lost or misread', async () => {
  using vendor = await startLufthansa(flat.map(nest));
  const { flights, problems } = await vendor.read(['FRA'], '2024-09-24T01:00:00Z');
  const rows = toBoardRows(flights, 'lufthansa').filter(({ direction }) => direction === 'dep');
  // The adapter reads UTC, so the local time is an independent witness.
  const read = rows.map(
    (row) => `${berlinClockOf(row.scheduledAt).slice(0, 16)} ${row.farAirport} ${row.registrationKey ?? ''}`,
  );
  const recorded = flat
    .filter((row) => row.Departure_ScheduledTimeLocal_DateTime >= '2024-09-24')
    .map(
      (row) =>
        `${row.Departure_ScheduledTimeLocal_DateTime} ${row.Arrival_AirportCode} ${row.Equipment_AircraftRegistration}`,
    );
  expect(problems).toEqual([]);
  expect(read.sort()).toEqual(recorded.sort());
  expect(rows.filter(({ status }) => status === 'cancelled')).toHaveLength(12);
  expect(rows.filter((row) => !row.typeFamily && !row.typeIcao).map((row) => row.typeName)).toEqual([]);
});

test("requests follow Lufthansa's description", async () => {
  const description = readFileSync('../shared/api-specs/lufthansa.openapi.yml', 'utf8');
  using vendor = await startLufthansa([]);
  await vendor.read(['FRA'], '2027-02-06T12:00:00Z');
  const [token, ...boards] = vendor.requests.map(({ url }) => new URL(url).pathname);
  expect(description).toContain(`tokenUrl: https://api.lufthansa.com/v1${token}`);
  expect(boards).toHaveLength(8);
  for (const path of boards)
    expect(description).toContain(
      `  ${path.replace(/FRA\/[\d-]{10}T\d\d:\d\d$/, '{airportCode}/{fromDateTime}')}:`,
    );
});

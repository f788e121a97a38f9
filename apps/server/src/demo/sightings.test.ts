import { hasPassed } from '@spotter/domain/sightings/timing';
import { afterAll, expect, test } from 'vitest';
import { scanFlights } from '../features/sightings/jobs.ts';
import { MAIN_AIRPORTS } from '../services/flights/simulated/network.ts';
import { startTestServer } from '../testing/server.ts';
import { seedSightings } from './sightings.ts';

// The night in which the clocks go forward lies within the day that is scanned.
const server = await startTestServer({ now: '2027-03-27T09:10:00Z', settings: { DEMO: '1' } });
afterAll(server.stop);
const member = await server.member();
await seedSightings(server.context);

test('the demo opens with flights at every focus airport, delays, swaps and aircraft in the air', async () => {
  const focus = await server.db.selectFrom('airports').select('code').where('focus', '=', true).execute();
  const flights = await server.db.selectFrom('sightings').selectAll().execute();
  expect(flights.map(({ airport }) => airport)).toEqual(
    expect.arrayContaining(focus.map(({ code }) => code)),
  );
  for (const field of ['estimatedAt', 'previousRegistration', 'position'])
    expect(flights.some((each) => each[field])).toBe(true);
  expect(flights.map(({ airport, typeIcao }) => `${airport} ${typeIcao}`)).toEqual(
    expect.arrayContaining(['FRA B748', 'MUC A388', 'ZRH A388']),
  );
  expect(flights.filter(({ inferred, source }) => inferred && source === 'demo-positions')).toEqual([]);
});

test('it shows an arrival with no route, and a diversion at both its airports', async () => {
  const flights = await server.db
    .selectFrom('sightings')
    .selectAll()
    .where('source', '=', 'demo-receiver')
    .execute();
  expect(flights).toContainEqual(
    expect.objectContaining({ status: 'airborne', reason: { kind: 'descending' } }),
  );
  const { registration, divertedFrom } = flights.find((each) => each.divertedFrom);
  expect(flights).toContainEqual(
    expect.objectContaining({ registration, airport: divertedFrom, status: 'diverted' }),
  );
});

test('some liveries are announced and then swapped away, so that an alert can be taken back', async () => {
  const swappedAway = await server.db
    .selectFrom('sightings')
    .innerJoin('liveries', 'liveries.registration', 'sightings.previousRegistration')
    .select('sightings.id')
    .execute();
  expect(swappedAway).not.toEqual([]);
});

test('no aircraft lands twice within an hour', async () => {
  const arrivals = await server.db
    .selectFrom('sightings')
    .selectAll()
    .where('direction', '=', 'arr')
    .where('status', '!=', 'diverted')
    .orderBy('scheduledAt')
    .execute();
  const tooSoon = [...Map.groupBy(arrivals, ({ registration }) => registration).values()].flatMap((visits) =>
    visits.filter(
      (visit, index) =>
        Date.parse(visit.scheduledAt) - Date.parse(visits[index - 1]?.scheduledAt) < 3_600_000,
    ),
  );
  expect(tooSoon.map(({ registration, scheduledAt }) => `${registration} ${scheduledAt}`)).toEqual([]);
});

test('at every hour, each main airport expects a livery within the lead of a new rule', async () => {
  for (let hour = 0; hour < 24; hour++) {
    server.clock.advance({ hours: 1 });
    await scanFlights(server.context);
    const now = +server.clock.now();
    const { highlights } = await member.api('GET /today');
    const due = highlights.filter(
      (each) =>
        each.livery && !hasPassed(each, now + 600_000) && Date.parse(each.expectedAt) <= now + 4 * 3_600_000,
    );
    expect(
      MAIN_AIRPORTS.filter((code) => !due.some(({ airport }) => airport === code)),
      `after ${hour} hours`,
    ).toEqual([]);
  }
});

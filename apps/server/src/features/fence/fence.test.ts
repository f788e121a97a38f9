import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { readAircraftJson } from '../../services/flights/aircraft-json.ts';
import { fakeTimetable, flight, startFlightVendor } from '../../testing/flights.ts';
import { approvedReceiver } from '../../testing/receivers.ts';
import { startTestServer } from '../../testing/server.ts';
import { flying } from '../../testing/sky.ts';
import { showSkies } from './jobs.ts';

const timetable = fakeTimetable([flight('LH1', '2027-02-06T11:20:00Z', { registration: 'D-AIZA' })]);
const server = await startTestServer({ services: timetable.services });
afterAll(server.stop);
const { db, clock, context } = server;
const member = await server.member();
const params = { airport: 'FRA' };
const [first, second, third] = await Promise.all([1, 2, 3].map(() => approvedReceiver(context, server.url)));

beforeEach(async () => {
  clock.set('2027-02-06T11:00:00Z');
  await sql`truncate private.fences, private.tracks, private.receiver_pushes, private.hidden_aircraft`.execute(
    db,
  );
  await db.updateTable('private.positionState').set({ heardUntil: null }).execute();
  await member.api('GET /airports/:airport/sky', { params });
  await server.takeBroadcasts();
});

const RETRO = { hex: '440000', flight: 'AUA201', r: 'OE-LBO', t: 'A320' };
const onFinal = (identity = {}) => flying({ ...RETRO, ...identity }, 'VIE', 'FRA', '11:02')(+clock.now());

async function told(own = []) {
  await showSkies(context, readAircraftJson({ now: +clock.now(), ac: own }).reports);
  const broadcasts = await server.takeBroadcasts();
  return broadcasts.filter(({ topic }) => topic === 'fence:FRA').map(({ payload }) => payload.aircraft);
}

test('a push reaches the fence once, with runway, time and livery, and nothing of the receiver', async () => {
  await first.push(onFinal());
  const [[aircraft]] = await told();
  expect(aircraft).toMatchObject({ registration: 'OE-LBO', source: 'receiver', livery: expect.any(String) });
  expect(aircraft.movement).toMatchObject({ direction: 'arr', runway: expect.stringMatching(/^25/) });
  expect(Math.abs(Date.parse(aircraft.movement.at) - Date.parse('2027-02-06T11:02:00Z'))).toBeLessThan(
    15_000,
  );
  expect(JSON.stringify(aircraft)).not.toMatch(/[0-9a-f]{8}-/);
  expect(await told()).toEqual([]);
  expect((await member.api('GET /airports/:airport/sky', { params })).aircraft).toEqual([aircraft]);
});

test('an aircraft goes when its receiver falls silent, and broadcasts end when nobody looks', async () => {
  await first.push(onFinal());
  await told();
  clock.advance({ minutes: 1 });
  expect(await told()).toEqual([[]]);
  clock.advance({ minutes: 3 });
  await first.push(flying(RETRO, 'VIE', 'FRA', '11:06')(+clock.now()));
  expect(await told()).toEqual([]);
});

test('one that falls silent on final stays until it can have been logged', async () => {
  await first.push(onFinal());
  await server.runScheduled('alerts.follow');
  const shownAfter = async (minutes) => {
    clock.advance({ minutes });
    return (await member.api('GET /airports/:airport/sky', { params })).aircraft.length;
  };
  expect([await shownAfter(4), await shownAfter(4)]).toEqual([1, 0]);
});

test("an aircraft that is flagged, or may be somebody's own, is never shown", async () => {
  await db
    .insertInto('private.hiddenAircraft')
    .values({ hex: 'a00002', flaggedAt: clock.now().toISOString() })
    .execute();
  await first.push(
    onFinal({ hex: 'a00001', r: 'N1A', dbFlags: 8 }),
    onFinal({ hex: 'a00002', r: 'N2A' }),
    onFinal({ hex: 'a00003', r: 'N3A', flight: 'N3A', t: 'GLF6' }),
    onFinal({ hex: 'a00004', r: 'N4A' }),
    onFinal(),
  );
  const [aircraft] = await told([onFinal({ hex: 'a00004', r: 'N4A', dbFlags: 4 })]);
  expect(aircraft.map(({ registration }) => registration)).toEqual(['OE-LBO']);
});

test('one receiver cannot invent an aircraft where two others listen', async () => {
  const taxiing = { ...onFinal({ hex: '3c0001', flight: 'DLH1', r: 'D-AIZA' }), alt_baro: 'ground', gs: 5 };
  await first.push(taxiing, onFinal());
  await Promise.all([second.push(taxiing), third.push(taxiing)]);
  expect((await told())[0].map(({ registration }) => registration)).toEqual(['D-AIZA']);
});

test('a fence that opens starts from the tracks, and says what is new to the member', async () => {
  await first.push(onFinal(), onFinal({ hex: '3c0002', flight: 'DLH2', r: 'D-AIZB' }));
  await server.runScheduled('alerts.follow');
  await member.api('POST /logbook/entries', {
    body: { entries: [{ id: randomUUID(), registration: 'D-AIZB', day: '2026-01-01' }] },
  });
  expect((await member.api('GET /airports/:airport/fence', { params })).newForMe).toEqual(['OE-LBO']);
});

test('with no positions it has the timetable and its age', async () => {
  await server.runScheduled('sightings.scan');
  clock.advance({ minutes: 12 });
  const { flights, timetableAt } = await member.api('GET /airports/:airport/fence', { params });
  expect(flights.map(({ flightNo }) => flightNo)).toContain('LH1');
  expect(timetableAt).toBe('2027-02-06T11:00:00.000Z');
});

test('it is for members, and for airports of the region', async () => {
  for (const key of ['GET /airports/:airport/sky', 'GET /airports/:airport/fence'] as const) {
    await expect(server.signedOut.api(key, { params })).rejects.toMatchObject({ code: 'unauthorized' });
    await expect(member.api(key, { params: { airport: 'JFK' } })).rejects.toMatchObject({
      code: 'not_found',
    });
  }
  await expect(
    member.direct((own) => own.selectFrom('private.fences').selectAll().execute()),
  ).rejects.toThrow(/permission denied/);
});

test('adsb.lol is asked for an attended fence at most every five minutes, and not for a map', async () => {
  using vendor = await startFlightVendor(({ pathname }) => {
    const now = +keyless.clock.now();
    const ac = pathname.startsWith('/v2/point/50.') ? [flying(RETRO, 'VIE', 'FRA', '11:14')(now)] : [];
    return Response.json({ now, ac });
  });
  await using keyless = await startTestServer({ settings: { ADSB_LOL_URL: vendor.url } });
  await keyless.db.deleteFrom('liveries').execute();
  const { api } = await keyless.member();
  async function callsWithin(minutes, key) {
    for (let minute = 0; minute < minutes; minute++) {
      await api(key, { params });
      await keyless.runScheduled('alerts.follow');
      keyless.clock.advance({ minutes: 1 });
    }
    return vendor.requests.filter(({ url }) => url.includes('/point/')).length;
  }
  expect(await callsWithin(2, 'GET /airports/:airport/sky')).toBe(0);
  expect(await callsWithin(9, 'GET /airports/:airport/fence')).toBe(2);
  expect((await api('GET /airports/:airport/sky', { params })).aircraft).toMatchObject([
    { registration: 'OE-LBO', source: 'adsb.lol', seenAt: '2027-02-06T11:07:00.000Z' },
  ]);
});

import { afterAll, beforeEach, expect, test } from 'vitest';
import { fakeTimetable, flight } from '../../testing/flights.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';
import { scanFlights, scanNewSources } from './jobs.ts';

const board = fakeTimetable();
const server = await startTestServer({ services: board.services });
afterAll(server.stop);
const [member, admin] = await Promise.all([server.member(), server.member({ role: 'admin' })]);

/** On the Berlin clock. */
const at = (time: string, day = '06') => `2027-02-${day}T${time}:00+01:00`;
const RETRO = { registration: 'oelbo' };
const A380 = { registration: 'A6-EUA', type: 'Airbus A380-800' };

async function scanAt(time: string, flights: Parameters<typeof board.show>[0], day?: string) {
  server.clock.set(at(time, day));
  board.show(flights);
  await scanFlights(server.context);
}
const today = async () => (await member.api('GET /today')).highlights.map(({ flightNo }) => flightNo);
const stored = () => server.db.selectFrom('sightings').selectAll().orderBy('expectedAt').execute();

beforeEach(async () => {
  await server.db.deleteFrom('sightings').execute();
  await server.db.updateTable('scanState').set({ highlightsChosenAt: null }).execute();
});

test('Today lists liveries first, then rare types, each by time, and nothing ordinary', async () => {
  await scanAt('06:00', [
    flight('OS2', at('23:50'), RETRO),
    flight('EK45', at('13:00'), A380),
    flight('LH1', at('08:00')),
    flight('OS1', at('15:00'), RETRO),
    flight('GAF1', at('09:00'), { registration: '54+01', type: 'A400' }),
    flight('CV1', at('14:00'), { type: 'Boeing 747' }),
  ]);
  expect(await today()).toEqual(['OS1', 'OS2', 'GAF1', 'EK45', 'CV1']);
  const { updatedAt, highlights } = await member.api('GET /today');
  expect(new Date(updatedAt)).toEqual(new Date(at('06:00')));
  expect(highlights[0]).toMatchObject({
    registration: 'OE-LBO',
    airlineIcao: 'AUA',
    livery: expect.any(String),
    photo: null,
  });
});

test('however many rare types there are, none takes the place of a livery', async () => {
  const rare = Array.from({ length: 600 }, (_, index) =>
    flight(`EK${index + 1}`, at('13:00'), { type: 'A388' }),
  );
  await scanAt('06:00', [...rare, flight('OS1', at('23:00'), RETRO)]);
  const listed = await today();
  expect([listed.length, listed[0]]).toEqual([600, 'OS1']);
});

test('the preview has each coming aircraft once, where possible at the home airport', async () => {
  await scanAt('06:00', [
    flight('OS1', at('05:00'), RETRO),
    flight('OS2', at('09:00'), { ...RETRO, airport: 'VIE' }),
    flight('OS3', at('15:00'), RETRO),
    flight('EK45', at('08:00'), { ...A380, status: 'cancelled' }),
    flight('EK47', at('13:00'), A380),
  ]);
  const preview = (airport?: string) => member.api('GET /today/preview', { query: { airport } });
  expect(await preview()).toMatchObject({
    liveryCount: 1,
    highlights: [{ flightNo: 'OS2' }, { flightNo: 'EK47' }],
  });
  expect((await preview('FRA')).highlights).toMatchObject([{ flightNo: 'OS3' }, { flightNo: 'EK47' }]);
});

test('each scan adds what has become known, and refreshes times', async () => {
  await scanAt('06:00', [flight('OS1', at('15:00'), RETRO)]);
  const later = [
    flight('OS1', at('15:00'), { ...RETRO, estimatedAt: at('19:00') }),
    flight('OS2', at('16:00'), { ...RETRO, airport: 'VIE' }),
    flight('EK45', at('13:00'), A380),
  ];
  await scanAt('11:00', later);
  expect(await today()).toEqual(['OS2', 'OS1', 'EK45']);
});

test('a type or airline is a highlight where it is seldom seen', async () => {
  const usual = (day: string) =>
    Array.from({ length: 40 }, (_, index) => flight(`LH${index + 1}`, at(`14:${index + 10}`, day)));
  await scanAt('12:00', usual('03'), '03');
  await scanAt('12:00', usual('04'), '04');
  await scanAt('12:00', [
    ...usual('06'),
    flight('LH900', at('15:00'), { type: 'B752' }),
    flight('ET706', at('16:00')),
    flight('NJE1', at('17:00'), { type: 'C68A' }),
  ]);
  expect(await today()).toEqual(['LH900', 'ET706']);
});

test('a scan writes only what changed', async () => {
  await scanAt('06:00', [flight('LH1', at('10:00')), flight('LH2', at('11:00'))]);
  const [same, delayed] = await stored();
  await scanAt('07:00', [
    flight('LH1', at('10:00')),
    flight('LH2', at('11:00'), { estimatedAt: at('11:40') }),
  ]);
  const after = await stored();
  expect(after[0]).toEqual(same);
  expect(after[1]).toMatchObject({
    id: delayed.id,
    expectedAt: '2027-02-06T10:40:00.000Z',
    updatedAt: '2027-02-06T06:00:00.000Z',
  });
});

test('scans at the same moment store each movement once', async () => {
  server.clock.set(at('06:00'));
  board.show([flight('LH1', at('10:00')), flight('LH2', at('11:00'))]);
  await Promise.all([1, 2, 3].map(() => scanFlights(server.context)));
  expect(await stored()).toHaveLength(2);
});

test('a failing source withdraws nothing, and an admin sees why it failed', async () => {
  await scanAt('06:00', [flight('OS1', at('15:00'), RETRO)]);
  await scanAt('12:00', new Error('No route to the vendor'));
  expect(await today()).toEqual(['OS1']);
  expect((await member.api('GET /today')).updatedAt).toBe('2027-02-06T05:00:00.000Z');
  expect(await admin.api('GET /admin/flight-sources')).toMatchObject([
    { name: 'test', succeededAt: '2027-02-06T05:00:00.000Z', problems: ['No route to the vendor'] },
  ]);
});

test('rows expire after seven days', async () => {
  await scanAt('06:00', [flight('LH1', at('10:00'))]);
  await scanAt('09:00', [], '13');
  expect(await stored()).toHaveLength(1);
  await scanAt('11:00', [], '13');
  expect(await stored()).toHaveLength(0);
});

test('odd text in one row costs no flight', async () => {
  await scanAt('06:00', [
    flight('LH1', at('10:00'), { airline: 'Luft\0hansa\ud800', registration: 'N/A', type: '-' }),
  ]);
  expect(await stored()).toMatchObject([{ airlineIcao: 'DLH', registration: null, typeName: null }]);
});

test('`coming` leaves out what has landed or is overdue', async () => {
  await scanAt('10:00', [
    flight('LH1', at('09:45')),
    flight('LH2', at('09:55')),
    flight('LH3', at('10:05'), { status: 'landed' }),
  ]);
  const { items } = await member.api('GET /sightings', { query: { coming: true } });
  expect(items).toMatchObject([{ flightNo: 'LH2' }]);
});

test('the list pages by time and filters', async () => {
  await scanAt('06:00', [
    flight('LH3', at('12:00'), RETRO),
    flight('LH1', at('10:00')),
    flight('LH2', at('11:00'), { direction: 'dep' }),
    flight('LH4', at('09:00'), { airport: 'MUC' }),
  ]);
  const list = (query: object) => member.api('GET /sightings', { query });
  const first = await list({ airport: 'FRA', limit: 2 });
  const rest = await list({ airport: 'FRA', cursor: first.nextCursor });
  expect([...first.items, ...rest.items].map(({ flightNo }) => flightNo)).toEqual(['LH1', 'LH2', 'LH3']);
  expect((await list({ registration: 'oe lbo' })).items).toMatchObject([{ flightNo: 'LH3' }]);
  expect((await list({ direction: 'dep' })).items).toMatchObject([{ flightNo: 'LH2' }]);
});

test("a published photo becomes the aircraft's picture, except for a member whom its author has blocked", async () => {
  const [author, blocked] = await Promise.all([server.member(), server.member()]);
  await author.api('PUT /blocks/:id', { params: { id: blocked.id } });
  await scanAt('06:00', [flight('OS1', at('15:00'), { registration: 'OE-LBZ' })]);
  const postId = await uploadPost(author, { registration: 'OE-LBZ' });
  await server.runJobs();
  const [listed] = (await member.api('GET /today')).highlights;
  expect(listed.photo).toEqual({ baseUrl: expect.any(String), thumbhash: expect.any(String) });
  expect(await member.api('GET /sightings/:id', { params: listed })).toMatchObject({
    photoCredit: { postId, authorName: author.displayName },
  });
  expect(await blocked.api('GET /sightings/:id', { params: listed })).toMatchObject({
    photo: null,
    photoCredit: null,
  });
});

test('an admin can scan now, and a new source is scanned at start-up', async () => {
  server.clock.set(at('06:00'));
  board.show([flight('LH1', at('10:00'))]);
  await admin.api('POST /admin/scan');
  await server.runJobs();
  expect(await stored()).toHaveLength(1);

  board.show([flight('LH2', at('11:00'))]);
  const restart = () => scanNewSources(server.context).then(server.runJobs);
  await restart();
  expect(await stored()).toHaveLength(1);
  await server.db.updateTable('scanState').set({ sources: '[]' }).execute();
  await restart();
  expect(await stored()).toHaveLength(2);
});

test('only members read flights, only admins see health, and nobody writes', async () => {
  await scanAt('06:00', [flight('LH1', at('10:00'))]);
  await expect(server.signedOut.api('GET /today')).rejects.toMatchObject({ code: 'unauthorized' });
  await expect(
    server.signedOut.direct((db) => db.selectFrom('sightings').selectAll().execute()),
  ).rejects.toThrow('denied');
  await expect(member.api('POST /admin/scan')).rejects.toMatchObject({ code: 'forbidden' });
  expect(await member.direct((db) => db.selectFrom('flightSourceHealth').selectAll().execute())).toEqual([]);
  await expect(
    admin.direct((db) => db.updateTable('sightings').set({ status: 'cancelled' }).execute()),
  ).rejects.toThrow('denied');
});

import { randomUUID } from 'node:crypto';
import { ruleInput, ruleKind } from '@spotter/domain/alerts/rule';
import { isNight } from '@spotter/domain/notifications/night';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { historyOf, save, startWatching, visit } from '../../testing/watching.ts';
import { scanNewSources } from '../sightings/jobs.ts';
import { ruleRow } from './rules.ts';

const { server, scan, scanAt, reset } = await startWatching();
afterAll(server.stop);
beforeEach(reset);

const refusalOf = (saving) =>
  saving.then(
    () => 'saved',
    ({ code }) => code,
  );

test('a rule that could never fire is refused with the cause', async () => {
  const lena = await server.member({ premium: true });
  const cases = [
    [{ value: '!' }, 'unknown_registration'],
    [{ value: '*' }, 'unknown_registration'],
    ...['LH400', 'lh 400', 'LH-400', 'DLH400', 'EK412', 'EW123'].map((value) => [{ value }, 'flight_number']),
    ...['EK-412', 'N1', 'HL7644', 'JA8089', 'ZZ336', 'MM62209', 'T-785'].map((value) => [{ value }, 'saved']),
    [{ kind: 'type', value: 'big plane' }, 'unknown_type'],
    [{ airports: ['JFK'] }, 'airport_not_scanned'],
    [{ airports: ['TXL'] }, 'airport_not_scanned'],
    [{ exclude: [{ kind: 'registration', value: 'D-AB*' }] }, 'excludes_itself'],
    [{ kind: 'type', value: 'B748', exclude: [{ kind: 'type', value: 'Boeing 747' }] }, 'excludes_itself'],
    [{ kind: 'livery', specials: [] }, 'invalid_input'],
  ];
  for (const [rule, code] of cases) expect([rule, await refusalOf(save(lena, rule))]).toEqual([rule, code]);
});

test("an airport outside the worker's SCAN_AIRPORTS is refused, and named beside the rules that have it", async () => {
  const lena = await server.member({ homeAirport: 'MUC' });
  await scanNewSources({
    ...server.context,
    settings: { ...server.context.settings, SCAN_AIRPORTS: ['FRA'] },
  });
  expect(await refusalOf(save(lena, { airports: ['FRA', 'MUC'] }))).toBe('airport_not_scanned');
  expect(await refusalOf(save(lena, { airports: ['FRA'] }))).toBe('saved');
  expect((await lena.api('GET /alerts/rules')).unscanned).toEqual(['MUC']);
  await scanNewSources(server.context);
  expect((await lena.api('GET /alerts/rules')).unscanned).toEqual([]);
});

test('the same rule cannot be active twice, however it is spelled or led', async () => {
  const lena = await server.member({ premium: true });
  const first = await save(lena, { airports: ['FRA', 'MUC'] });
  const twin = { value: 'd-abcd', airports: ['MUC', 'FRA'], leadHours: 2 };
  expect(await refusalOf(save(lena, twin))).toBe('duplicate_rule');
  expect(await refusalOf(save(lena, twin, first.id))).toBe('saved');
  expect(await refusalOf(save(lena, { ...twin, wakeMe: true }))).toBe('saved');
  await lena.api('DELETE /alerts/rules/:id/active', { params: first });
  await save(lena, twin);
  expect(await refusalOf(lena.api('PUT /alerts/rules/:id/active', { params: first }))).toBe('duplicate_rule');
});

test('a registration with a star takes all that begin like it', async () => {
  const lena = await server.member();
  expect(
    await save(lena, { value: '10 + *', exclude: [{ kind: 'registration', value: '10+2*' }] }),
  ).toMatchObject({ value: '10+*' });
  await scan(['10+01', '10+27', '15+01', '1001'].map((registration) => visit('06T14:00', { registration })));
  expect(await historyOf(lena)).toMatchObject([{ registration: '10+01' }]);
});

test.each(ruleKind.options)('a rule of the kind %s matches', async (kind) => {
  const lena = await server.member();
  await save(lena, {
    kind,
    value: { livery: '', registration: 'OE-LBO', type: 'A320', airline: 'DLH' }[kind],
  });
  await scan([visit('06T14:00', { registration: 'OE-LBO' })]);
  expect(await historyOf(lena)).toMatchObject([{ rule: kind }]);
});

test('the engine tells exactly what `rule_matches` matches', async () => {
  const some = (...values) => fc.constantFrom(...values);
  const subject = some(
    ...['OE-LBO', 'D-ABCD', 'D-AB*'].map((value) => ({ kind: 'registration', value })),
    ...['A320', 'Boeing 747'].map((value) => ({ kind: 'type', value })),
    { kind: 'airline', value: 'DLH' },
  );
  const anyRule = fc.record({
    subject: fc.oneof(subject, some({ kind: 'livery' })),
    specials: fc.subarray(['full', 'sticker', 'state', 'rare', 'diversion'], { minLength: 1 }),
    airports: fc.subarray(['FRA', 'MUC']),
    direction: some(null, null, 'arr', 'dep'),
    exclude: fc.array(subject, { maxLength: 1 }),
    airline: some(null, 'AUA'),
    newOnly: fc.boolean(),
    skipRegulars: fc.boolean(),
    confirmedOnly: fc.boolean(),
  });
  const anyFlight = fc.record({
    registration: some('OE-LBO', 'D-ABCD', 'D-ABYT', '10+01', null),
    type: some('A320', 'B748'),
    airlineIcao: some('DLH', 'AUA'),
    airport: some('FRA', 'MUC', 'ZRH'),
    direction: some('arr', 'dep'),
    certainty: some('confirmed', 'confirmed', 'likely'),
    divertedFrom: some(undefined, undefined, 'STR'),
  });
  const flights = await fc.sample(anyFlight, { seed: 3, numRuns: 60 });
  await scan(flights.map((flight, index) => visit(`06T14:${String(index).padStart(2, '0')}`, flight)));
  await sql`update sightings set regular = extract(minute from expected_at)::int % 3 = 0`.execute(server.db);
  for (const { subject, ...rule } of await fc.sample(anyRule, { seed: 5, numRuns: 60 })) {
    const { id: userId, api } = await server.member();
    const entries = [{ id: randomUUID(), registration: 'D-ABCD', day: '2020-01-01' }];
    if (rule.newOnly) await api('PUT /logbook/entries', { body: { entries } });
    await server.db
      .insertInto('alertRules')
      .values({ userId, ...ruleRow(ruleInput.parse({ ...rule, ...subject })) })
      .execute();
  }
  await scan([]);

  const pairs = async (query) =>
    (await query.execute(server.db)).rows.map(({ userId, id }) => userId + id).sort();
  const matched = await pairs(sql`
    select user_id, flight.id from alert_rules as rule, private.alert_flights as flight
    where private.rule_matches(rule, airport, flight.direction, keys, marks, registration)
  `);
  expect(matched.length).toBeGreaterThan(100);
  expect(await pairs(sql`select user_id, sighting_id as id from private.alert_deliveries`)).toEqual(matched);
});

test('the app and the database agree on when it is night', async () => {
  const lena = await server.member({ timeZone: 'UTC' });
  const times = ['00:00', '06:59', '07:00', '22:00', '23:59'];
  for (const [nightStart, nightEnd] of [
    ['22:00', '07:00'],
    ['07:00', '22:00'],
    ['00:00', '23:59'],
    ['23:59', '00:00'],
  ]) {
    for (const nightMode of [true, false]) {
      const night = { nightMode, nightStart, nightEnd };
      await server.db.updateTable('notificationSettings').set(night).where('userId', '=', lena.id).execute();
      for (const time of times) {
        server.clock.set(`2027-02-06T${time}:30Z`);
        const { asleep } = await server.db
          .selectFrom('private.recipients')
          .select('asleep')
          .executeTakeFirst();
        expect([night, time, asleep]).toEqual([night, time, isNight(night, time)]);
      }
    }
  }
});

test('a new home rule takes everything special but the regulars, and each switch takes its own', async () => {
  await sql`
    insert into liveries (registration, name, extent) values ('D-AAAA', 'Retro', 'full'), ('D-AAAB', 'Logo', 'sticker'), ('D-AAAC', 'Resident', null)
  `.execute(server.db);
  for (const day of ['01', '03', '05'])
    await scanAt(`${day}T11:00`, [visit(`${day}T14:00`, { registration: 'D-AAAC' })]);
  const home = await server.member({ homeAirport: 'FRA' });
  const members = {};
  for (const special of ['full', 'sticker', 'state', 'rare', 'diversion'])
    await save((members[special] = await server.member()), { kind: 'livery', specials: [special] });
  await scanAt('06T11:00', [
    ...['D-AAAA', 'D-AAAB', 'D-AAAC', '15+01', 'D-ABCD'].map((registration, index) =>
      visit(`06T14:0${index}`, { registration }),
    ),
    visit('06T14:10', { registration: 'UR-82999', type: 'A124' }),
    visit('06T14:20', { registration: 'D-AIZA', divertedFrom: 'MUC' }),
  ]);
  const told = async (member) => (await historyOf(member)).map(({ registration }) => registration).join(' ');
  expect(await told(home)).toBe('D-AAAA D-AAAB 15+01 UR-82999 D-AIZA');
  expect(await Promise.all(Object.values(members).map(told))).toEqual([
    'D-AAAA D-AAAC',
    'D-AAAB',
    '15+01',
    'UR-82999',
    'D-AIZA',
  ]);
});

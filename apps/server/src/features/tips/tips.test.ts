import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { uploadPost } from '../../testing/posts.ts';
import { save, startWatching, visit } from '../../testing/watching.ts';

const { server, pushes, scan, scanAt, reset } = await startWatching();
afterAll(server.stop);

const FRA = { params: { airport: 'FRA' } };
let lena, ben;

async function memberWithPhone(traits) {
  const member = await server.member(traits);
  await pushes.addPhone(member);
  return member;
}

beforeEach(async () => {
  await reset();
  await scan([]);
  [lena, ben] = [await memberWithPhone({ displayName: 'Lena' }), await memberWithPhone()];
});

async function act(member, key, request) {
  const answer = await member.api(key, request);
  await server.runJobs();
  return answer;
}

const ARRIVAL = {
  airport: 'FRA',
  direction: 'arr',
  registration: 'dabcd',
  expectedAt: '2027-02-06T13:00:00Z',
};
const give = (member, more, id = randomUUID()) =>
  act(member, 'PUT /tips/:id', { params: { id }, body: { ...ARRIVAL, ...more } });
const vote = (member, { id }, confirms = true) =>
  act(member, 'PUT /tips/:id/vote', { params: { id }, body: { confirms } });
const withdraw = ({ id }) => act(lena, 'DELETE /tips/:id', { params: { id } });
const read = ({ id }, member = ben) => member.api('GET /tips/:id', { params: { id } });
const follow = (member) => member.api('PUT /channels/:airport/follow', FRA);
const todayOf = async (member) => (await member.api('GET /today')).highlights;
const newcomer = () => memberWithPhone({ createdAt: '2027-02-06T10:00:00Z' });
const refusal = (promise) =>
  promise.then(
    () => 'accepted',
    ({ code }) => code,
  );

describe("a tip reaches another member's phone exactly once", () => {
  const rule = (member) => save(member, { leadHours: 4 });
  const both = (member) => Promise.all([follow(member), rule(member)]);

  test.each([
    ['by the channel', follow, '13:00'],
    ['by a rule', rule, '13:00'],
    ['by both, when the rule is due', both, '13:00'],
    ['by both, when the rule falls due later', both, '18:00'],
  ])('%s', async (_, subscribe, time) => {
    await subscribe(ben);
    await both(lena);
    const expectedAt = `2027-02-06T${time}:00Z`;
    const tip = await give(lena, { expectedAt });
    expect(pushes.take()).toMatchObject([
      { address: `ExpoPushToken[${ben.id}]`, title: expect.stringContaining('D-ABCD') },
    ]);

    const other = await server.member();
    await give(lena, { expectedAt }, tip.id);
    await vote(other, tip);
    await give(other, { expectedAt });
    await scanAt('06T12:00', [visit(`06T${time}`, { flightNo: 'LH1' })]);
    await scanAt('06T15:00');
    expect(pushes.take().filter(({ address }) => address.includes(ben.id))).toEqual([]);
    expect(await read(tip)).toMatchObject({ state: 'taken', confirmations: 1 });
    expect(await server.db.selectFrom('sightings').select('certainty').execute()).toEqual([
      { certainty: 'confirmed' },
    ]);
  });

  test('with the livery, which is why it matters', async () => {
    await follow(ben);
    await give(lena, { registration: 'D-ABYT' });
    expect(pushes.take()).toMatchObject([{ body: 'D-ABYT · 1970s retro · Lufthansa · Boeing 747-8' }]);
  });

  test('days ahead, with its day and its note', async () => {
    await follow(ben);
    const tip = await give(lena, {
      registration: '10+01',
      expectedAt: '2027-02-11T13:00:00Z',
      body: 'Staatsbesuch',
    });
    expect(pushes.take()).toMatchObject([
      {
        title: 'Tipp: 10+01 · Landung in FRA, Do., 11. Feb., 14:00',
        body: 'Staatsbesuch',
        link: `/tip/${tip.id}`,
      },
    ]);
  });
});

test('it enters Today with its author and its confirmations', async () => {
  await vote(ben, await give(lena));
  expect(await todayOf(ben)).toMatchObject([
    { registration: 'D-ABCD', certainty: 'tip', reason: { kind: 'tip', by: 'Lena', confirmations: 1 } },
  ]);
});

test("a new account's tip pushes to nobody until an older one confirms it", async () => {
  await follow(lena);
  await save(ben, { leadHours: 4 });
  const [author, puppet, alias] = [await newcomer(), await newcomer(), await server.member()];
  await sql`update auth.users set email = ${author.email.replace('@', '+2@')} where id = ${alias.id}`.execute(
    server.db,
  );
  const tip = await give(author);
  expect(await refusal(vote(puppet, tip))).toBe('account_too_new');
  expect(await refusal(vote(author, tip))).toBe('own_tip');
  expect(await vote(alias, tip)).toMatchObject({ state: 'held', confirmations: 0 });
  await scan();
  expect(pushes.take()).toEqual([]);
  expect(await todayOf(ben)).toHaveLength(1);

  expect(await vote(await server.member(), tip)).toMatchObject({ state: 'open' });
  expect(pushes.take()).toHaveLength(2);
});

describe('whoever was told hears once that it is off', () => {
  const dispute = async (tip) => {
    for (const member of await server.members(2)) await vote(member, tip, false);
    expect(await read(tip)).toMatchObject({ state: 'disputed' });
  };
  const report = async ({ id }) => {
    for (const member of await server.members(3))
      await act(member, 'POST /reports', { body: { targetType: 'tip', targetId: id, reason: 'spam' } });
    expect(await refusal(read({ id }))).toBe('not_found');
  };

  test.each([
    ['withdrawn', withdraw],
    ['disputed', dispute],
    ['hidden by reports', report],
  ])('%s', async (_, end) => {
    const watcher = await memberWithPhone();
    await Promise.all([follow(ben), follow(watcher), save(watcher, { leadHours: 4 })]);
    const tip = await give(lena);
    pushes.take();
    await end(tip);
    await scan();
    const sent = pushes.take();
    const to = (member) => sent.filter(({ address }) => address.includes(member.id));
    expect(to(ben)).toMatchObject([{ title: expect.stringContaining('Tipp gilt nicht mehr: D-ABCD') }]);
    expect(to(watcher)).toMatchObject([{ alerts: [{ change: 'unlikely' }] }]);
    expect((await ben.api('GET /notifications')).items).toHaveLength(1);
    expect(await todayOf(ben)).toEqual([]);
  });
});

test('what is withdrawn during the night is never pushed, and leaves no flight behind', async () => {
  await Promise.all([follow(ben), save(ben, { leadHours: 4 })]);
  server.clock.set('2027-02-06T23:00:00Z');
  await withdraw(await give(lena, { expectedAt: '2027-02-07T09:00:00Z' }));
  await scanAt('07T07:00');
  await server.runScheduled('notifications.push');
  expect(pushes.take()).toEqual([]);
  expect((await ben.api('GET /sightings')).items).toEqual([]);
});

test('a movement stays while another tip stands for it', async () => {
  const tip = await give(lena);
  await give(ben, { expectedAt: '2027-02-06T13:20:00Z' });
  await withdraw(tip);
  expect(await todayOf(lena)).toMatchObject([
    { status: 'scheduled', expectedAt: '2027-02-06T13:20:00.000Z' },
  ]);
});

test('a new time moves the flight and is told, and the aircraft cannot change', async () => {
  const watcher = await memberWithPhone();
  await Promise.all([follow(ben), save(watcher, { leadHours: 4 })]);
  const { id } = await give(lena);
  pushes.take();
  const edit = (body) => act(lena, 'PATCH /tips/:id', { params: { id }, body });
  await edit({ expectedAt: '2027-02-06T20:00:00Z' });
  expect(
    pushes
      .take()
      .map(({ alerts }) => alerts[0]?.change)
      .sort(),
  ).toEqual(['retimed', undefined]);
  expect((await ben.api('GET /notifications')).items).toMatchObject([
    { title: expect.stringMatching(/neuer Zeit.*21:00/) },
  ]);
  expect(await todayOf(ben)).toMatchObject([{ expectedAt: '2027-02-06T20:00:00.000Z' }]);
  expect(await refusal(edit({ registration: 'D-ABYT' }))).toBe('tip_fixed');
});

test.each([
  ['before', true],
  ['after', false],
])('a tip that knows only the type is the flight that a source sees %s it', async (_, isSeenFirst) => {
  const board = [
    visit('06T13:40', { type: 'A388', registration: 'A6-EEA', airlineIcao: 'UAE' }),
    visit('06T13:00'),
  ];
  if (isSeenFirst) await scan(board);
  const tip = await give(lena, { registration: null, type: 'A388' });
  await scan(board);
  expect(await read(tip)).toMatchObject({ state: 'taken', sourceAt: '2027-02-06T13:40:00.000Z' });
  await withdraw(tip);
  expect((await ben.api('GET /sightings')).items).toMatchObject([
    { registration: 'D-ABCD' },
    { registration: 'A6-EEA', status: 'scheduled', certainty: 'confirmed' },
  ]);
});

test("a source's cancellation shows on the tip", async () => {
  const tip = await give(lena);
  await scan([visit('06T13:00', { status: 'cancelled' })]);
  expect(await read(tip)).toMatchObject({ state: 'off' });
});

test('across a block, a tip is neither seen, voted on nor pushed', async () => {
  await Promise.all([follow(ben), save(ben, { leadHours: 4 })]);
  await ben.api('PUT /blocks/:id', { params: lena });
  const tip = await give(lena);
  await scan();
  expect(pushes.take()).toEqual([]);
  expect(await todayOf(ben)).toEqual([]);
  expect((await ben.api('GET /sightings')).items).toEqual([]);
  expect((await ben.api('GET /tips')).items).toEqual([]);
  expect(await refusal(vote(ben, tip))).toBe('not_found');
});

test.each(['suspendedAt', 'deletionRequestedAt'])(
  "a member's coming tips ring nobody once their profile has %s",
  async (column) => {
    await save(ben, { leadHours: 4 });
    await give(lena, { expectedAt: '2027-02-06T18:00:00Z' });
    await server.db
      .updateTable('profiles')
      .set({ [column]: '2027-02-06T11:00:00Z' })
      .where('id', '=', lena.id)
      .execute();
    await server.runJobs();
    await scanAt('06T15:00');
    expect(pushes.take()).toEqual([]);
    expect(await todayOf(ben)).toEqual([]);
  },
);

test('only its author changes it, and nobody its counts', async () => {
  const tip = await give(lena);
  await act(ben, 'DELETE /tips/:id', { params: tip });
  expect(await refusal(give(ben, { body: 'Meiner' }, tip.id))).not.toBe('accepted');
  expect(await refusal(read(tip, server.signedOut))).toBe('unauthorized');
  for (const change of [{ confirmations: 9 }, { held: false }, { announced: false }])
    await expect(lena.direct((db) => db.updateTable('tips').set(change).execute())).rejects.toThrow(
      /permission denied/,
    );
  expect(await read(tip)).toMatchObject({ body: '', author: { id: lena.id } });
});

test('what cannot be a tip is refused with its cause', async () => {
  await server.db.insertInto('aircraft').values({ registration: 'D-IZZZ', owner: 'private' }).execute();
  const causes = [
    [{ expectedAt: '2027-02-06T09:00:00Z' }, 'tip_time'],
    [{ expectedAt: '2027-04-01T09:00:00Z' }, 'tip_time'],
    [{ airport: 'JFK' }, 'tip_airport'],
    [{ registration: 'D-IZZZ' }, 'private_aircraft'],
    [{ registration: null }, 'invalid_input'],
    [{ registration: 'LH400' }, 'invalid_input'],
    [{ body: 'x'.repeat(141) }, 'invalid_input'],
  ];
  for (const [input, code] of causes) expect(await refusal(give(lena, input))).toBe(code);
});

test('a new account has three tips a day, withdrawn or not', async () => {
  lena = await newcomer();
  for (let given = 0; given < 3; given++) await withdraw(await give(lena));
  expect(await refusal(give(lena))).toBe('tip_limit');
  server.clock.set('2027-02-07T11:00:00Z');
  expect(await give(lena, { expectedAt: '2027-02-07T13:00:00Z' })).toMatchObject({ state: 'open' });
});

test("a channel has its followers, today's photos and how many are out now", async () => {
  const params = { id: randomUUID() };
  await lena.api('PUT /spots/:id', {
    params,
    body: { name: 'Hügel', position: { lat: 50.04, lng: 8.59, accuracy: 5 } },
  });
  await lena.api('PUT /spots/:id/check-in', { params });
  const postId = await uploadPost(lena, { airport: 'FRA', takenAt: '2027-02-06T09:00:00' });
  await uploadPost(lena, { airport: 'FRA', takenAt: '2027-02-05T09:00:00' });
  await Promise.all([follow(ben), follow(ben), follow(lena), give(lena)]);
  await server.runJobs();
  const channel = { airport: 'FRA', following: true, followers: 2, outNow: 1, comingTips: 1 };
  expect(await ben.api('GET /channels/:airport', FRA)).toMatchObject({ ...channel, photos: [{ postId }] });
  expect(await ben.api('GET /channels')).toContainEqual(channel);

  await ben.api('DELETE /channels/:airport/follow', FRA);
  server.clock.set('2027-02-06T12:30:00Z');
  expect(await ben.api('GET /channels/:airport', FRA)).toMatchObject({
    following: false,
    followers: 1,
    outNow: 0,
  });
  expect(await refusal(ben.api('PUT /channels/:airport/follow', { params: { airport: 'JFK' } }))).toBe(
    'not_found',
  );
});

import { randomUUID } from 'node:crypto';
import { readSpotFile } from '@spotter/domain/spots/spot-file';
import { afterAll, expect, test } from 'vitest';
import { makeFriends } from '../../testing/friends.ts';
import { uploadAttachment } from '../../testing/media.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const HILL = { lat: 50.0385, lng: 8.5925 };
const at = ({ id }) => ({ params: { id } });
const create = (member, body = {}, id = randomUUID()) =>
  member.api('PUT /spots/:id', {
    params: { id },
    body: { name: 'Südhügel', position: { ...HILL, accuracy: 50 }, ...body },
  });
const listedFor = async (member, { id }) =>
  (await member.api('GET /spots', { query: { airport: 'FRA' } })).find((spot) => spot.id === id);

test('a spot is created once, at its airport, with its photo and its hours of good light', async () => {
  const lena = await server.member();
  const photoId = await uploadAttachment(lena, 'spot');
  await server.runJobs();
  const body = { runways: ['25L'], focalMin: 70, focalMax: 200, photoId };
  const spot = await create(lena, body);
  const wavered = { ...HILL, lat: HILL.lat + 0.0001, accuracy: 8 };
  expect(await create(lena, { ...body, position: wavered }, spot.id)).toEqual(spot);
  expect(spot).toMatchObject({ airport: 'FRA', ratingAvg: null, present: 0, photo: { id: photoId } });
  // Facing 340° in February, the sun is behind from sunrise until it passes 220° at 15:15.
  expect(spot.goodLight).toEqual([{ from: '2027-02-06T07:00:00.000Z', to: '2027-02-06T14:15:00.000Z' }]);
  expect(await lena.api('GET /spot-surroundings', { query: HILL })).toMatchObject({
    spots: [{ id: spot.id }],
    runways: expect.arrayContaining(['18', '25L']),
  });
});

test('a fix must be within 50 m and an airport nearby; moderators place freely', async () => {
  const [lena, moderator] = await Promise.all([server.member(), server.member({ role: 'mod' })]);
  await expect(create(lena, { position: { ...HILL, accuracy: 50.1 } })).rejects.toMatchObject({
    code: 'fix_too_rough',
  });
  await expect(create(lena, { position: { lat: 45, lng: -30, accuracy: 5 } })).rejects.toMatchObject({
    code: 'no_airport',
  });
  const insert = (fixMetres) =>
    lena.direct((db) =>
      db
        .insertInto('spots')
        .values({ id: randomUUID(), name: 'x', ...HILL, fixMetres })
        .execute(),
    );
  await expect(insert(51)).rejects.toThrow('fix_metres');
  expect(await create(moderator, { position: HILL })).toMatchObject({ ...HILL, unconfirmed: false });
});

test('only its creator and moderators change a spot, and only moderators close it', async () => {
  const [[lena, stranger], moderator] = await Promise.all([
    server.members(2),
    server.member({ role: 'mod' }),
  ]);
  const spot = await create(lena);
  const moved = { position: { lat: 50.04, lng: 8.6 } };
  expect(await create(lena, { name: 'Hügel', position: undefined }, spot.id)).toMatchObject({
    name: 'Hügel',
    ...HILL,
  });
  await expect(create(stranger, {}, spot.id)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(stranger.api('DELETE /spots/:id', at(spot))).rejects.toMatchObject({ code: 'forbidden' });
  await expect(create(stranger, moved, spot.id)).rejects.toMatchObject({ code: 'forbidden' });
  expect(await create(moderator, moved, spot.id)).toMatchObject(moved.position);

  await moderator.api('PUT /spots/:id/closure', { ...at(spot), body: { reason: 'Baustelle' } });
  await expect(stranger.api('PUT /spots/:id/check-in', at(spot))).rejects.toMatchObject({
    code: 'spot_closed',
  });
  await expect(
    lena.direct((db) => db.updateTable('spots').set({ closedReason: null }).execute()),
  ).rejects.toThrow('Only moderators');
  expect(await moderator.api('DELETE /spots/:id/closure', at(spot))).toMatchObject({ closed: false });
  await lena.api('DELETE /spots/:id', at(spot));
  expect(await listedFor(stranger, spot)).toBeUndefined();
});

test('a block takes no spot off the map, and a signed-out caller sees none', async () => {
  const [lena, blocked] = await server.members(2);
  const [hers, his] = [await create(lena), await create(blocked)];
  await lena.api('PUT /blocks/:id', at(blocked));
  expect([await listedFor(blocked, hers), await listedFor(lena, his)]).toMatchObject([
    { id: hers.id },
    { id: his.id },
  ]);
  await lena.api('PUT /spots/:id/check-in', at(his));
  expect(await blocked.api('GET /spots/:id', at(his))).toMatchObject({ friendsPresent: [] });
  await expect(server.signedOut.api('GET /spots/:id', at(hers))).rejects.toMatchObject({
    code: 'unauthorized',
  });
});

test('a check-in from a position that is known to be far away is refused', async () => {
  const lena = await server.member();
  const spot = await create(lena);
  const from = (metres, accuracy) =>
    lena.api('PUT /spots/:id/check-in', { ...at(spot), query: { metres, accuracy } });
  await expect(from(411_000, 10)).rejects.toMatchObject({ code: 'too_far' });
  expect(await from(3000, 5000)).toMatchObject({ checkedIn: true });
});

test('a pin from home is unconfirmed until a member checks in there', async () => {
  const [lena, jonas] = await server.members(2);
  const spot = await create(lena, { position: HILL });
  const checkIn = (query) => jonas.api('PUT /spots/:id/check-in', { ...at(spot), query });
  expect(spot.unconfirmed).toBe(true);
  await expect(
    lena.direct((db) => db.updateTable('spots').set({ unconfirmed: false }).execute()),
  ).rejects.toThrow('permission denied');
  for (const doubtful of [{}, { metres: 900, accuracy: 10 }, { metres: 20, accuracy: 3000 }])
    expect(await checkIn(doubtful)).toMatchObject({ checkedIn: true, unconfirmed: true });
  expect(await checkIn({ metres: 40, accuracy: 12 })).toMatchObject({ unconfirmed: false });
});

test('a member has at most ten pins that nobody has confirmed', async () => {
  const lena = await server.member();
  for (let pins = 0; pins < 10; pins++) await create(lena, { position: HILL });
  await expect(create(lena, { position: HILL })).rejects.toMatchObject({ code: 'pin_limit' });
  expect(await create(lena)).toMatchObject({ unconfirmed: false });
});

test('a creator moves their spot around its airport, which asks for a new confirmation', async () => {
  const lena = await server.member();
  const spot = await create(lena);
  const move = (position) => lena.api('PATCH /spots/:id', { ...at(spot), body: { position } });
  expect(await move({ lat: 50.04, lng: 8.6 })).toMatchObject({ lat: 50.04, lng: 8.6, unconfirmed: true });
  await expect(move({ lat: 48.35, lng: 11.79 })).rejects.toMatchObject({ code: 'other_airport' });
});

test('a new rating replaces the old one, also when many rate at once', async () => {
  const raters = await server.members(4);
  const spot = await create(raters[0]);
  const rate = (member, stars) => member.api('PUT /spots/:id/rating', { ...at(spot), body: { stars } });
  await Promise.all([...raters, ...raters].map((member) => rate(member, 5)));
  expect(await rate(raters[1], 2)).toMatchObject({ ratingCount: 4, ratingAvg: 4.3, myStars: 2 });
  expect(await raters[1].api('DELETE /spots/:id/rating', at(spot))).toMatchObject({
    ratingCount: 3,
    ratingAvg: 5,
    myStars: null,
  });
  await server.db.deleteFrom('profiles').where('id', '=', raters[0].id).execute();
  expect(await listedFor(raters[1], spot)).toMatchObject({ ratingCount: 2 });
});

test('a check-in counts for 60 minutes; strangers see a number and friends a name', async () => {
  const [lena, friend, stranger] = await server.members(3);
  await makeFriends(lena, friend);
  const spot = await create(lena);
  expect(await lena.api('PUT /spots/:id/check-in', at(spot))).toMatchObject({
    checkedIn: true,
    friendsPresent: [],
  });

  server.clock.advance({ minutes: 60 });
  expect(await friend.api('GET /spots/:id', at(spot))).toMatchObject({
    present: 1,
    checkedIn: false,
    friendsPresent: [{ id: lena.id }],
  });
  expect(await stranger.api('GET /spots/:id', at(spot))).toMatchObject({ present: 1, friendsPresent: [] });
  expect(await stranger.direct((db) => db.selectFrom('checkIns').selectAll().execute())).toEqual([]);

  server.clock.advance({ seconds: 1 });
  expect(await friend.api('GET /spots/:id', at(spot))).toMatchObject({ present: 0, friendsPresent: [] });
  await server.runScheduled('spots.sweep-check-ins');
  expect(await server.db.selectFrom('checkIns').selectAll().execute()).toEqual([]);
});

test('a check-in that arrives late counts from its tap, and never from the future', async () => {
  const [lena] = await server.members(1);
  const spot = await create(lena);
  const tapped = (minutes) =>
    lena.api('PUT /spots/:id/check-in', {
      ...at(spot),
      query: { at: new Date(+server.clock.now() + minutes * 60_000).toISOString() },
    });
  expect(await tapped(-61)).toMatchObject({ checkedIn: false, present: 0 });
  expect(await tapped(-59)).toMatchObject({ checkedIn: true, present: 1 });
  await tapped(600);
  server.clock.advance({ minutes: 61 });
  expect(await lena.api('GET /spots/:id', at(spot))).toMatchObject({ present: 0 });
});

test('a member who moves on to another spot has left the first', async () => {
  const [lena] = await server.members(1);
  const [first, second] = [await create(lena), await create(lena)];
  for (const spot of [first, second]) await lena.api('PUT /spots/:id/check-in', at(spot));
  expect([await listedFor(lena, first), await listedFor(lena, second)]).toMatchObject([
    { present: 0 },
    { present: 1 },
  ]);
});

test('of check-ins that arrive out of order, or at once, only the last tap stands', async () => {
  const [lena] = await server.members(1);
  const spots = [await create(lena), await create(lena), await create(lena)];
  const tapped = (index) => {
    const query = { at: new Date(+server.clock.now() - index * 60_000).toISOString() };
    return lena.api('PUT /spots/:id/check-in', { ...at(spots[index]), query });
  };
  await Promise.all([tapped(0), tapped(1)]);
  await tapped(2);
  const listed = await Promise.all(spots.map((spot) => listedFor(lena, spot)));
  expect(listed.map(({ present }) => present)).toEqual([1, 0, 0]);
});

test('an import previews, adds what is new, and can be sent again', async () => {
  const [lena, moderator] = await Promise.all([server.member(), server.member({ role: 'mod' })]);
  const file =
    'Name;Breite;Länge\nGrillhügel;47,476;8,531\nGRILLHUEGEL;47,476;8,531\nVertauscht;8,531;47,476';
  const { spots } = await readSpotFile(new TextEncoder().encode(file));
  const send = async (member, dryRun) =>
    (await member.api('POST /spots/import', { body: { spots, dryRun } })).map(({ outcome }) => outcome);
  const names = async () =>
    (await lena.api('GET /spots', { query: { airport: 'ZRH' } })).map(({ name }) => name);

  await expect(send(lena, false)).rejects.toMatchObject({ code: 'forbidden' });
  expect([await send(moderator, true), await names()]).toEqual([['new', 'known', 'no_airport'], []]);
  await send(moderator, false);
  expect([await send(moderator, false), await names()]).toEqual([
    ['known', 'known', 'no_airport'],
    ['Grillhügel'],
  ]);
});

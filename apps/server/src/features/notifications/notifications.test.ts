import { afterAll, beforeEach, expect, test } from 'vitest';
import { makeFriends } from '../../testing/friends.ts';
import { tell } from '../../testing/notices.ts';
import { pushRecorder } from '../../testing/push-recorder.ts';
import { startTestServer } from '../../testing/server.ts';
import { dispatchPushes } from './dispatch.ts';

const pushes = pushRecorder();
const accept = pushes.answer;
const server = await startTestServer({ services: [pushes.service] });
afterAll(server.stop);
beforeEach(async () => {
  await server.db.deleteFrom('notifications').execute();
  server.clock.set('2027-02-06T11:00:00Z');
  pushes.answer = accept;
  pushes.take();
});

async function memberWithPhone(traits?) {
  const member = await server.member(traits);
  return { ...member, phone: await pushes.addPhone(member) };
}

const inboxOf = async (member) => (await member.api('GET /notifications')).items;
const dispatchAt = async (time) => {
  server.clock.set(time);
  await dispatchPushes(server.context);
  return pushes.take();
};

test('a notice reaches the inbox, the live topic and the phone, in the language of its reader', async () => {
  const lena = await memberWithPhone({ language: 'en' });
  await server.takeBroadcasts();
  await tell(server.db, lena, 'a');
  await server.runJobs();

  expect(pushes.take()).toMatchObject([{ address: lena.phone, title: 'a', body: 'Hello', link: '/event/a' }]);
  expect(await server.takeBroadcasts()).toMatchObject([
    { topic: `user:${lena.id}`, event: 'notification-added' },
  ]);
  expect(await lena.api('GET /notifications/unread')).toMatchObject({ count: 1, newest: { body: 'Hello' } });
  await lena.api('POST /notifications/read', { body: {} });
  expect(await inboxOf(lena)).toMatchObject([{ read: true }]);
});

test('the inbox speaks the language of the device that asks, whichever the other one has set', async () => {
  const lena = await server.member({ language: 'en' });
  await tell(server.db, lena, 'a');
  const { items } = await lena.api('GET /notifications', { query: { language: 'de' } });
  expect([items, await inboxOf(lena)]).toMatchObject([[{ body: 'Hallo' }], [{ body: 'Hello' }]]);
});

test('a key makes a notice safe to repeat, and a conversation keeps one line', async () => {
  const lena = await server.member();
  await Promise.all([1, 2, 3].map(() => tell(server.db, lena, 'a', { key: 'once' })));
  for (const title of ['first', 'second'])
    await tell(server.db, lena, title, { category: 'chat', link: '/chat/1' });
  expect((await inboxOf(lena)).map(({ title }) => title).sort()).toEqual(['a', 'second']);
});

test('nobody hears from themselves, from a blocked member or from one who was purged', async () => {
  const [lena, jonas, mia] = await Promise.all([memberWithPhone(), server.member(), server.member()]);
  await tell(server.db, lena, 'own', { actorId: lena.id });
  await tell(server.db, lena, 'before', { actorId: jonas.id });
  await lena.api('PUT /blocks/:id', { params: { id: jonas.id } });
  await tell(server.db, lena, 'after', { actorId: jonas.id });
  await tell(server.db, lena, 'purged', { actorId: mia.id });
  await server.db.deleteFrom('profiles').where('id', '=', mia.id).execute();

  await server.runJobs();
  expect(pushes.take()).toEqual([]);
  expect(await inboxOf(lena)).toEqual([]);
});

test('a stranger and a signed-out caller see no notice, and nobody writes one', async () => {
  const [lena, stranger] = await Promise.all([server.member(), server.member()]);
  await tell(server.db, lena, 'a');
  await stranger.api('POST /notifications/read', {
    body: { ids: (await inboxOf(lena)).map(({ id }) => id) },
  });

  expect(await inboxOf(stranger)).toEqual([]);
  expect(await inboxOf(lena)).toMatchObject([{ read: false }]);
  await expect(inboxOf(server.signedOut)).rejects.toMatchObject({ code: 'unauthorized' });
  await expect(
    lena.direct((db) => db.updateTable('notifications').set({ link: '/x' }).execute()),
  ).rejects.toThrow(/permission/);
  await expect(tell(server.db, lena, 'b', { link: '//elsewhere.example' })).rejects.toThrow(/link/);
});

test('a muted category reaches only the inbox, and the evening preview is off at first', async () => {
  const lena = await memberWithPhone();
  const settings = await lena.api('GET /notifications/settings');
  expect(settings).toEqual({ muted: ['preview'], nightMode: true, nightStart: '22:00', nightEnd: '07:00' });
  await lena.api('PUT /notifications/settings', { body: { ...settings, muted: ['preview', 'events'] } });
  await tell(server.db, lena, 'muted');
  await tell(server.db, lena, 'preview', { category: 'preview' });

  await server.runJobs();
  expect(pushes.take()).toEqual([]);
  expect(await inboxOf(lena)).toMatchObject([{ title: 'muted' }]);
});

test("night mode follows the member's zone and ends in one push, without what was read meanwhile", async () => {
  const lena = await memberWithPhone({ timeZone: 'Asia/Tokyo' });
  server.clock.set('2027-02-06T13:00:00Z');
  await tell(server.db, lena, 'read');
  await lena.api('POST /notifications/read', { body: {} });
  await tell(server.db, lena, 'a');
  await tell(server.db, lena, 'b');

  expect(await dispatchAt('2027-02-06T21:59:00Z')).toEqual([]);
  expect(await dispatchAt('2027-02-06T22:00:00Z')).toMatchObject([
    { title: '2 Neuigkeiten', link: '/inbox' },
  ]);
});

test('likes wait for company', async () => {
  const lena = await memberWithPhone();
  await tell(server.db, lena, 'a', { category: 'reactions' });
  expect(await dispatchAt('2027-02-06T11:01:00Z')).toEqual([]);
  await tell(server.db, lena, 'b', { category: 'reactions' });
  expect(await dispatchAt('2027-02-06T11:02:00Z')).toMatchObject([{ title: '2 Neuigkeiten' }]);
});

test('only the device that failed is tried again, and one that is gone is forgotten', async () => {
  const lena = await memberWithPhone();
  const [tablet, old] = [await pushes.addPhone(lena, 'tablet'), await pushes.addPhone(lena, 'old')];
  pushes.answer = async ({ address }) => {
    if (address === tablet) throw new Error('down');
    return { state: address === old ? 'gone' : 'accepted' };
  };
  await tell(server.db, lena, 'a');
  expect(await dispatchAt('2027-02-06T11:00:00Z')).toMatchObject([{ address: lena.phone }]);

  pushes.answer = accept;
  expect(await dispatchAt('2027-02-06T11:01:00Z')).toMatchObject([{ address: tablet }]);
  expect(await dispatchAt('2027-02-06T12:00:00Z')).toEqual([]);
});

test('workers side by side push each notice once', async () => {
  const members = await Promise.all(Array.from({ length: 8 }, () => memberWithPhone()));
  for (const title of ['a', 'b']) await Promise.all(members.map((member) => tell(server.db, member, title)));
  await Promise.all([1, 2, 3, 4].map(() => dispatchPushes(server.context)));
  expect(
    pushes
      .take()
      .map(({ address }) => address)
      .sort(),
  ).toEqual(members.map(({ phone }) => phone).sort());
});

test('each push whose worker died goes again under the same id', async () => {
  const lena = await memberWithPhone();
  async function lose(title, time) {
    server.clock.set(time);
    await tell(server.db, lena, title);
    return new Promise((resolve) => {
      pushes.answer = (_, { id }) => new Promise(() => resolve({ id, title }));
      void dispatchPushes(server.context);
    });
  }
  const lost = [await lose('a', '2027-02-06T11:00:00Z'), await lose('b', '2027-02-06T11:00:10Z')];

  pushes.answer = accept;
  expect(await dispatchAt('2027-02-06T11:00:30Z')).toEqual([]);
  expect(await dispatchAt('2027-02-06T11:01:10Z')).toMatchObject(lost);
});

test('a deletion request stops pushes, and a suspension leaves those that explain it', async () => {
  const [leaving, suspended] = await Promise.all([memberWithPhone(), memberWithPhone()]);
  await Promise.all([
    tell(server.db, leaving, 'a'),
    tell(server.db, suspended, 'a'),
    tell(server.db, suspended, 'why', { category: 'moderation' }),
  ]);
  const now = server.clock.now().toISOString();
  await server.db
    .updateTable('profiles')
    .set({ deletionRequestedAt: now })
    .where('id', '=', leaving.id)
    .execute();
  await server.db.updateTable('profiles').set({ suspendedAt: now }).where('id', '=', suspended.id).execute();

  await server.runJobs();
  expect(pushes.take()).toMatchObject([{ title: 'why' }]);
});

test('a phone follows its latest member, until it is forgotten', async () => {
  const [lena, jonas] = await Promise.all([server.member(), server.member()]);
  await pushes.addPhone(lena, 'shared');
  const address = await pushes.addPhone(jonas, 'shared');
  await Promise.all([tell(server.db, lena, 'lena'), tell(server.db, jonas, 'jonas')]);
  await server.runJobs();
  expect(pushes.take()).toMatchObject([{ title: 'jonas' }]);

  await jonas.api('POST /push/devices/forget', { body: { address } });
  await tell(server.db, jonas, 'later');
  await server.runJobs();
  expect(pushes.take()).toEqual([]);
});

test('a browser must name a known push service', async () => {
  const lena = await server.member();
  const keys = { p256dh: 'B'.repeat(87), auth: 'A'.repeat(22) };
  const subscribe = (address) => lena.api('POST /push/devices', { body: { kind: 'web', address, keys } });
  await subscribe('https://fcm.googleapis.com/fcm/send/abc');
  for (const address of [
    `${server.url}/push`,
    'https://fcm.googleapis.com.push.example/a',
    'https://fcm.googleapis.com@push.example/a',
  ]) {
    await expect(subscribe(address)).rejects.toMatchObject({ code: 'invalid_input' });
  }
});

test('a friend request and its acceptance are announced', async () => {
  const [lena, jonas] = await Promise.all([server.member({ displayName: 'Lena' }), server.member()]);
  await makeFriends(lena, jonas);
  expect(await inboxOf(jonas)).toMatchObject([{ title: 'Lena', link: '/friends' }]);
  expect(await inboxOf(lena)).toMatchObject([{ link: `/member/${jonas.id}` }]);
});

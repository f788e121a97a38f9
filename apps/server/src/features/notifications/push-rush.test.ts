import { expect, test, vi } from 'vitest';
import { createContext } from '../../core/context.ts';
import { startWorker } from '../../core/queue/worker.ts';
import { addMembersWithPhones, startExpo } from '../../testing/expo-push.ts';
import { tell } from '../../testing/notices.ts';
import { startTestServer } from '../../testing/server.ts';
import { dispatchPushes } from './dispatch.ts';
import { notificationJobs } from './jobs.ts';
import { notify } from './notify.ts';

// On a busy machine a call can arrive late. `bench rush` holds the pace to the whole second.
const LENIENT = { secondMs: 500 };
const wording = { title: 'many', body: '' };
const tellAll = (db, to) =>
  notify(db, { to, category: 'live', link: '/live', text: { de: wording, en: wording } });
const serverWith = (expo) => startTestServer({ settings: { EXPO_PUSH_URL: expo.url } });
const addPhone = (member, name, more?) =>
  member.api('POST /push/devices', { body: { kind: 'expo', address: `ExpoPushToken[${name}]`, ...more } });

test("pushes go in batches, and two workers together stay under Expo's limit", async () => {
  using expo = await startExpo(LENIENT);
  await using server = await serverWith(expo);
  await tellAll(server.db, await addMembersWithPhones(server.db, 1300));
  const other = createContext(server.context.settings, { clock: server.clock });
  await Promise.all([server.context, other].map((context) => dispatchPushes(context)));
  await other.db.destroy();

  expect.soft(expo.calls.made).toBeLessThan(30);
  expect.soft(expo.calls.overLimit).toBe(0);
  expect([expo.taken.length, new Set(expo.taken.map(({ to }) => to)).size]).toEqual([1300, 1300]);
  const devices = await server.db.selectFrom('private.pushDevices').selectAll().execute();
  expect(devices.filter(({ address, receipt }) => receipt !== `ticket for ${address}`)).toEqual([]);
});

test('a direct message passes the pushes that wait', async () => {
  using expo = await startExpo(LENIENT);
  await using server = await serverWith(expo);
  const lena = await server.member();
  await addPhone(lena, 'lena');
  await tellAll(server.db, await addMembersWithPhones(server.db, 2400));
  const worker = await startWorker(server.context, notificationJobs, { schedules: false });
  await vi.waitFor(() => expect(expo.taken.length).toBeGreaterThan(0), 20_000);
  server.clock.advance({ seconds: 1 });
  await tell(server.db, lena, 'direct', { category: 'chat', link: '/chat/1' });

  const place = () => expo.taken.findIndex(({ title }) => title === 'direct');
  await vi.waitFor(() => expect(place()).not.toBe(-1), 20_000).finally(worker.stop);
  expect(place()).toBeLessThan(1800);
  expect(expo.calls.overLimit).toBe(0);
});

test("a token of another project does not cost its batch's pushes", async () => {
  using expo = await startExpo(LENIENT);
  await using server = await serverWith(expo);
  const odd = await server.member();
  await addPhone(odd, 'foreign');
  await tellAll(server.db, [odd.id, ...(await addMembersWithPhones(server.db, 20))]);
  await dispatchPushes(server.context);
  expect(expo.taken).toHaveLength(21);
});

test('only an iPhone gets a collapse id, and every phone a tag', async () => {
  using expo = await startExpo(LENIENT);
  await using server = await serverWith(expo);
  const lena = await server.member();
  await addPhone(lena, 'android', { platform: 'android' });
  await addPhone(lena, 'ios', { platform: 'ios' });
  await addPhone(lena, 'unknown');
  await tell(server.db, lena, 'a');
  await server.runJobs();

  expect(expo.taken.filter(({ tag }) => tag)).toHaveLength(3);
  expect(expo.taken.filter(({ collapseId }) => collapseId).map(({ to }) => to)).toEqual([
    'ExpoPushToken[ios]',
  ]);
});

test('a push from the time when the clock was ahead does not wait for tomorrow', async () => {
  using expo = await startExpo(LENIENT);
  await using server = await serverWith(expo);
  const members = await addMembersWithPhones(server.db, 1);
  server.clock.advance({ hours: 24 });
  await tellAll(server.db, members);
  server.clock.advance({ hours: -24 });
  await server.runScheduled('notifications.push');
  expect(expo.taken).toHaveLength(1);
});

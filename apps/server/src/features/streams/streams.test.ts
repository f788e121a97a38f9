import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startLoopbackVendor } from '../../testing/loopback-vendor.ts';
import { startTestServer } from '../../testing/server.ts';

const youTube = await startLoopbackVendor();
const server = await startTestServer({
  settings: { YOUTUBE_URL: youTube.url, YOUTUBE_API_KEY: 'the-key', YOUTUBE_CHANNEL_ID: 'UCx' },
});
afterAll(() => Promise.all([server.stop(), youTube.stop()]));

const [admin, member] = await Promise.all([server.member({ role: 'admin' }), server.member()]);
const [NOON, LATER] = ['2027-02-06T12:00:00Z', '2027-02-06T14:00:00Z'];

const video = (id, liveStreamingDetails) => ({
  id,
  snippet: { title: `Stream ${id}` },
  status: { embeddable: true },
  liveStreamingDetails,
});
const listOf = (items) => ({ kind: 'youtube#listResponse', items });
const stateOf = async (videoId) =>
  (await member.api('GET /streams')).find((stream) => stream.videoId === videoId)?.state;

async function plan(videoId, state = 'scheduled', params = { id: randomUUID() }) {
  await admin.api('PUT /admin/streams/:id', {
    params,
    body: { title: 'Mittagswelle', startsAt: NOON, videoId, state },
  });
  return params;
}

async function follow(...items) {
  youTube.answer(200, listOf(items));
  await server.runScheduled('live.follow');
}

test('YouTube sets the state, everyone hears of it, and whoever asked is reminded once', async () => {
  const params = await plan('https://youtu.be/aaaaaaaaaaa');
  for (const { api } of [member, admin]) await api('PUT /streams/:id/reminder', { params });
  await admin.api('DELETE /streams/:id/reminder', { params });
  await follow(video('aaaaaaaaaaa', { actualStartTime: NOON }));
  expect(youTube.last().path).toBe(
    '/youtube/v3/videos?part=snippet%2CliveStreamingDetails%2Cstatus&id=aaaaaaaaaaa&key=the-key',
  );
  expect(await server.takeBroadcasts()).toContainEqual({
    topic: 'community',
    event: 'streams-changed',
    payload: {},
  });

  await follow(video('aaaaaaaaaaa', { actualStartTime: NOON }));
  expect(await server.takeBroadcasts()).toEqual([]);
  expect((await member.api('GET /notifications')).items).toHaveLength(1);
  expect((await admin.api('GET /notifications')).items).toEqual([]);

  await follow(video('aaaaaaaaaaa', { actualStartTime: NOON, actualEndTime: LATER }));
  expect(await stateOf('aaaaaaaaaaa')).toBe('ended');
});

test("an admin's state stands until YouTube says something new, and a failure changes nothing", async () => {
  const params = await plan('bbbbbbbbbbb');
  const planned = video('bbbbbbbbbbb', { scheduledStartTime: NOON });
  await follow(planned);
  await plan('bbbbbbbbbbb', 'live', params);
  await follow(planned);
  expect(await stateOf('bbbbbbbbbbb')).toBe('live');

  await follow(video('bbbbbbbbbbb', { actualStartTime: NOON }));
  for (const [status, body] of [
    [403, { error: { errors: [{ reason: 'quotaExceeded' }] } }],
    [200, {}],
    [200, 'nonsense'],
  ]) {
    youTube.answer(status, body);
    await expect(server.runScheduled('live.follow')).rejects.not.toThrow('the-key');
    expect(await stateOf('bbbbbbbbbbb')).toBe('live');
  }
  await follow();
  expect(await stateOf('bbbbbbbbbbb')).toBe('ended');
});

test("the channel's planned streams join the schedule, but not its ordinary videos", async () => {
  // One answer serves the channel, its uploads and the videos, as each reads its own fields.
  const item = (id, times) => ({
    ...video(id, times),
    contentDetails: { videoId: id, relatedPlaylists: { uploads: 'UUx' } },
  });
  youTube.answer(200, listOf([item('ccccccccccc', { scheduledStartTime: LATER }), item('ddddddddddd')]));
  await server.runScheduled('live.find');
  await server.runScheduled('live.find');
  expect([await stateOf('ccccccccccc'), await stateOf('ddddddddddd')]).toEqual(['scheduled', undefined]);
});

test('a member cannot touch the schedule past the API', async () => {
  await plan('eeeeeeeeeee');
  await member.direct((db) => db.updateTable('streams').set({ state: 'live' }).execute());
  expect(await stateOf('eeeeeeeeeee')).toBe('scheduled');
});

import { randomUUID } from 'node:crypto';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { daysAfter } from '@spotter/domain/time/days-after';
import { expect } from 'vitest';
import { archivePhotos } from './archive.ts';
import { makeFriends } from './friends.ts';
import { plainImage, recording, uploadAttachment } from './media.ts';
import { uploadPost } from './posts.ts';
import { type TestMember, type TestServer } from './server.ts';

interface Scene {
  server: TestServer;
  member: TestMember;
  friend: TestMember;
  stranger: TestMember;
  photo: Buffer;
  /** A text that the member writes, to be found in the export and gone after the purge. */
  write(text: string): string;
  /** A value that no stranger may ever get. */
  secret<Value>(value: Value): Value;
}

/** May return a check that what others made is still there once the member is purged. */
type Use = (scene: Scene) => Promise<unknown>;

const fresh = () => ({ id: randomUUID() });
const AT_FRA = { lat: 50.04, lng: 8.59 };

const account: Use = async ({ server, member, friend, stranger, photo, write, secret }) => {
  const avatarId = await uploadAttachment(member, 'avatar', { content: photo });
  await member.api('PATCH /me', { body: { bio: write('bio'), avatarId, homeAirport: 'FRA' } });
  await member.api('PUT /onboarding/skip');
  await makeFriends(member, friend);
  await member.api('PUT /me/sharing', { body: { lat: secret(50.123457), lng: 8.6, minutes: 60 } });
  await member.api('PUT /blocks/:id', { params: stranger });
  await server.db
    .insertInto('storageQuotas')
    .values({ memberId: member.id, bytes: 2 ** 30 })
    .execute();
  secret(member.email);
};

const notifications: Use = async ({ member, secret }) => {
  const body = { muted: [], nightMode: true, nightStart: '00:01', nightEnd: '00:00' };
  await member.api('PUT /notifications/settings', { body }, { changeId: 'night' });
  await member.api('POST /push/devices', {
    body: { kind: 'expo', address: secret('ExponentPushToken[ozelot]') },
  });
};

const alerts: Use = async ({ server, member }) => {
  const body = { kind: 'type' as const, value: 'A320', leadHours: 12 };
  await member.api('PUT /alerts/rules/:id', {
    params: fresh(),
    body: { ...body, wakeMe: true, direction: 'arr' },
  });
  await member.api('PUT /alerts/rules/:id', { params: fresh(), body });
  await server.runScheduled('sightings.scan');
};

const posts: Use = async ({ server, member, friend, write, secret }) => {
  const location = { lat: secret(48.765431), lng: 9.1, source: 'exif' as const, shared: false };
  await uploadPost(member, { caption: write('caption'), registration: 'D-ABYT', location });
  const postId = await uploadPost(friend, { registration: 'SX-DVQ' });
  await server.runJobs();
  await member.api('PUT /posts/:id/livery-check', { params: { id: postId }, body: { confirms: true } });
  await member.api('PUT /posts/:id/like', { params: { id: postId } });
  await member.api('PUT /comments/:id', { params: fresh(), body: { postId, body: write('comment') } });
  return async () =>
    expect(await friend.api('GET /posts/:id', { params: { id: postId } })).toMatchObject({
      likeCount: 0,
      commentCount: 0,
    });
};

const portfolio: Use = async ({ server, member, friend, write }) => {
  const [album, postId] = [fresh(), await uploadPost(member)];
  await server.runJobs();
  await member.api('PUT /albums/:id', { params: album, body: { title: write('album') } });
  await member.api('PUT /albums/:id/posts/:postId', { params: { ...album, postId } });
  await member.api('PUT /members/:id/follow', { params: friend });
};

const spots: Use = async ({ server, member, write }) => {
  const params = fresh();
  const photoId = await uploadAttachment(member, 'spot');
  await member.api('PUT /spots/:id', {
    params,
    body: { name: 'Stays for the community', photoId, position: { ...AT_FRA, accuracy: 5 } },
  });
  await member.api('PUT /spots/:id/rating', { params, body: { stars: 4 } });
  await member.api('PUT /spots/:id/check-in', { params });
  const place = await server.db
    .insertInto('places')
    .values({
      ...AT_FRA,
      airport: 'FRA',
      category: 'bakery',
      source: 'osm',
      sourceId: 'node/1',
      name: 'Bakery',
      updatedAt: server.clock.now().toISOString(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const price = { label: write('coffee'), cents: 250, currency: 'EUR' as const, placeId: place.id };
  await member.api('PUT /place-prices/:id', { params: fresh(), body: price });
};

const liveries: Use = ({ member, write }) =>
  member.api('PUT /livery-proposals/:id', {
    params: fresh(),
    body: { registration: 'D-AOZE', name: write('livery') },
  });

const forum: Use = async ({ member, friend, write }) => {
  const [{ id: categoryId = '' } = {}] = await member.api('GET /forum/categories');
  const params = fresh();
  const imageId = await uploadAttachment(member, 'forum');
  await member.api('PUT /threads/:id', {
    params,
    body: { categoryId, title: write('title'), body: write('topic'), imageId },
  });
  await member.api('PUT /threads/:id/upvote', { params });
  await friend.api('PUT /replies/:id', {
    params: fresh(),
    body: { threadId: params.id, body: 'Still here' },
  });
  await member.api('PUT /replies/:id', {
    params: fresh(),
    body: { threadId: params.id, body: write('reply') },
  });
  return async () =>
    expect((await friend.api('GET /threads/:id/replies', { params })).items).toMatchObject([
      { body: 'Still here' },
    ]);
};

const polls: Use = async ({ server, member, write }) => {
  const params = fresh();
  const closesAt = new Date(server.clock.now().getTime() + 3_600_000).toISOString();
  await member.api('PUT /polls/:id', {
    params,
    body: { question: write('question'), options: ['a', 'b'], closesAt },
  });
  await member.api('PUT /polls/:id/vote', { params, body: { option: 1 } });
};

const chat: Use = async ({ member, friend, write, secret }) => {
  const params = await member.api('PUT /members/:id/conversation', { params: friend });
  const attachmentId = await uploadAttachment(member, 'chat');
  const conversationId = params.id;
  await member.api('PUT /messages/:id', {
    params: fresh(),
    body: { conversationId, body: secret(write('message')), attachmentId },
  });
  await friend.api('PUT /messages/:id', { params: fresh(), body: { conversationId, body: 'Still mine' } });
  return async () =>
    expect((await friend.api('GET /conversations/:id/messages', { params })).items).toMatchObject([
      { body: 'Still mine' },
    ]);
};

const events: Use = async ({ server, member, friend, write }) => {
  const times = {
    startsAt: server.clock.now().toISOString(),
    endsAt: daysAfter(server.clock.now(), 30).toISOString(),
  };
  await member.api('PUT /events/:id', {
    params: fresh(),
    body: { title: write('event'), location: 'Gate', ...times },
  });
  const params = fresh();
  await friend.api('PUT /events/:id', { params, body: { title: 'Still on', location: 'Gate', ...times } });
  await member.api('PUT /events/:id/rsvp', { params, body: { answer: 'going' } });
  return async () => expect(await friend.api('GET /events/:id', { params })).toMatchObject({ goingCount: 1 });
};

const live: Use = async ({ server, member }) => {
  const params = fresh();
  const stream = { title: 'Noon', videoId: 'abc-DEF_123', startsAt: server.clock.now().toISOString() };
  await member.api('PUT /admin/streams/:id', { params, body: { ...stream, state: 'scheduled' } });
  await member.api('PUT /streams/:id/reminder', { params });
};

const billing: Use = async ({ server, member }) => {
  const until = daysAfter(server.clock.now(), 30).toISOString();
  await member.api('PUT /admin/members/:id/premium', { params: member, body: { until } });
};

const receivers: Use = async ({ member, write, secret }) => {
  const params = fresh();
  await member.api('PUT /receivers/:id', {
    params,
    body: { name: write('receiver'), airport: 'FRA' },
  });
  secret((await member.api('POST /receivers/:id/token', { params })).token);
};

const trips: Use = async ({ server, member }) => {
  const { items } = await member.api('GET /sightings', { query: { airport: 'FRA', direction: 'dep' } });
  const { flightNo, farAirport, scheduledAt = server.clock.now() } = items[0] ?? {};
  await member.api('PUT /trips/:id', {
    params: fresh(),
    body: {
      flightNo: flightNo ?? '',
      day: berlinDayOf(scheduledAt),
      fromAirport: 'FRA',
      toAirport: farAirport ?? '',
    },
  });
};

const tips: Use = async ({ server, member, friend, write }) => {
  const expectedAt = daysAfter(server.clock.now(), 20).toISOString();
  const tip = { airport: 'FRA', direction: 'arr' as const, expectedAt };
  const params = fresh();
  await member.api('PUT /channels/:airport/follow', { params: { airport: 'FRA' } });
  await member.api('PUT /tips/:id', { params: fresh(), body: { ...tip, type: 'C17', body: write('tip') } });
  await friend.api('PUT /tips/:id', { params, body: { ...tip, registration: '10+01' } });
  await member.api('PUT /tips/:id/vote', { params, body: { confirms: true } });
  return async () =>
    expect(await friend.api('GET /tips/:id', { params })).toMatchObject({ confirmations: 0 });
};

const lounge: Use = async ({ server, member, write, secret }) => {
  const content = await recording('wav', '-f lavfi -i sine=d=0.5');
  const attachmentId = await uploadAttachment(member, 'lounge', { kind: 'audio', content });
  await server.runJobs();
  // It is the community's, and stays when the member goes.
  await member.api('PUT /admin/lounge/items/:id', {
    params: fresh(),
    body: { attachmentId, title: 'track' },
  });
  const question = {
    ...fresh(),
    memberId: member.id,
    question: secret(write('to the spotter')),
    answer: 'Yes',
  };
  await server.db.insertInto('spotterQuestions').values(question).execute();
};

const moderation: Use = async ({ member, friend, write }) => {
  const report = { targetType: 'profile', reason: 'spam' } as const;
  await member.api('POST /reports', { body: { ...report, targetId: friend.id, note: write('report') } });
  await friend.api('POST /reports', { body: { ...report, targetId: member.id } });
  const { items } = await member.api('GET /admin/cases');
  const params = { id: items.find(({ authorId }) => authorId === member.id)?.id ?? '' };
  await member.api('PUT /admin/cases/:id/decision', {
    params,
    body: { decision: 'cleared', reason: write('reason') },
  });
};

const logbook: Use = async ({ member, write, secret }) => {
  const entries = [{ registration: 'HB-JMJ', day: '2020-01-01', note: secret(write('log line')) }];
  await member.api('POST /logbook/imports/:id/entries', {
    params: fresh(),
    body: { fileName: secret(write('file name')), entries },
  });
  await archivePhotos(member, [
    { registrations: ['HB-JMJ'], day: '2020-01-01', fileName: secret(write('photo')) },
  ]);
};

const reading: Use = ({ member, photo }) =>
  member.api('PUT /readings/:id', { params: fresh(), body: { frame: photo.toString('base64') } });

// prettier-ignore
const USES = [
  account,
  notifications,
  alerts,
  posts,
  portfolio,
  spots,
  liveries,
  logbook,
  reading,
  forum,
  polls,
  chat,
  events,
  live,
  lounge,
  billing,
  trips,
  tips,
  receivers,
  moderation,
];

/** Uses every feature once as `member`, who must be an admin, on a server with the demo's flights. */
export async function fillEveryFeature(server: TestServer, member: TestMember) {
  const [friend, stranger] = await Promise.all([server.member(), server.member()]);
  const photo = await plainImage(90, 60).jpeg().toBuffer();
  const words: string[] = [];
  const secrets: string[] = [];
  const scene: Scene = {
    server,
    member,
    friend,
    stranger,
    photo,
    write(text) {
      words.push(`Ozelot ${text}`);
      return `Ozelot ${text}`;
    },
    secret(value) {
      secrets.push(String(value));
      return value;
    },
  };

  const checks: unknown[] = [];
  for (const use of USES) checks.push(await use(scene));
  await server.runJobs();

  async function othersStillWork() {
    for (const check of checks) if (typeof check === 'function') await check();
  }
  return { words, secrets, photo, othersStillWork };
}

import { daysAfter } from '@spotter/domain/time/days-after';
import { expect } from 'vitest';
import { recording, uploadAttachment } from '../media.ts';
import { fresh, type Use } from './scene.ts';

export const forum: Use = async ({ member, friend, write }) => {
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

export const polls: Use = async ({ server, member, write }) => {
  const params = fresh();
  const closesAt = new Date(server.clock.now().getTime() + 3_600_000).toISOString();
  await member.api('PUT /polls/:id', {
    params,
    body: { question: write('question'), options: ['a', 'b'], closesAt },
  });
  await member.api('PUT /polls/:id/vote', { params, body: { option: 1 } });
};

export const chat: Use = async ({ member, friend, write, secret }) => {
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

export const events: Use = async ({ server, member, friend, write }) => {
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

export const streams: Use = async ({ server, member }) => {
  const params = fresh();
  const stream = { title: 'Noon', videoId: 'abc-DEF_123', startsAt: server.clock.now().toISOString() };
  await member.api('PUT /admin/streams/:id', { params, body: { ...stream, state: 'scheduled' } });
  await member.api('PUT /streams/:id/reminder', { params });
};

export const lounge: Use = async ({ server, member, write, secret }) => {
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

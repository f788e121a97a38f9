import { expect } from 'vitest';
import { archivePhotos } from '../archive.ts';
import { uploadPost } from '../posts.ts';
import { fresh, type Use } from './scene.ts';

export const posts: Use = async ({ server, member, friend, write, secret }) => {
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

export const portfolio: Use = async ({ server, member, friend, write }) => {
  const [album, postId] = [fresh(), await uploadPost(member)];
  await server.runJobs();
  await member.api('PUT /albums/:id', { params: album, body: { title: write('album') } });
  await member.api('PUT /albums/:id/posts/:postId', { params: { ...album, postId } });
  await member.api('PUT /members/:id/follow', { params: friend });
};

export const logbook: Use = async ({ member, write, secret }) => {
  const entries = [{ registration: 'HB-JMJ', day: '2020-01-01', note: secret(write('log line')) }];
  await member.api('POST /logbook/imports/:id/entries', {
    params: fresh(),
    body: { fileName: secret(write('file name')), entries },
  });
  const { photos } = await archivePhotos(member, [
    { registrations: ['HB-JMJ'], day: '2020-01-01' },
    { registrations: ['HB-JMJ'], day: '2020-01-01', fileName: secret(write('photo')) },
  ]);
  for (const blurred of photos.slice(0, 1))
    await member.api('DELETE /logbook/photos/:id', { params: blurred });
};

export const reading: Use = ({ member, photo }) =>
  member.api('PUT /readings/:id', { params: fresh(), body: { frame: photo.toString('base64') } });

import { afterAll, expect, test } from 'vitest';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer({ now: '2027-05-22T10:00:00Z' });
afterAll(server.stop);
const [lena, jonas, moderator] = await Promise.all([
  server.member(),
  server.member(),
  server.member({ role: 'mod' }),
]);

async function post(registration, day) {
  const id = await uploadPost(lena, { registration, takenAt: `${day}T12:00:00` });
  await server.runJobs();
  return { id };
}
const rowOf = async (registration) =>
  (await jonas.api('GET /liveries', { query: { registration } })).items[0];
const check = (member, params, confirms) =>
  member.api('PUT /posts/:id/livery-check', { params, body: { confirms } });

test('a shipped row says that nobody has checked it, until the latest photo confirms or questions it', async () => {
  expect(await rowOf('SX-DVQ')).toMatchObject({ standing: 'unchecked', standingOn: '2026-09-15' });
  const [april, may] = [await post('SX-DVQ', '2027-04-01'), await post('SX-DVQ', '2027-05-01')];
  await check(jonas, may, true);
  await check(jonas, may, true);
  await check(lena, april, false);
  expect(await rowOf('SX-DVQ')).toMatchObject({ standing: 'seen', standingOn: '2027-05-01' });
  expect(await jonas.api('GET /posts/:id/livery-check', { params: may })).toEqual({
    livery: 'Star Alliance',
    confirms: true,
  });

  await lena.api('DELETE /posts/:id', { params: may });
  const questioned = await rowOf('SX-DVQ');
  expect(questioned).toMatchObject({ standing: 'questioned', standingOn: '2027-04-01' });
  expect((await moderator.api('GET /liveries', { query: { show: 'questioned' } })).items).toEqual([
    questioned,
  ]);
  expect((await moderator.api('GET /notifications')).items).toMatchObject([{ link: `/post/${april.id}` }]);

  await moderator.api('PUT /liveries/:id', { params: questioned, body: questioned });
  expect(await rowOf('SX-DVQ')).toMatchObject({ standing: 'moderated' });
});

test('a question can be taken back, and its notice goes with it', async () => {
  const params = await post('SX-DVR', '2027-05-01');
  await check(jonas, params, false);
  await jonas.api('DELETE /posts/:id/livery-check', { params });
  expect(await rowOf('SX-DVR')).toMatchObject({ standing: 'unchecked' });
  expect(JSON.stringify(await moderator.api('GET /notifications'))).not.toContain(params.id);
});

test('a post from before the livery, of another aircraft or of a member who blocks is no evidence', async () => {
  const [old, recent] = [await post('EI-DVM', '2008-05-01'), await post('EI-DVM', '2027-05-01')];
  await expect(check(jonas, old, false)).rejects.toMatchObject({ code: 'not_found' });
  const other = { postId: recent.id, liveryId: (await rowOf('OE-LBO')).id, confirms: false };
  await expect(jonas.direct((db) => db.insertInto('liveryChecks').values(other).execute())).rejects.toThrow(
    'row-level security',
  );

  await check(lena, recent, true);
  await lena.api('PATCH /posts/:id', { params: recent, body: { registration: 'D-AIMA' } });
  expect(await rowOf('EI-DVM')).toMatchObject({ standing: 'unchecked' });

  const blocked = await post('EI-DVM', '2027-05-02');
  await lena.api('PUT /blocks/:id', { params: jonas });
  await expect(check(jonas, blocked, false)).rejects.toMatchObject({ code: 'not_found' });
});

import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { recording, statusOf, uploadAttachment } from '../../testing/media.ts';
import { startTestServer } from '../../testing/server.ts';

test('the last admin cannot leave, not even when two try at once', async () => {
  await using server = await startTestServer();
  const first = await server.member({ role: 'admin' });
  await expect(first.api('PUT /me/deletion')).rejects.toMatchObject({ code: 'last_admin' });
  const second = await server.member({ role: 'admin' });
  const outcomes = await Promise.allSettled([first, second].map(({ api }) => api('PUT /me/deletion')));
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test("the lounge's media and the ads' pictures stay when the admin who uploaded them leaves", async () => {
  await using server = await startTestServer();
  const [leaving, staying] = [await server.member({ role: 'admin' }), await server.member({ role: 'admin' })];
  const content = await recording('m4a', '-f lavfi -i sine=d=1');
  const attachmentId = await uploadAttachment(leaving, 'lounge', { kind: 'audio', content });
  const imageId = await uploadAttachment(leaving, 'ad');
  await server.runJobs();
  const params = { id: randomUUID() };
  await leaving.direct((db) =>
    db
      .insertInto('loungeItems')
      .values({ ...params, attachmentId, title: 'Ton' })
      .execute(),
  );
  await leaving.api('PUT /admin/ads/:id', {
    params,
    body: { advertiser: 'Club', title: 'Treffen', body: '', link: '/events', imageId, active: true },
  });
  const pictureStatus = async () =>
    statusOf(`${(await staying.api('GET /admin/ads'))[0].image?.baseUrl}/thumb`);

  await leaving.api('PUT /me/deletion');
  expect(await pictureStatus()).toBe(200);
  server.clock.advance({ hours: 15 * 24 });
  await server.runScheduled('data-rights.purge');
  expect(await server.db.selectFrom('profiles').select('id').execute()).toEqual([{ id: staying.id }]);
  expect(await server.db.selectFrom('loungeItems').select('id').execute()).toEqual([params]);
  expect(await pictureStatus()).toBe(200);
  const { url } = await staying.api('GET /attachments/:id/original', { params: { id: attachmentId } });
  expect(await statusOf(url)).toBe(200);
});

test('a link to an original ends with a request for deletion, and after ten minutes', async () => {
  await using server = await startTestServer();
  const links = [];
  const [leaving, staying] = await server.members(2);
  for (const member of [leaving, staying]) {
    const params = { id: await uploadAttachment(member, 'avatar') };
    links.push((await member.api('GET /attachments/:id/original', { params })).url);
  }
  await leaving.api('PUT /me/deletion');
  expect(await Promise.all(links.map(statusOf))).toEqual([404, 200]);
  server.clock.advance({ minutes: 11 });
  expect(await statusOf(links[1])).toBe(403);
});

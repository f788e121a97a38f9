import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const [admin, moderator] = [await server.member({ role: 'admin' }), await server.member({ role: 'mod' })];
const crash = {
  platform: 'ios',
  build: '1.0.0',
  screen: 'post/[id]',
  fatal: true,
  name: 'TypeError',
  message: 'Cannot read property',
  frames: ['PostCard main.jsbundle:1:345'],
};
const report = (change = {}) => server.signedOut.api('POST /crashes', { body: { ...crash, ...change } });

test('reports are counted by kind, shown to admins alone, and kept for 30 days', async () => {
  await report({ platform: 'web' });
  server.clock.advance({ minutes: 1 });
  await Promise.all([report(), report()]);
  expect(await admin.api('GET /admin/crashes')).toMatchObject([
    { ...crash, count: 2 },
    { platform: 'web', count: 1 },
  ]);
  await expect(moderator.api('GET /admin/crashes')).rejects.toMatchObject({ code: 'forbidden' });
  expect(await moderator.direct((db) => db.selectFrom('crashes').selectAll().execute())).toEqual([]);

  server.clock.advance({ hours: 31 * 24 });
  await server.runScheduled('crashes.sweep');
  expect(await server.db.selectFrom('crashes').selectAll().execute()).toEqual([]);
});

test.each([
  { message: 'No member lena@example.org' },
  { screen: 'member/0b9f6c2e-1d4a-4c7e-9a55-3e1f0c8d7b21' },
  { frames: ['open https://spotter.example/?code=secret:1:2'] },
])('a report with %o is refused', (change) =>
  expect(report(change)).rejects.toMatchObject({ code: 'invalid_input' }),
);

import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const [moderator, admin] = await Promise.all([
  server.member({ role: 'mod' }),
  server.member({ role: 'admin' }),
]);
const report = (reporter, { id }) =>
  reporter.api('POST /reports', { body: { targetType: 'profile', targetId: id, reason: 'spam' } });
const isShown = ({ id }) =>
  admin.api('GET /members/:id', { params: { id } }).then(
    () => true,
    () => false,
  );
const caseOf = async ({ id }) =>
  (await moderator.api('GET /admin/cases', { query: { limit: 100 } })).items.find(
    ({ authorId }) => authorId === id,
  );
const decide = (judge, { id }, decision, reason = 'Advertising') =>
  judge.api('PUT /admin/cases/:id/decision', { params: { id }, body: { decision, reason } });
const suspend = (judge, { id }, decision = 'removed') =>
  judge.api('PUT /admin/members/:id/suspension', { params: { id }, body: { decision, reason: 'Insults' } });

async function notices(member) {
  await server.runJobs();
  const rows = await server.db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', member.id)
    .execute();
  return JSON.stringify(rows);
}

test('only three different members hide an item, and its author is told', async () => {
  const [author, first, second, third] = await server.members(4);
  for (const reporter of [first, first, first, second]) await report(reporter, author);
  expect(await isShown(author)).toBe(true);
  expect((await author.api('GET /me/cases')).items).toEqual([]);

  await report(third, author);
  expect(await isShown(author)).toBe(false);
  expect(await caseOf(author)).toMatchObject({
    state: 'hidden',
    reportCount: 3,
    excerpt: author.displayName,
  });
  expect(await notices(author)).toContain('Three members reported it');
});

test('the staff hear once of a report and once of its appeal, but not of their own case', async () => {
  const [first, second] = await server.members(2);
  const [author, judge] = await Promise.all([server.member({ role: 'mod' }), server.member({ role: 'mod' })]);
  const titles = async (member) => {
    await server.runJobs();
    const { items } = await member.api('GET /notifications');
    return items
      .filter(({ link }) => link === '/admin/reports')
      .map(({ title }) => title)
      .sort();
  };
  for (const reporter of [first, second]) await report(reporter, author);
  expect(await titles(judge)).toEqual(['Neue Meldung']);

  const { id } = await caseOf(author);
  await decide(judge, { id }, 'removed');
  server.clock.advance({ minutes: 1 });
  await author.api('PUT /me/cases/:id/appeal', { params: { id }, body: { appeal: 'It is my name' } });
  expect(await titles(judge)).toEqual(['Neue Meldung', 'Neuer Widerspruch']);
  expect(await titles(author)).toEqual([]);
  expect(await titles(first)).toEqual([]);
});

test('three reports at the same moment hide it too', async () => {
  const [author, ...reporters] = await server.members(4);
  await Promise.all(reporters.map((reporter) => report(reporter, author)));
  expect(await isShown(author)).toBe(false);
});

test('what a moderator has cleared stays up, though new reports reach the queue', async () => {
  const [author, first, ...later] = await server.members(5);
  await report(first, author);
  await decide(moderator, await caseOf(author), 'cleared');
  await report(first, author);
  expect(await caseOf(author)).toBeUndefined();

  for (const reporter of later) await report(reporter, author);
  expect(await isShown(author)).toBe(true);
  expect(await caseOf(author)).toMatchObject({ state: 'cleared', reportCount: 4 });
});

test('a removal reaches its author with the reason, and can be appealed once', async () => {
  const [author, reporter] = await server.members(2);
  await report(reporter, author);
  const known = await caseOf(author);
  await decide(moderator, known, 'removed', 'Shop links in the bio');
  expect(await notices(author)).toContain('Shop links in the bio');

  const appeal = (member, words) =>
    member.api('PUT /me/cases/:id/appeal', { params: known, body: { appeal: words } });
  await expect(appeal(reporter, 'Not mine')).rejects.toMatchObject({ code: 'not_found' });
  await appeal(author, 'It is my club');
  expect(await caseOf(author)).toMatchObject({ appeal: 'It is my club' });
  await decide(admin, known, 'removed', 'Still a shop');
  await expect(appeal(author, 'Please')).rejects.toMatchObject({ code: 'already_appealed' });

  await decide(admin, known, 'cleared', 'The links are gone');
  expect(await isShown(author)).toBe(true);
  expect((await moderator.api('GET /admin/log')).items[0]).toMatchObject({
    actorName: admin.displayName,
    subject: author.displayName,
    outcome: 'cleared',
  });
});

test('nobody reports themselves or what they cannot see, and authors never learn who reported', async () => {
  const [author, blocked, reporter] = await server.members(3);
  await author.api('PUT /blocks/:id', { params: { id: blocked.id } });
  await expect(report(author, author)).rejects.toMatchObject({ code: 'own_item' });
  await expect(report(blocked, author)).rejects.toMatchObject({ code: 'not_found' });
  await report(reporter, author);
  expect(await author.direct((db) => db.selectFrom('reports').selectAll().execute())).toEqual([]);
  expect(await reporter.direct((db) => db.selectFrom('moderationCases').selectAll().execute())).toEqual([]);
});

test('a suspension holds at once for a token already issued, also past the API, and leaves the appeal open', async () => {
  const [member] = await server.members(1);
  await suspend(moderator, member);
  await expect(member.api('GET /friends')).rejects.toMatchObject({ code: 'suspended' });
  await expect(
    member.direct((db) => db.updateTable('profiles').set({ bio: 'Hi' }).execute()),
  ).rejects.toThrow('suspended');

  const [suspension] = (await member.api('GET /me/cases')).items;
  expect(suspension).toMatchObject({ targetType: 'account', reason: 'Insults' });
  await member.api('PUT /me/cases/:id/appeal', { params: suspension, body: { appeal: 'Sorry' } });
  await decide(moderator, await caseOf(member), 'cleared');
  expect(await member.api('GET /friends')).toEqual([]);
});

test('the staff cannot turn on each other or themselves, and a lost role holds at once', async () => {
  const other = await server.member({ role: 'mod' });
  await expect(suspend(other, admin)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(suspend(admin, admin)).rejects.toMatchObject({ code: 'own_case' });
  const setRole = ({ id }, role) =>
    admin.api('PUT /admin/members/:id/role', { params: { id }, body: { role } });
  await expect(setRole(admin, 'user')).rejects.toMatchObject({ code: 'own_role' });

  await setRole(other, 'user');
  await expect(other.api('GET /admin/cases')).rejects.toMatchObject({ code: 'forbidden' });
});

test('the member list pages through everyone once', async () => {
  const seen = [];
  let cursor;
  do {
    const page = await moderator.api('GET /admin/members', { query: { limit: 7, cursor } });
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  const all = await server.db.selectFrom('profiles').select('id').execute();
  expect(seen.sort()).toEqual(all.map(({ id }) => id).sort());
});

test('those who reported hear of each outcome once, without the reason that the author gets', async () => {
  const [author, first, second] = await server.members(3);
  const outcomes = async (member) => (await notices(member)).match(/was removed|stays up/g);
  await report(first, author);
  const known = await caseOf(author);
  expect(await outcomes(first)).toBeNull();

  await decide(moderator, known, 'cleared');
  expect(await outcomes(first)).toEqual(['stays up']);

  await report(second, author);
  await decide(moderator, known, 'cleared', 'Still fine');
  expect([await outcomes(first), await outcomes(second)]).toEqual([['stays up'], ['stays up']]);

  await decide(moderator, known, 'removed');
  expect(await outcomes(first)).toContain('was removed');
  expect(await notices(first)).not.toContain('Advertising');
});

import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

test('a member changes their profile, and others see only its public part', async () => {
  const [lena, jonas] = await Promise.all([server.member({ premium: true }), server.member()]);
  const change = { displayName: 'Lena Brandt', homeAirport: 'FRA', timeZone: 'Europe/Zurich' };
  expect(await lena.api('PATCH /me', { body: change })).toMatchObject({ ...change, premium: true });

  const seen = await jonas.api('GET /members/:id', { params: { id: lena.id } });
  expect(seen).toMatchObject({ displayName: 'Lena Brandt', homeAirport: 'FRA' });
  expect(seen).not.toHaveProperty('timeZone');
  const premiumEnd = jonas.direct((db) => db.selectFrom('profiles').select('premiumUntil').execute());
  await expect(premiumEnd).rejects.toThrow('permission denied');
});

test.each([{ role: 'admin' }, { premiumUntil: '2100-01-01' }, { suspendedAt: null }])(
  'a member cannot set %o, by the API or past it',
  async (change) => {
    const lena = await server.member();
    expect(await lena.api('PATCH /me', { body: change })).toMatchObject({ role: 'user', premium: false });
    await expect(lena.direct((db) => db.updateTable('profiles').set(change).execute())).rejects.toThrow(
      'permission denied',
    );
  },
);

test('sign-up data gives a name and a language, never a role, and the email address stays out of the name', async () => {
  async function signUp(data) {
    const id = randomUUID();
    await sql`insert into auth.users (id, email, raw_user_meta_data) values (${id}, ${`mara.${id}@members.example`}, ${JSON.stringify(data)})`.execute(
      server.db,
    );
    return server.db.selectFrom('profiles').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  }
  expect(
    await signUp({ display_name: ' Mara ', language: 'en', role: 'admin', accepted_terms: true }),
  ).toMatchObject({
    displayName: 'Mara',
    language: 'en',
    role: 'user',
    termsAcceptedAt: server.clock.now().toISOString(),
  });
  expect(await signUp({})).toMatchObject({
    displayName: expect.stringMatching(/^Spotter \w{4}$/),
    termsAcceptedAt: null,
  });
});

test('premium ends by the clock', async () => {
  const lena = await server.member({
    premiumUntil: new Date(server.clock.now().getTime() + 1000).toISOString(),
  });
  expect(await lena.api('GET /me')).toMatchObject({ premium: true });
  server.clock.advance({ seconds: 1 });
  expect(await lena.api('GET /me')).toMatchObject({ premium: false });
});

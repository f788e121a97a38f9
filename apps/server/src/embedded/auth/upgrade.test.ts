import { App, getAuthSchemaSql, SUPABASE_AUTH_HELPERS_SQL } from '@supabase/lite';
import { createPostgresConnection } from '@supabase/lite/postgres';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, inject, onTestFinished, test } from 'vitest';
import { releasedMigrations } from '../../../../../scripts/schema/releases.ts';
import { copyDatabase } from '../../testing/database-copy.ts';
import { startSignInServer } from '../../testing/sign-in.ts';
import { applyMigrations, migrate } from '../database/migrate.ts';
import { readSqlFiles } from '../database/sql-files.ts';

const JWT_SECRET = 'the secret that release 1 signed with';

async function emptyDatabase() {
  const database = await copyDatabase(
    Object.assign(new URL(inject('templateUrl')), { pathname: '/template1' }).href,
  );
  onTestFinished(database.drop);
  const client = new pg.Client(database.url);
  await client.connect();
  return { database, client };
}

/** A database whose Auth tables are made and filled by the library of release 1. */
async function releasedAuth() {
  const { database, client } = await emptyDatabase();
  await client.query(`${getAuthSchemaSql()}; ${SUPABASE_AUTH_HELPERS_SQL};
    create schema extensions; create schema realtime; create table realtime.long_messages ();
    create function realtime.send(jsonb, text, text, boolean) returns void language sql as '';
    grant usage on schema public, auth, extensions to anon, authenticated`);
  await client.end();
  const connection = createPostgresConnection({ url: database.url });
  const app = new App({
    connection,
    auth: { enabled: true, jwt_secret: JWT_SECRET, email: { enable_confirmations: false } },
  });
  const post = async (path, body) =>
    (
      await app.fetch(
        new Request(`http://localhost/auth/v1${path}`, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(body),
        }),
      )
    ).json();
  return { url: database.url, post, close: () => connection.close() };
}

test("release 1's passwords and devices go on working, and can be signed out", async () => {
  const released = await releasedAuth();
  // Longer than the 72 bytes that bcrypt reads.
  const account = { email: 'anne@club.example', password: 'Überführungsflüge '.repeat(4) };
  const phone = await released.post('/signup', account);
  const laptop = await released.post('/token?grant_type=password', account);
  await released.post('/token?grant_type=refresh_token', { refresh_token: laptop.refresh_token });
  await released.close();
  await migrate(released.url);

  const server = await startSignInServer(released.url, { JWT_SECRET });
  onTestFinished(server.stop);
  await sql`insert into profiles (id, display_name) select id, 'Anne' from auth.users`.execute(
    server.context.db,
  );
  const headers = { authorization: `Bearer ${phone.access_token}` };
  const status = async () => (await fetch(`${server.url}/functions/v1/api/me`, { headers })).status;
  expect(await status()).toBe(200);
  // The laptop never got the answer to its last refresh.
  for (const device of [phone, laptop])
    expect((await server.device().refreshSession(device)).data.user).toMatchObject({ id: phone.user.id });

  const auth = server.device();
  expect((await auth.signInWithPassword(account)).error).toBeNull();
  await auth.signOut({ scope: 'others' });
  expect(await status()).toBe(401);
});

test('an unconfirmed sign-up of release 1 leaves the member search, and what was written to it stays', async () => {
  const { database, client } = await emptyDatabase();
  onTestFinished(() => client.end());
  const migrations = await readSqlFiles('migrations');
  await applyMigrations(database.url, migrations.slice(0, releasedMigrations.size));
  await client.query(`
    insert into auth.users (email, email_verified, confirmation_sent_at, raw_user_meta_data) values
      ('anne@club.example', true, now(), '{"display_name": "Anne"}'), ('ben@club.example', false, now(), '{"display_name": "Ben"}');
    select set_config('request.jwt.claim.sub', id::text, true) from auth.users where email_verified;
    insert into messages (id, conversation_id, body)
    select gen_random_uuid(), private.direct_conversation(id), 'Hallo' from auth.users where not email_verified`);
  await migrate(database.url);

  expect((await client.query('select folded_name from private.member_names')).rows).toEqual([
    { folded_name: 'anne' },
  ]);
  expect((await client.query('select body from messages')).rows).toEqual([{ body: 'Hallo' }]);
});

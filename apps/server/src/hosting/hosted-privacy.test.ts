import { randomUUID } from 'node:crypto';
import { messageAdded } from '@spotter/domain/chat/broadcasts';
import { LOUNGE_ID } from '@spotter/domain/chat/limits';
import { locationMoved } from '@spotter/domain/friends/live-location';
import { decodeJwt } from 'jose';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { readSqlFiles } from '../embedded/database/sql-files.ts';
import { makeFriends } from '../testing/friends.ts';
import { HOSTED_TABLES } from '../testing/hosted-project.ts';
import { startTestServer } from '../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const run = async (query) => (await query.execute(server.db)).rows;
await run(sql.raw(HOSTED_TABLES));
const hostedOnly = (await readSqlFiles('migrations')).find(({ name }) => name === 'hosted_sign_in');
await run(sql.raw(hostedOnly?.source ?? ''));

test('Realtime stores no position and no text, and each hint leads its recipient to the content', async () => {
  const [lena, ben, stranger] = await server.members(3);
  await makeFriends(lena, ben);
  await lena.api('PUT /me/sharing', { body: { lat: 50.0379, lng: 8.5622, minutes: 60 } });
  const direct = await lena.api('PUT /members/:id/conversation', { params: ben });
  for (const conversationId of [direct.id, LOUNGE_ID]) {
    server.clock.set('2027-02-06T19:00:00Z');
    await lena.api('PUT /messages/:id', {
      params: { id: randomUUID() },
      body: { conversationId, body: 'Am Zaun' },
    });
  }
  server.clock.set('2027-02-06T11:00:00Z');
  const stored = await run(sql`select * from realtime.messages`);
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`50\\.0379|8\\.5622|Am Zaun|${lena.displayName}`));

  const read = (member, { name, readAt }) => {
    const hint = stored.find(({ topic, event }) => topic === `user:${ben.id}` && event === `${name}:hint`);
    return member.api(readAt, { params: hint.payload });
  };
  expect(await read(ben, locationMoved)).toMatchObject({ memberId: lena.id, lat: 50.0379 });
  expect(await read(ben, messageAdded)).toMatchObject({ body: 'Am Zaun' });
  for (const broadcast of [locationMoved, messageAdded])
    await expect(read(stranger, broadcast)).rejects.toMatchObject({ code: 'not_found' });
});

test('a signed-out token cannot join a topic', async () => {
  const { id, token, direct } = await server.member();
  await run(sql`select private.publish('community', 'note', '{}')`);
  const mayJoin = () =>
    direct(async (db) => {
      const claims = JSON.stringify(decodeJwt(token));
      await sql`select set_config('realtime.topic', 'community', true), set_config('request.jwt.claims', ${claims}, true)`.execute(
        db,
      );
      return (await sql`select from realtime.messages`.execute(db)).rows.length > 0;
    });
  expect(await mayJoin()).toBe(true);
  await run(sql`delete from auth.sessions where user_id = ${id}`);
  expect(await mayJoin()).toBe(false);
});

test('a change of address ends the sessions', async () => {
  const { id, api } = await server.member();
  await run(sql`update auth.users set email = 'moved@club.example' where id = ${id}`);
  await expect(api('GET /me')).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a second mail to an unconfirmed address voids the password that the first came with', async () => {
  const id = randomUUID();
  await run(
    sql`insert into auth.users (id, encrypted_password, email_verified) values (${id}, 'hash', false)`,
  );
  const mail = () =>
    run(
      sql`update auth.users set confirmation_sent_at = clock_timestamp() where id = ${id} returning encrypted_password`,
    );
  expect([await mail(), await mail()]).toEqual([
    [{ encryptedPassword: 'hash' }],
    [{ encryptedPassword: null }],
  ]);
});

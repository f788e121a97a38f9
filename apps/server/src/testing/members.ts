import { randomUUID } from 'node:crypto';
import { SignJWT } from 'jose';
import { sql, type Updateable } from 'kysely';
import type { Context } from '../core/context.ts';
import type { Profiles } from '../core/database/tables.generated.ts';

export type MemberTraits = Updateable<Profiles> & { premium?: boolean };

/** Signs the member in on a new device. */
export async function accessTokenFor({ settings, db }: Context, id: string) {
  const sessionId = randomUUID();
  await sql`insert into auth.sessions (id, user_id) select ${sessionId}, id from auth.users where id = ${id}`.execute(
    db,
  );
  return new SignJWT({ role: 'authenticated', session_id: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(id)
    .setAudience('authenticated')
    .setExpirationTime('1d')
    .sign(new TextEncoder().encode(settings.JWT_SECRET));
}

/** For a profile's `createdAt`: old enough for its reports to count. */
export const TWO_DAYS_AGO = sql<string>`private.now() - interval '2 days'`;

/** A member as sign-up would make one, but with no password. */
export async function createMember(context: Context, { premium, ...traits }: MemberTraits = {}) {
  const id = randomUUID();
  const email = `${id.slice(0, 8)}@members.example`;
  await sql`
    insert into auth.users (id, email, email_confirmed_at, raw_user_meta_data)
    values (${id}, ${email}, now(), '{"accepted_terms": true}')
  `.execute(context.db);
  const { displayName } = await context.db
    .updateTable('profiles')
    .set({ premiumUntil: premium ? '2100-01-01T00:00:00Z' : null, createdAt: TWO_DAYS_AGO, ...traits })
    .where('id', '=', id)
    .returning('displayName')
    .executeTakeFirstOrThrow();
  return { id, email, displayName, token: await accessTokenFor(context, id) };
}

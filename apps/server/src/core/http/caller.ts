import type { Role } from '@spotter/domain/account/member';
import type { Access } from '@spotter/domain/api/endpoint';
import { ApiError } from '@spotter/domain/api/errors';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { prepared, type Statement } from '../database/prepared.ts';
import type { Member, Scope } from './implement.ts';
import type { Claims } from './token.ts';

const STATEMENT_TIMEOUT = '30s';

interface Standing {
  role: Role | null;
  premium: boolean;
  suspended: boolean;
  leaving: boolean;
  signedIn: boolean;
}

/** It gives up the server's rights even if there is no such member, because a statement may follow unasked. */
const takeIdentity = prepared(
  () => sql<Standing>`
    select role, coalesce(premium_until > private.now(), false) as premium,
      suspended_at is not null as suspended, deletion_requested_at is not null as leaving,
      $3::uuid is null or exists (select from auth.sessions where sessions.id = $3::uuid) as signed_in,
      set_config('request.jwt.claims', $2, true),
      set_config('request.jwt.claim.sub', $1::text, true),
      set_config('statement_timeout', ${sql.lit(STATEMENT_TIMEOUT)}, true),
      set_config('role', 'authenticated', true)
    from (select) as caller left join public.profiles on id = $1::uuid
  `,
);

const becomeMember = ({ sub, session_id }: Claims) =>
  takeIdentity(sub, JSON.stringify({ sub, role: 'authenticated', session_id }), session_id ?? null);

function admit({ sub }: Claims, access: Access, standing: Standing | undefined): Member {
  if (!standing?.role) throw new ApiError('unauthorized', 'This account no longer exists.');
  if (!standing.signedIn) throw new ApiError('unauthorized', 'This device has been signed out.');
  const { role, premium, suspended, leaving } = standing;
  if (access !== 'account') {
    if (suspended) throw new ApiError('suspended', 'This account is suspended.');
    if (leaving) throw new ApiError('deletion_pending', 'This account is awaiting deletion.');
  }
  if ((access === 'moderator' && role === 'user') || (access === 'admin' && role !== 'admin')) {
    throw new ApiError('forbidden', `This needs the role ${access}.`);
  }
  return { id: sub, role, premium };
}

/** Runs `work` in a transaction as the member. Role and standing are read now, never from the token. */
export function asMember<Result>(
  { db, settings, clock, log, use }: Context,
  claims: Claims,
  access: Access,
  work: (scope: Scope) => Result | Promise<Result>,
) {
  return db.transaction().execute(async (tx) => {
    const [standing] = await becomeMember(claims).execute(tx);
    return work({ db: tx, member: admit(claims, access, standing), now: clock.now(), settings, log, use });
  });
}

/** The same for one statement that only reads. It runs before the standing is known, which then decides on its rows. */
export async function readAsMember<Row>(
  { inOneTrip }: Context,
  claims: Claims,
  access: Access,
  read: Statement<Row>,
) {
  const [[standing], rows] = await inOneTrip(claims.sub, becomeMember(claims), read);
  admit(claims, access, standing);
  return rows;
}

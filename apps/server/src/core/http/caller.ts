import type { Role } from '@spotter/domain/account/member';
import type { Access } from '@spotter/domain/api/endpoint';
import { ApiError } from '@spotter/domain/api/errors';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { prepared } from '../database/prepared.ts';
import type { Scope } from './implement.ts';
import type { Claims } from './token.ts';

const STATEMENT_TIMEOUT = '30s';

interface Standing {
  role: Role;
  premium: boolean;
  suspended: boolean;
  leaving: boolean;
}

const becomeMember = prepared(
  () => sql<Standing>`
    select role, coalesce(premium_until > private.now(), false) as premium,
      suspended_at is not null as suspended, deletion_requested_at is not null as leaving,
      set_config('request.jwt.claims', $2, true),
      set_config('request.jwt.claim.sub', id::text, true),
      set_config('statement_timeout', ${sql.lit(STATEMENT_TIMEOUT)}, true),
      set_config('role', 'authenticated', true)
    from public.profiles where id = $1
  `,
);

function checkAccess(access: Access, { role, suspended, leaving }: Standing) {
  if (access === 'account') return;
  if (suspended) throw new ApiError('suspended', 'This account is suspended.');
  if (leaving) throw new ApiError('deletion_pending', 'This account is awaiting deletion.');
  if ((access === 'moderator' && role === 'user') || (access === 'admin' && role !== 'admin')) {
    throw new ApiError('forbidden', `This needs the role ${access}.`);
  }
}

/** Runs `work` in a transaction as the member. Role and standing are read now, never from the token. */
export function asMember<Result>(
  { db, settings, clock, log, use }: Context,
  claims: Claims,
  access: Access,
  work: (scope: Scope) => Result | Promise<Result>,
) {
  return db.transaction().execute(async (tx) => {
    const [standing] = await becomeMember(
      tx,
      claims.sub,
      JSON.stringify({ sub: claims.sub, role: 'authenticated' }),
    );
    if (!standing) throw new ApiError('unauthorized', 'This account no longer exists.');
    checkAccess(access, standing);
    const member = { id: claims.sub, role: standing.role, premium: standing.premium };
    return work({ db: tx, member, now: clock.now(), settings, log, use });
  });
}

import { ApiError } from '@spotter/domain/api/errors';
import { SignJWT } from 'jose';
import { sql } from 'kysely';
import { tokenVerifier } from '../../core/http/token.ts';
import { headersOf, needed, Refusal, refusalCode, type Call } from './call.ts';
import type { SignedIn, User } from './engine.ts';
import { lanes } from './lanes.ts';
import { asGuess } from './limits.ts';

const ACCESS_SECONDS = 3600;
const AUDIENCE = { aud: 'authenticated', role: 'authenticated' };

/** A user as Supabase Auth shows one. */
export const presentUser = ({ id, email, ...user }: User) => ({
  id,
  ...AUDIENCE,
  email,
  email_confirmed_at: user.confirmedAt ?? undefined,
  last_sign_in_at: user.lastSignInAt ?? undefined,
  app_metadata: { provider: 'email', providers: ['email'], ...user.appMetadata },
  user_metadata: user.userMetadata ?? {},
  identities: [{ id, identity_id: id, user_id: id, provider: 'email', identity_data: { sub: id, email } }],
  created_at: user.createdAt,
  updated_at: user.updatedAt,
  is_anonymous: false,
});

const sessionBy = (call: Call, token: string) =>
  call.engine.api.getSession({ headers: headersOf(call, token) });

/** Better Auth's session token serves as the refresh token. An access token names the session, and ends with it. */
export async function presentSession(call: Call, sessionToken: string) {
  const signedIn = await sessionBy(call, sessionToken);
  if (!signedIn) throw new Refusal(400, 'refresh_token_not_found', 'This session has ended.');
  const { session, user } = signedIn;
  const expiresAt = Math.floor(Date.now() / 1000) + ACCESS_SECONDS;
  return {
    access_token: await new SignJWT({ ...AUDIENCE, sub: user.id, email: user.email, session_id: session.id })
      .setProtectedHeader({ alg: 'HS256', typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime(expiresAt)
      .sign(new TextEncoder().encode(call.settings.JWT_SECRET)),
    token_type: 'bearer',
    expires_in: ACCESS_SECONDS,
    expires_at: expiresAt,
    refresh_token: session.token,
    user: presentUser(user),
  };
}

/** For a user who has just shown that the account is theirs. Gives the session's token. */
export async function openSession({ engine, userAgent, network }: Call, userId: string) {
  return (await engine.store.createSession(userId, false, { userAgent, ipAddress: network })).token;
}

export async function sessionWithId(call: Call, id: string | undefined) {
  const { rows } = await sql<{
    token: string;
  }>`select token from auth.sessions where id = ${id ?? null}`.execute(call.db);
  return rows[0] && sessionBy(call, rows[0].token);
}

export async function callerOf(call: Call): Promise<SignedIn> {
  const claims = await call
    .use(tokenVerifier)(call.accessToken)
    .catch((error: unknown) => {
      throw error instanceof ApiError ? new Refusal(403, 'bad_jwt', error.message) : error;
    });
  const signedIn = await sessionWithId(call, claims.session_id);
  if (!signedIn) throw new Refusal(403, 'session_not_found', 'This session has ended.');
  return signedIn;
}

async function signInWithPassword(call: Call) {
  const body = { email: needed(call, 'email'), password: needed(call, 'password') };
  const signedIn = await asGuess(call, 'password', body.email, async () =>
    call
      .use(lanes)
      .members(() => call.engine.api.signInEmail({ body, headers: headersOf(call) }))
      .catch((error: unknown) => {
        if (refusalCode(error) === 'EMAIL_NOT_VERIFIED')
          throw new Refusal(400, 'email_not_confirmed', 'The address is not confirmed yet.');
      }),
  );
  if (!signedIn) throw new Refusal(400, 'invalid_credentials', 'The address or the password is wrong.');
  return signedIn.token;
}

async function refreshedToken(call: Call) {
  const given = needed(call, 'refresh_token');
  const { rows } = await sql<{ token: string }>`
    select token from auth.sessions where token = ${given} or former_token = ${given}
  `.execute(call.db);
  return rows[0]?.token ?? '';
}

export async function grantToken(call: Call) {
  const grant = call.input.grant_type;
  if (grant === 'password') return presentSession(call, await signInWithPassword(call));
  if (grant === 'refresh_token') return presentSession(call, await refreshedToken(call));
  throw new Refusal(400, 'validation_failed', 'The grant type is "password" or "refresh_token".');
}

export async function signOut(call: Call) {
  const { api, store } = call.engine;
  const { session, user } = await callerOf(call);
  const { scope = 'local' } = call.input;
  if (scope === 'local') await store.deleteSession(session.token);
  else if (scope === 'global') await store.deleteUserSessions(user.id);
  else if (scope === 'others') await api.revokeOtherSessions({ headers: headersOf(call, session.token) });
  else throw new Refusal(400, 'validation_failed', 'The scope is "local", "global" or "others".');
}

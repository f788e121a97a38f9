import { ApiError } from '@spotter/domain/api/errors';
import { MINUTE_MS } from '@spotter/domain/time/units';
import {
  createRemoteJWKSet,
  customFetch,
  errors,
  jwtVerify,
  type JWTPayload,
  type JWTVerifyGetKey,
} from 'jose';
import { fetchText } from '../../services/fetch-json.ts';
import { defineService } from '../context.ts';
import { recent } from '../recent.ts';
import type { Settings } from '../settings/index.ts';

/** Auth names a session in every token. One without was made with the signing key itself, and cannot be signed out. */
export type Claims = JWTPayload & { sub: string; session_id?: string };

const KEY_LIST_LIMITS = { seconds: 5, megabytes: 1, redirect: 'error' } as const;
const REMEMBERED_TOKENS = 5000;
/** So that a key which is withdrawn soon stops working. */
const REMEMBERED_MS = MINUTE_MS;

function keySource({ SUPABASE_URL, JWT_SECRET }: Settings): JWTVerifyGetKey {
  const published =
    SUPABASE_URL &&
    createRemoteJWKSet(new URL('/auth/v1/.well-known/jwks.json', SUPABASE_URL), {
      [customFetch]: async (url) => new Response(await fetchText(url, KEY_LIST_LIMITS)),
    });
  const shared =
    JWT_SECRET &&
    crypto.subtle.importKey(
      'raw',
      new TextEncoder().encode(JWT_SECRET),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['verify'],
    );
  return (header, token) => {
    if (header.alg === 'HS256' && shared) return shared;
    if (header.alg !== 'HS256' && published) return published(header, token);
    throw new errors.JOSEAlgNotAllowed();
  };
}

/** These say that the published keys could not be fetched or read, and nothing about the token. */
const isOutage = (error: unknown) =>
  !(error instanceof errors.JOSEError) ||
  error instanceof errors.JWKSTimeout ||
  error instanceof errors.JWKSInvalid ||
  error.code === 'ERR_JOSE_GENERIC';

/** Checks an access token of Supabase Auth: by the shared secret, or by a hosted project's published keys. */
export const tokenVerifier = defineService(({ settings }) => {
  const keys = keySource(settings);
  const verified = recent<{ claims: Claims; until: number }>(REMEMBERED_TOKENS);
  return async (token: string): Promise<Claims> => {
    const known = verified.get(token);
    if (known && known.until > Date.now()) return known.claims;
    try {
      const { payload } = await jwtVerify(token, keys, {
        algorithms: ['HS256', 'ES256', 'RS256'],
        audience: 'authenticated',
        requiredClaims: ['sub', 'exp'],
      });
      const until = Math.min(Number(payload.exp) * 1000, Date.now() + REMEMBERED_MS);
      return verified.keep(token, { claims: payload as Claims, until }).claims;
    } catch (error) {
      if (isOutage(error)) throw new ApiError('unavailable', 'The sign-in service cannot be reached.');
      throw new ApiError('unauthorized', 'The access token is not valid or has expired.');
    }
  };
});

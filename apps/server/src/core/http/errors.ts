import { ApiError, type CommonErrorCode } from '@spotter/domain/api/errors';
import type { Context as HonoContext } from 'hono';
import { NoResultError } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { RateLimited } from './rate-limit.ts';

/** Raised by `private.refuse`, with the error's code as the hint. */
const REFUSAL = 'SP000';

const UNAVAILABLE = ['unavailable', 'The database is busy or cannot be reached. Try again.'] as const;
const FULL = ['storage_full', "The server's disk is full."] as const;

/** By SQLSTATE, by its two-character class, or by system error. */
const KNOWN: Record<string, readonly [CommonErrorCode, string]> = {
  '42501': ['forbidden', 'You may not do this.'],
  '23505': ['conflict', 'This exists already.'],
  '23P01': ['conflict', 'This overlaps with something that exists.'],
  '23503': ['not_found', 'Something that this refers to does not exist.'],
  '23': ['invalid_input', 'A value breaks a rule.'],
  '22': ['invalid_input', 'A value is malformed or out of range.'],
  '54': ['too_large', 'A value is too large.'],
  '53100': FULL,
  ENOSPC: FULL,
  EDQUOT: FULL,
  '08': UNAVAILABLE,
  '40': UNAVAILABLE,
  '53': UNAVAILABLE,
  '57': UNAVAILABLE,
  ECONNREFUSED: UNAVAILABLE,
  ECONNRESET: UNAVAILABLE,
  EPIPE: UNAVAILABLE,
};

/** node-postgres gives these no code. */
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

function toApiError(error: Error & { code?: string }) {
  if (error instanceof ApiError) return error;
  if (error instanceof NoResultError)
    return new ApiError('not_found', 'This does not exist, or you cannot see it.');
  if (LOST_CONNECTION.test(error.message)) return new ApiError(...UNAVAILABLE);
  const database = error instanceof pg.DatabaseError ? error : undefined;
  if (database?.code === REFUSAL && database.hint) return new ApiError(database.hint, database.message);

  const code = String(error.code);
  const known = KNOWN[code] ?? (database && KNOWN[code.slice(0, 2)]);
  if (!known) return new ApiError('internal', 'Something went wrong on the server.');
  const cause = database?.constraint ?? database?.column;
  return new ApiError(known[0], cause ? `${known[1]} (${cause})` : known[1]);
}

export const answerError = (log: Logger) => (error: Error, http: HonoContext) => {
  const refusal = toApiError(error);
  if (refusal.status >= 500) log.error({ err: error }, 'A request failed');
  else if (refusal !== error) log.debug({ err: error }, 'The database refused a request');
  if (refusal instanceof RateLimited) http.header('retry-after', String(refusal.retryAfterSeconds));
  // The rest of the body stays unread, so the connection cannot carry another request.
  if (refusal.code === 'too_large') http.header('connection', 'close');
  return http.json(refusal.toBody(), refusal.status);
};

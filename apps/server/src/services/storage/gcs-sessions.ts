import { ApiError } from '@spotter/domain/api/errors';
import type { UploadRest } from '@spotter/domain/attachments/attachment';

export const ANSWER_TIMEOUT_MS = 15_000;
const INCOMPLETE = 308;
/** Expired, or cancelled. */
const ENDED = [404, 410, 499];

export const unavailable = (why: string) => new ApiError('unavailable', `Cloud Storage ${why}.`);

async function ask(url: string, method: string, headers?: Record<string, string>) {
  const signal = AbortSignal.timeout(ANSWER_TIMEOUT_MS);
  // Here a 308 is no redirect.
  const response = await fetch(url, { method, headers, signal, redirect: 'manual' }).catch(() => {
    throw unavailable('cannot be reached');
  });
  await response.body?.cancel();
  return response;
}

/** A session's address needs no signature, and lasts a week. */
export async function openSession(signedUrl: string, headers: Record<string, string>) {
  const response = await ask(signedUrl, 'POST', headers);
  const session = response.headers.get('location');
  if (!response.ok || !session) throw unavailable(`answered ${response.status} and opened no upload`);
  return session;
}

/** How many bytes the session holds, or null once it has ended. */
export async function arrivedIn(session: string, bytes: number) {
  const { status, ok, headers } = await ask(session, 'PUT', { 'content-range': `bytes */${bytes}` });
  if (ok || ENDED.includes(status)) return null;
  if (status !== INCOMPLETE) throw unavailable(`answered ${status}`);
  return Number(headers.get('range')?.split('-')[1] ?? -1) + 1;
}

export const restOf = (url: string, offset: number, bytes: number): UploadRest => ({
  method: 'PUT',
  url,
  headers: { 'content-range': `bytes ${offset}-${bytes - 1}/${bytes}` },
  offset,
});

export async function cancelSession(session: string) {
  const { status } = await ask(session, 'DELETE');
  if (status >= 500) throw unavailable(`answered ${status}`);
}

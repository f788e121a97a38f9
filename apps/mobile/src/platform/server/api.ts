import { createApiClient, type ApiClient, type Transport } from '@spotter/domain/api/client';
import { ApiError } from '@spotter/domain/api/errors';
import { APP_GENERATION, GENERATION_HEADER } from '@spotter/domain/api/generation';
import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { DEADLINE_MS, withDeadline } from './deadline';
import { reportUnreachable, unlessOffline } from './online';
import { useOutdated } from './outdated';
import { getServerConfig } from './server-config';
import { getSupabase } from './supabase';

const send: Transport = async (path, init) => {
  const { supabaseUrl, publishableKey } = await getServerConfig();
  const { auth } = await getSupabase();
  const sendAs = (token?: string) =>
    fetch(`${supabaseUrl}${path}`, {
      ...init,
      headers: {
        ...init.headers,
        [GENERATION_HEADER]: String(APP_GENERATION),
        apikey: publishableKey,
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });

  const { data, error } = await unlessOffline(auth.getSession());
  if (isAuthRetryableFetchError(error)) throw error;
  const response = await sendAs(data.session?.access_token);
  if (response.status !== 401 || !data.session) return response;

  // The device's clock may be wrong, the device signed out, or the account gone.
  const renewal = await unlessOffline(auth.refreshSession());
  if (renewal.data.session) return sendAs(renewal.data.session.access_token);
  // supabase-js would keep the session until its token expires.
  if (renewal.error?.status === 400) await unlessOffline(auth.signOut({ scope: 'local' }));
  return response;
};

const client = createApiClient(send);

/** What a weak signal still carries. */
const BYTES_PER_MS = 8;

const deadlineOf = ({ body = '' }: { body?: unknown } = {}) =>
  DEADLINE_MS + JSON.stringify(body).length / BYTES_PER_MS;

/**
 * `api('GET /members/:id', { params: { id } }, { signal })`. Throws an `ApiError`, with the code `offline` if no
 * answer comes in time or the caller aborts. A write that ends so may still have arrived.
 */
export const api: ApiClient = async (key, ...[request, options]) => {
  try {
    return await withDeadline(deadlineOf(request as object), options?.signal, (signal) =>
      client(key, ...([request, { ...options, signal }] as never)),
    );
  } catch (error) {
    if (error instanceof ApiError) {
      if (error.code === 'update_required') useOutdated.setState(true);
      throw error;
    }
    if (!options?.signal?.aborted) reportUnreachable();
    throw new ApiError('offline', String(error));
  }
};

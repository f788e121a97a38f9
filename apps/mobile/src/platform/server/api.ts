import { createApiClient, type Transport } from '@spotter/domain/api/client';
import { ApiError } from '@spotter/domain/api/errors';
import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { fetchInTime } from './fetch-in-time';
import { reportUnreachable, unlessOffline } from './online';
import { getServerConfig } from './server-config';
import { getSupabase } from './supabase';

const send: Transport = async (path, init) => {
  const { supabaseUrl, publishableKey } = await getServerConfig();
  const { auth } = await getSupabase();
  const sendAs = (token?: string) =>
    fetchInTime(`${supabaseUrl}${path}`, {
      ...init,
      headers: {
        ...init.headers,
        apikey: publishableKey,
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });

  const { data, error } = await unlessOffline(auth.getSession());
  if (isAuthRetryableFetchError(error)) throw error;
  const response = await sendAs(data.session?.access_token);
  if (response.status !== 401 || !data.session) return response;

  // The device's clock may be wrong, or the account gone. A refused refresh ends the session.
  const renewed = (await unlessOffline(auth.refreshSession())).data.session;
  return renewed ? sendAs(renewed.access_token) : response;
};

/** `api('GET /members/:id', { params: { id } })`. Throws an `ApiError`, with the code `offline` if nothing answers. */
export const api = createApiClient((path, init) =>
  send(path, init).catch((error: unknown) => {
    reportUnreachable();
    throw new ApiError('offline', String(error));
  }),
);

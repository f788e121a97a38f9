import { SESSION_KEY } from '@spotter/domain/account/browser-session';
import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { sessionStorage } from '../session/session-storage';
import { fetchInTime } from './deadline';
import { reportUnreachable, whenOnline } from './online';
import { getServerConfig } from './server-config';

let client: SupabaseClient | undefined;

/** A token refresh waits for the network. After a failed one, supabase-js would not try again for a minute. */
const patientFetch: typeof fetch = async (input, init) => {
  if (!String(input).includes('grant_type=refresh_token')) return fetchInTime(input, init);
  for (;;) {
    await whenOnline();
    const response = await fetchInTime(input, init).catch(reportUnreachable);
    if (response) return response;
  }
};

export async function getSupabase() {
  const { supabaseUrl, publishableKey } = await getServerConfig();
  client ??= createClient(supabaseUrl, publishableKey, {
    global: { fetch: patientFetch },
    // Links from mails are read by the account feature, the same way on phones and on the web.
    auth: { storage: sessionStorage, storageKey: SESSION_KEY, detectSessionInUrl: false },
  });
  return client;
}

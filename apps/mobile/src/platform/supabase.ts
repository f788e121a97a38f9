import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { getServerConfig } from './server-config';
import { sessionStorage } from './session-storage';

export const SESSION_KEY = 'session';

let client: SupabaseClient | undefined;

export async function getSupabase() {
  const { supabaseUrl, publishableKey } = await getServerConfig();
  client ??= createClient(supabaseUrl, publishableKey, {
    // Links from mails are read by the account feature, the same way on phones and on the web.
    auth: { storage: sessionStorage, storageKey: SESSION_KEY, detectSessionInUrl: false },
  });
  return client;
}

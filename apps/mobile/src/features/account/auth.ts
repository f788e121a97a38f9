import { ApiError } from '@spotter/domain/api/errors';
import { MINUTE_MS } from '@spotter/domain/time/units';
import {
  isAuthRetryableFetchError,
  type AuthError,
  type SupabaseClient,
  type User,
} from '@supabase/supabase-js';
import { createURL } from 'expo-linking';
import { currentLanguage } from '@/platform/language/texts';
import { getSupabase } from '@/platform/server/supabase';

export type MailKind = 'magiclink' | 'recovery' | 'signup';

function codeOf(error: AuthError) {
  if (isAuthRetryableFetchError(error)) return error.status ? 'unavailable' : 'offline';
  if (error.status === 429) return 'rate_limited';
  return error.code === 'user_already_exists' ? 'email_exists' : (error.code ?? 'internal');
}

/** Runs a call of supabase-js and throws its refusal, as the API client would. */
export async function withAuth<Result extends { data: unknown; error: AuthError | null }>(
  call: (auth: SupabaseClient['auth']) => Promise<Result>,
): Promise<Result['data']> {
  const { auth } = await getSupabase().catch((error: unknown) => {
    throw new ApiError('offline', String(error));
  });
  const { data, error } = await call(auth);
  if (error) throw new ApiError(codeOf(error), error.message);
  return data;
}

/** Where a link in a mail leads back to. */
export const mailLink = (next?: string) => createURL('mail-link', { queryParams: next ? { next } : {} });

export function sendMail(kind: MailKind, email: string, next?: string) {
  const emailRedirectTo = mailLink(next);
  if (kind === 'recovery')
    return withAuth((auth) => auth.resetPasswordForEmail(email, { redirectTo: emailRedirectTo }));
  if (kind === 'signup')
    return withAuth((auth) => auth.resend({ type: kind, email, options: { emailRedirectTo } }));
  const data = { language: currentLanguage() };
  return withAuth((auth) => auth.signInWithOtp({ email, options: { emailRedirectTo, data } }));
}

export const NEW_PASSWORD_PATH = '/settings/password';

/** This sign-in confirmed the address, but the server could not tell whose password had come with it. */
export const needsPassword = (user: User | null) =>
  Boolean(user?.app_metadata.needs_password) &&
  Date.parse(user?.last_sign_in_at ?? '') - Date.parse(user?.email_confirmed_at ?? '') < MINUTE_MS;

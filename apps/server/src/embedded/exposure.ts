import type { Environment, Settings } from '../core/settings/index.ts';
import { UserError } from '../core/user-error.ts';

const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|\[?::1]?)$/.test(host);

export const isReachableFromOutside = ({ HOST, PUBLIC_URL, TRUSTED_PROXIES }: Settings) =>
  !isLoopback(HOST) || !isLoopback(new URL(PUBLIC_URL).hostname) || TRUSTED_PROXIES > 0;

/** Refuses settings with which a server would start, but members could not sign in or would not be safe. */
export function checkReadyToServe(settings: Settings, environment: Environment) {
  const { SUPABASE_URL, SUPABASE_PUBLISHABLE_KEY, SMTP_URL, MAIL_FROM } = settings;
  const outside = isReachableFromOutside(settings);
  const missing = [
    outside &&
      !environment.PUBLIC_URL &&
      'PUBLIC_URL: the community is reachable from outside, and links need its address.',
    outside &&
      !SUPABASE_URL &&
      !SMTP_URL &&
      'SMTP_URL: the community is reachable from outside, so it must send real mail.',
    SMTP_URL && !MAIL_FROM && 'MAIL_FROM: SMTP_URL is set, and mail needs a sender.',
    SUPABASE_URL &&
      !SUPABASE_PUBLISHABLE_KEY &&
      'SUPABASE_PUBLISHABLE_KEY: SUPABASE_URL is set, and apps need its key.',
    SUPABASE_URL &&
      !environment.DATABASE_URL &&
      "DATABASE_URL: SUPABASE_URL is set, so the data belongs in that project's database.",
  ].filter(Boolean);
  if (missing.length > 0) throw new UserError(['These settings are needed:', ...missing].join('\n  '));
}

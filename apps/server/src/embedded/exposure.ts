import { isLoopback } from '../core/settings/database-url.ts';
import type { Environment, Settings } from '../core/settings/index.ts';
import { UserError } from '../core/user-error.ts';

/** A service that is only half set would fail on its first use, long after the start. */
const NEEDED_WITH: Partial<Record<keyof Settings, (keyof Settings)[]>> = {
  SMTP_URL: ['MAIL_FROM'],
  SUPABASE_URL: ['SUPABASE_PUBLISHABLE_KEY', 'DATABASE_URL'],
  GCS_BUCKET: ['GCS_SERVICE_ACCOUNT'],
  MOENGAGE_WORKSPACE_ID: ['MOENGAGE_PUSH_KEY', 'MOENGAGE_DATA_KEY'],
  TWILIO_SERVICE_SID: ['TWILIO_ACCOUNT_SID', 'TWILIO_KEY_SID', 'TWILIO_KEY_SECRET'],
  YOUTUBE_CHANNEL_ID: ['YOUTUBE_API_KEY'],
};

export const isReachableFromOutside = ({ HOST, PUBLIC_URL, TRUSTED_PROXIES }: Settings) =>
  !isLoopback(HOST) || !isLoopback(new URL(PUBLIC_URL).hostname) || TRUSTED_PROXIES > 0;

/** Refuses settings with which a server would start, but members could not sign in or would not be safe. */
export function checkReadyToServe(settings: Settings, environment: Environment) {
  const { SUPABASE_URL, SMTP_URL } = settings;
  const outside = isReachableFromOutside(settings);
  const missing = [
    outside &&
      !environment.PUBLIC_URL &&
      'PUBLIC_URL: the community is reachable from outside, and links need its address.',
    outside &&
      !SUPABASE_URL &&
      !SMTP_URL &&
      'SMTP_URL: the community is reachable from outside, so it must send real mail.',
    ...Object.entries(NEEDED_WITH).flatMap(([given, companions]) =>
      companions.map((name) => environment[given] && !environment[name] && `${name}: it goes with ${given}.`),
    ),
  ].filter(Boolean);
  if (missing.length > 0) throw new UserError(['These settings are needed:', ...missing].join('\n  '));
}

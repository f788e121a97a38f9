import { createHash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Call } from './call.ts';
import { MAIL_LASTS_SECONDS } from './limits.ts';

/** What a mail was sent for. Its link stands for its code, but is too long to guess and so needs no limit. */
export interface Errand {
  type: 'signup' | 'magiclink' | 'recovery' | 'email_change';
  email: string;
  /** The session that asked for a new address. */
  sessionId?: string;
  /** For an account that a sign-in by mail makes, and the network that it came from. */
  data?: Record<string, unknown> | null;
  network?: string;
}

const identifierOf = (token: string) => `link:${createHash('sha256').update(token).digest('base64url')}`;
const isLinkWith = (field: keyof Errand, value: string) =>
  sql`case when identifier like 'link:%' then value::jsonb ->> ${field} end = ${value}`;

/** Where a link may lead: to the web app or into the phone app. */
export function redirectTarget({ settings, input }: Call) {
  const wanted = URL.parse(input.redirect_to ?? '');
  const schemes = ['spotter:', ...(settings.DEMO ? ['exp:'] : [])];
  const home = new URL(settings.PUBLIC_URL);
  const isOurs =
    wanted && (schemes.includes(wanted.protocol) || `${wanted.protocol}//${wanted.host}` === home.origin);
  return isOurs ? wanted : home;
}

export async function makeLink(call: Call, errand: Errand) {
  const token = randomBytes(32).toString('base64url');
  await call.engine.store.createVerificationValue({
    identifier: identifierOf(token),
    value: JSON.stringify(errand),
    expiresAt: new Date(Date.now() + MAIL_LASTS_SECONDS * 1000),
  });
  const query = new URLSearchParams({ token, type: errand.type, redirect_to: redirectTarget(call).href });
  return `${call.settings.PUBLIC_URL}/auth/v1/verify?${query}`;
}

export async function useUpLink({ engine }: Call, token: string) {
  const stored = await engine.store.consumeVerificationValue(identifierOf(token));
  return stored ? (JSON.parse(stored.value) as Errand) : undefined;
}

/** Newest first. */
export async function openErrands({ db }: Call, email: string) {
  const { rows } = await sql<{ value: string }>`
    select value from auth.verifications where ${isLinkWith('email', email)} and expires_at > now() order by created_at desc
  `.execute(db);
  return rows.map(({ value }) => JSON.parse(value) as Errand);
}

/** Voids every link and code that was sent to the address. */
export async function voidMails({ db }: Call, email: string) {
  const codes = ['sign-in', 'email-verification'].map((type) => `${type}-otp-${email}`);
  await sql`delete from auth.verifications where ${isLinkWith('email', email)} or identifier = any (${codes})`.execute(
    db,
  );
}

/** Voids the changes of address that a session has asked for. A code counts only while its link does. */
export const voidErrandsOf = ({ db }: Call, sessionId: string) =>
  sql`delete from auth.verifications where ${isLinkWith('sessionId', sessionId)}`.execute(db);

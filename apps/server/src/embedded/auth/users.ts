import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@spotter/domain/account/credentials';
import { sql } from 'kysely';
import { Refusal, type Call } from './call.ts';
import type { User } from './engine.ts';
import { verifyPassword } from './passwords.ts';

export const userWith = async ({ engine }: Call, email: string) =>
  (await engine.store.findUserByEmail(email))?.user as User | undefined;

/** A sign-up that nobody has confirmed holds its address for a day. */
export const forgetLapsedSignUp = ({ db }: Call, email: string) =>
  sql`
    delete from auth.users where email = ${email} and not email_verified and created_at < now() - interval '1 day'
  `.execute(db);

/**
 * Anyone can sign up with another's address. Where it is unclear whose sign-up the owner confirms, nothing that was
 * typed into it counts, and the app asks for a password and a name again.
 */
export async function distrustSignUp({ engine, db }: Call, userId: string) {
  await engine.store.deleteAccounts(userId);
  await engine.store.updateUser(userId, { userMetadata: {}, appMetadata: { needs_password: true } });
  await db
    .updateTable('profiles')
    .set({ displayName: sql`private.stand_in_name(id)`, termsAcceptedAt: null })
    .where('id', '=', userId)
    .execute();
}

export async function hasPassword({ engine }: Call, userId: string, password: string) {
  const hash = (await engine.store.findCredentialAccount(userId))?.password;
  return !!hash && verifyPassword({ password, hash });
}

export function checkNewPassword(password: string) {
  if (password.length < MIN_PASSWORD_LENGTH)
    throw new Refusal(422, 'weak_password', `A password has at least ${MIN_PASSWORD_LENGTH} characters.`);
  if (password.length > MAX_PASSWORD_LENGTH)
    throw new Refusal(400, 'validation_failed', `A password has at most ${MAX_PASSWORD_LENGTH} characters.`);
}

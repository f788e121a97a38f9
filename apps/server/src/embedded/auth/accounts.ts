import { randomUUID } from 'node:crypto';
import { hash } from 'bcryptjs';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

interface Account {
  email: string;
  /** Without one, the member signs in by mail. */
  password?: string;
  /** bcrypt's cost. Only passwords that are public anyway get a lower one. */
  cost?: number;
  acceptedTerms?: boolean;
}

/** Makes a confirmed account in the embedded Auth, which has no admin API, and gives its id. */
export async function createAccount(db: Db, { email, password, cost = 10, acceptedTerms = false }: Account) {
  const id = randomUUID();
  const passwordHash = password ? await hash(password, cost) : null;
  await sql`
    with account as (
      insert into auth.users (id, email, encrypted_password, email_confirmed_at, raw_user_meta_data)
      values (${id}, ${email}, ${passwordHash}, now(), ${JSON.stringify({ accepted_terms: acceptedTerms })})
      returning id, email
    )
    insert into auth.identities (id, provider, provider_id, user_id, identity_data)
    select gen_random_uuid(), 'email', id, id, jsonb_build_object('sub', id, 'email', email) from account
  `.execute(db);
  return id;
}

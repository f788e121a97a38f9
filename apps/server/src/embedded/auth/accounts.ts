import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { hashPassword } from './passwords.ts';

interface Account {
  email: string;
  /** Without one, the member signs in by mail. */
  password?: string;
  /** bcrypt's cost. Only passwords that are public anyway get a lower one. */
  cost?: number;
  acceptedTerms?: boolean;
}

/** Makes a confirmed account in the embedded Auth, within the caller's transaction, and gives its id. */
export async function createAccount(db: Db, { email, password, cost, acceptedTerms = false }: Account) {
  const id = randomUUID();
  const passwordHash = password ? await hashPassword(password, cost) : null;
  await sql`
    with member as (
      insert into auth.users (id, email, raw_user_meta_data)
      values (${id}, ${email}, ${JSON.stringify({ accepted_terms: acceptedTerms })}) returning id
    )
    insert into auth.accounts (user_id, account_id, provider_id, password)
    select id, id, 'credential', ${passwordHash} from member where ${passwordHash !== null}
  `.execute(db);
  return id;
}

import { randomBytes } from 'node:crypto';
import { role as roles, type Role } from '@spotter/domain/account/member';
import { Option, type Command } from 'commander';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../core/context.ts';
import { UserError } from '../core/user-error.ts';
import { createAccount } from '../embedded/auth/accounts.ts';
import { wantsDemo, withCommunity } from './community.ts';

async function accountOf({ db, settings }: Context, email: string) {
  const { rows } = await sql<{ id: string; confirmed: boolean }>`
    select id, email_confirmed_at is not null as confirmed from auth.users where email = ${email}
  `.execute(db);
  const [account] = rows;
  if (account?.confirmed) return account.id;
  if (account) throw new UserError(`${email} has signed up, but has not confirmed the address yet.`);
  if (settings.SUPABASE_URL) throw new UserError(`${email} has no account. Sign up in the app first.`);

  const password = randomBytes(12).toString('base64url');
  const id = await createAccount(db, { email, password });
  console.log(`Made an account with the password ${password}`);
  return id;
}

export default (command: Command) =>
  command
    .argument('<email>')
    .addOption(new Option('--role <role>', 'give another role').choices(roles.options).default('admin'))
    .action(async (typed: string, { role }: { role: Role }) => {
      const email = typed.trim().toLowerCase();
      if (!z.email().safeParse(email).success) throw new UserError(`"${typed}" is not an email address.`);
      await withCommunity(
        async (context) => {
          const id = await accountOf(context, email);
          await context.db.updateTable('profiles').set({ role }).where('id', '=', id).execute();
        },
        { kind: wantsDemo() ? 'demo' : 'community' },
      );
      console.log(`${email} now has the role ${role}.`);
    });

/** Release 1 kept passwords and devices in the tables of `@supabase/lite`. */
const TAKE_OVER_FROM_RELEASE_1 = `
  insert into auth.accounts (user_id, account_id, provider_id, password)
  select id, id, 'credential', encrypted_password from auth.users where encrypted_password <> '';

  update auth.sessions set not_after = now() + interval '1 year', (token, former_token) = (
    select token, parent from auth.refresh_tokens
    where session_id = sessions.id and not revoked order by created_at desc limit 1
  );
  delete from auth.sessions where token is null;

  alter table auth.users drop encrypted_password;
  drop table auth.refresh_tokens, auth.identities, auth.flow_state, auth.audit_log_entries;`;

/**
 * What Better Auth needs beyond Supabase's two tables. It works on those very tables, so that the product reads
 * `auth.users` and `auth.sessions` alike here and on a hosted project.
 */
export const SIGN_IN_TABLES = `
  alter table auth.users alter id set default gen_random_uuid(), add name text not null default '', add image text,
    -- An account that is made in SQL counts as confirmed.
    add email_verified boolean not null default true;
  update auth.users set email_verified = false where email_confirmed_at is null;

  create function auth.note_confirmation() returns trigger language plpgsql set search_path = '' as $$
  begin
    new.email_confirmed_at := case when new.email_verified then coalesce(new.email_confirmed_at, now()) end;
    return new;
  end $$;
  create trigger note_confirmation before insert or update of email_verified on auth.users
    for each row execute function auth.note_confirmation();

  alter table auth.sessions alter id set default gen_random_uuid(), add token text unique, add network text,
    -- What a device still holds that missed the answer to its last refresh under release 1.
    add former_token text unique;

  create table auth.accounts (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references auth.users on delete cascade,
    account_id text not null,
    provider_id text not null,
    password text,
    created_at timestamptz not null default now(),
    updated_at timestamptz not null default now(),
    unique (user_id, provider_id)
  );

  create table auth.verifications (
    id uuid primary key default gen_random_uuid(),
    identifier text not null unique,
    value text not null,
    expires_at timestamptz not null,
    created_at timestamptz not null,
    updated_at timestamptz not null
  );

  do $$ begin
    if to_regclass('auth.refresh_tokens') is not null then ${TAKE_OVER_FROM_RELEASE_1} end if;
  end $$`;

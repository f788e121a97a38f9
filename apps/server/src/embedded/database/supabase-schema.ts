import type pg from 'pg';
import { SIGN_IN_TABLES } from './sign-in-tables.ts';

/** The parts of a hosted Supabase database that our migrations rely on, for a plain PostgreSQL. */
const SUPABASE_SCHEMA = `
  do $$
  declare name text;
  begin
    foreach name in array array['anon', 'authenticated', 'service_role'] loop
      if to_regrole(name) is null then execute format('create role %I nologin noinherit', name); end if;
      execute format('grant %I to current_user', name);
    end loop;
  end $$;

  create schema if not exists extensions;
  create schema auth;
  grant usage on schema public, auth, extensions to anon, authenticated;

  create table auth.users (
    id uuid primary key,
    email text unique,
    email_confirmed_at timestamptz,
    confirmation_sent_at timestamptz,
    raw_app_meta_data jsonb default '{}',
    raw_user_meta_data jsonb default '{}',
    last_sign_in_at timestamptz,
    created_at timestamptz default now(),
    updated_at timestamptz default now()
  );
  create table auth.sessions (
    id uuid primary key,
    user_id uuid not null references auth.users on delete cascade,
    not_after timestamptz,
    user_agent text,
    created_at timestamptz default now(),
    updated_at timestamptz default now()
  );
  create index on auth.sessions (user_id);

  create function auth.uid() returns uuid language sql stable
  as $$ select nullif(current_setting('request.jwt.claim.sub', true), '')::uuid $$;
  create function auth.jwt() returns jsonb language sql stable
  as $$ select coalesce(nullif(current_setting('request.jwt.claims', true), ''), '{}')::jsonb $$;

  create schema realtime;
  create unlogged table realtime.long_messages (
    id bigint generated always as identity primary key,
    message text not null,
    created_at timestamptz not null default now()
  );

  -- NOTIFY takes under 8,000 bytes, so a longer message waits in a table and its id is sent.
  create function realtime.send(payload jsonb, event text, topic text, private boolean default true)
  returns void language plpgsql set search_path = '' as $$
  declare outgoing text := jsonb_build_object('topic', topic, 'event', event, 'payload', payload);
  begin
    if octet_length(outgoing) >= 8000 then
      insert into realtime.long_messages (message) values (outgoing)
      returning jsonb_build_object('id', id) into outgoing;
    end if;
    perform pg_notify('realtime', outgoing);
  end $$`;

/** Makes the stand-in for Supabase's schemas, or brings it up to date. A hosted project is left as it is. */
export async function prepareStandIn(client: pg.Client) {
  const holds = async (condition: string) => (await client.query(`select where ${condition}`)).rowCount === 1;
  if (await holds("to_regnamespace('realtime') is null")) await client.query(SUPABASE_SCHEMA);
  if (
    await holds("to_regclass('realtime.long_messages') is not null and to_regclass('auth.accounts') is null")
  )
    await client.query(SIGN_IN_TABLES);
}

/**
 * Turns the stand-in schema into what a hosted project has. Its `realtime.send` stores each payload, as Supabase's
 * does, and its Auth has tables that refer to a user without a foreign key.
 */
export const HOSTED_TABLES = `
  create table realtime.messages (topic text, extension text, event text, payload jsonb);
  alter table realtime.messages enable row level security;
  grant usage on schema realtime to authenticated;
  grant select on realtime.messages to authenticated;
  create function realtime.topic() returns text language sql stable return current_setting('realtime.topic', true);
  create or replace function realtime.send(payload jsonb, event text, topic text, private boolean default true)
  returns void language sql set search_path = '' as $$
    insert into realtime.messages values (topic, 'broadcast', event, payload)
  $$;

  alter table auth.users add column encrypted_password text;
  create table auth.audit_log_entries (payload json);
  create table auth.refresh_tokens (user_id text);
  create table auth.flow_state (user_id uuid)`;

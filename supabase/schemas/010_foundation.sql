create extension if not exists pg_trgm with schema extensions;
create extension if not exists unaccent with schema extensions;

-- Supabase exposes public over REST and grants everything in it. Here each table names its own grants,
-- and functions live in a schema that is not exposed.
alter default privileges in schema public revoke all on tables from anon, authenticated;
alter default privileges in schema public revoke all on sequences from anon, authenticated;
create schema private;
grant usage on schema private to authenticated;

-- Tests and replays set app.now. Whole milliseconds, so that a time survives a trip through JavaScript.
create function private.now() returns timestamptz
language plpgsql stable parallel safe set search_path = '' as $$
begin
  return coalesce(nullif(current_setting('app.now', true), '')::timestamptz, date_trunc('milliseconds', now()));
end $$;

create function private.refuse(code text, message text) returns void
language plpgsql set search_path = '' as $$
begin
  raise exception using errcode = 'SP000', hint = code, message = message;
end $$;

-- Lower case with no accents, for searches that forgive "zurich".
create function private.fold(words text) returns text
language sql immutable strict parallel safe set search_path = ''
return lower(extensions.unaccent('extensions.unaccent'::regdictionary, words));

-- "München", "Muenchen" and "munchen" come out the same.
create function private.fold_german(words text) returns text
language sql immutable strict parallel safe set search_path = ''
return regexp_replace(private.fold(words), '([aou])e', '\1', 'g');

-- For `like`, which an index on trigrams can answer. The words' own % and _ stay text.
create function private.containing(words text) returns text
language sql immutable strict parallel safe set search_path = ''
return '%' || regexp_replace(words, '([%_\\])', '\\\1', 'g') || '%';

create function private.mark_edited() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.edited_at := private.now();
  return new;
end $$;

-- Postgres also takes 'infinity' and years that no app can show.
create function private.is_plausible(moment timestamptz) returns boolean
language sql immutable parallel safe set search_path = ''
return moment between timestamptz '1900-01-01Z' and timestamptz '9999-01-01Z';

create type public.moderation_state as enum ('visible', 'cleared', 'hidden', 'removed');


-- The catalogue: every table says whether it holds members' data.

create table private.data_catalogue (
  table_name text primary key,
  -- A condition that picks one member's rows, with their id as $1. Null where there are none.
  member_rows text
);

create procedure private.declare_shared_data(table_name text)
language plpgsql set search_path = '' as $$
begin
  execute format('alter table %s enable row level security', table_name::regclass);
  insert into private.data_catalogue values (table_name, null);
end $$;

create procedure private.declare_member_data(table_name text, member_rows text)
language plpgsql set search_path = '' as $$
begin
  execute format('alter table %s enable row level security', table_name::regclass);
  execute format(
    'create trigger refuse_inactive_writers before insert or update or delete on %s for each statement
     when (current_user = ''authenticated'') execute function private.refuse_inactive_writers()',
    table_name::regclass
  );
  insert into private.data_catalogue values (table_name, member_rows);
end $$;

create function private.refuse_inactive_writers() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if not private.is_active() then
    perform private.refuse('suspended', 'This account is suspended or awaiting deletion.');
  end if;
  return null;
end $$;

create table private.reportables (
  target_type text primary key,
  table_name text not null,
  -- SQL expressions over that table's row.
  author text not null,
  excerpt text not null,
  link text not null,
  attachment_ids text
);

-- Clients make the ids, so an item could be deleted and written again to shake off its case.
create function private.keep_withheld() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.moderation := coalesce((
    select state from public.moderation_cases
    where (target_type, target_id) = (tg_argv[0], new.id) and state in ('hidden', 'removed')
  ), new.moderation);
  return new;
end $$;

-- A notice with the key '<type>:<id>' quotes that item, and must not keep its words when it is gone.
create function private.withdraw_notices() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if tg_op = 'DELETE' or new.moderation in ('hidden', 'removed') then
    perform private.withdraw_notice(tg_argv[0] || ':' || old.id);
  end if;
  -- Likes, reminders and all else that leads to the item's own page. What is only hidden may come back.
  if tg_op = 'DELETE' or new.moderation = 'removed' then
    perform private.withdraw_notices_to('/' || tg_argv[0] || '/' || old.id);
  end if;
  return null;
end $$;

create procedure private.declare_reportable(
  target_type text, table_name text, author text, excerpt text, link text, attachment_ids text default null
) language plpgsql set search_path = '' as $$
begin
  execute format('select id, moderation, %s, %s, %s from %s limit 0', author, excerpt, link, table_name::regclass);
  execute format(
    'create trigger keep_withheld before insert on %s for each row
     when (current_user = ''authenticated'') execute function private.keep_withheld(%L)',
    table_name::regclass, target_type
  );
  execute format(
    'create trigger withdraw_notices after delete or update of moderation on %s for each row
     execute function private.withdraw_notices(%L)',
    table_name::regclass, target_type
  );
  insert into private.reportables values (target_type, table_name, author, excerpt, link, attachment_ids);
end $$;

revoke execute on all procedures in schema private from public;


-- Jobs. The worker moves due requests to pg-boss, so that the API and SQL need not know its tables.

create table private.job_requests (
  id bigint generated always as identity primary key,
  name text not null,
  payload jsonb not null,
  run_at timestamptz not null,
  -- Whose turn it takes. Null for the server's own work.
  member_id uuid,
  requested_at timestamptz not null default private.now()
);
create index on private.job_requests (run_at, id);

create function private.enqueue(
  job text, payload jsonb default '{}', run_at timestamptz default null, member_id uuid default null
) returns void
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.job_requests (name, payload, run_at, member_id)
  values (job, payload, coalesce(run_at, private.now()), coalesce(member_id, auth.uid()));
  perform pg_notify('job_requests', '');
end $$;

-- On the database's own clock, which all workers share.
create table private.schedules (
  name text primary key,
  cron text not null,
  queued_at timestamptz not null default now(),
  due_at timestamptz not null
);


-- Broadcasts. Members only receive; the server alone sends.

-- Hosted Realtime stores each payload for days and can replay it. So only `community` and the fences, which are for
-- public facts, get whole payloads there.
-- Any other that holds more than ids and a status goes as a hint, and the app reads the rest.
create function private.publish(topic text, event text, payload jsonb) returns void
language plpgsql security definer set search_path = '' as $$
declare ids jsonb;
begin
  if topic <> 'community' and topic not like 'fence:%' and to_regclass('realtime.messages') is not null then
    select coalesce(jsonb_object_agg(key, value), '{}') into ids from jsonb_each(payload)
    where key = 'status' or (key ~ '^id$|Id$' and value #>> '{}' ~ '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$');
    if ids <> payload then
      event := event || ':hint';
      payload := ids;
    end if;
  end if;
  perform realtime.send(payload, event, topic, true);
end $$;

-- Who may join a topic: the migration `hosted_sign_in` has hosted Realtime's policy, and the embedded one the same rule.


create unlogged table private.rate_counters (
  caller text not null,
  bucket text not null,
  used integer not null,
  resets_at timestamptz not null,
  primary key (caller, bucket)
);

call private.declare_shared_data('private.data_catalogue');
call private.declare_shared_data('private.reportables');
call private.declare_shared_data('private.job_requests');
call private.declare_shared_data('private.schedules');
call private.declare_member_data('private.rate_counters', 'caller = $1::text');

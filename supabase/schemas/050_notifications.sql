create type public.notification_category as enum (
  'alerts', 'preview', 'reactions', 'friends', 'chat', 'forum', 'events', 'trips', 'live', 'moderation', 'account'
);

-- Every profile has exactly one row.
create table public.notification_settings (
  user_id uuid primary key references public.profiles on delete cascade,
  muted text[] not null default '{preview}' check (muted <@ enum_range(null::public.notification_category)::text[]),
  night_mode boolean not null default true,
  night_start time not null default '22:00',
  night_end time not null default '07:00',
  constraint night_has_length check (night_start <> night_end)
);

call private.declare_member_data('public.notification_settings', 'user_id = $1');
grant select, update (muted, night_mode, night_start, night_end) on public.notification_settings to authenticated;
create policy own on public.notification_settings to authenticated using (user_id = (select auth.uid()));

create function private.create_notification_settings() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.notification_settings (user_id) values (new.id);
  return null;
end $$;

create trigger create_notification_settings after insert on public.profiles
  for each row execute function private.create_notification_settings();

-- Night mode compares wall clocks, so a change of the clocks needs no case of its own.
create view private.recipients as
select
  profiles.id, profiles.language, profiles.time_zone, settings.muted,
  settings.night_mode, settings.night_start, settings.night_end,
  profiles.suspended_at is not null as suspended,
  profiles.deletion_requested_at is not null as leaving,
  settings.night_mode and case
    when night_start < night_end then local.time >= night_start and local.time < night_end
    else local.time >= night_start or local.time < night_end
  end as asleep
from public.profiles
join public.notification_settings as settings on settings.user_id = profiles.id
cross join lateral (select ((select private.now()) at time zone profiles.time_zone)::time) as local (time);


-- The inbox, and the outbox of pushes: a row waits for its push for as long as it has a push_at.
create table public.notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.profiles on delete cascade,
  category public.notification_category not null,
  link text not null check (link ~ '^/(?![/\\])'),
  -- Either a title and body by language, or a bundle of alerts, which is put in words when it is read.
  -- A member's words stand under `quote`, and take the body's place.
  text jsonb,
  alerts json,
  actor_id uuid references public.profiles on delete cascade,
  key text,
  created_at timestamptz not null default private.now(),
  read_at timestamptz,
  passes_night boolean not null default false,
  push_at timestamptz,
  -- A worker has it, and push_at is when another may take it over.
  pushing boolean not null default false,
  push_attempts integer not null default 0,
  pushed_to uuid[] not null default '{}',
  constraint text_or_alerts check ((text is null) <> (alerts is null))
);
create index on public.notifications (user_id, created_at desc, id desc);
create index on public.notifications (push_at) where push_at is not null;
create index on public.notifications (actor_id) where actor_id is not null;
create unique index on public.notifications (key, user_id) where key is not null;
create index on public.notifications (link) where text is not null;

call private.declare_member_data('public.notifications', 'user_id = $1');
grant select (id, user_id, category, link, text, alerts, created_at, read_at) on public.notifications to authenticated;
create policy own on public.notifications for select to authenticated using (
  user_id = (select auth.uid())
  and (actor_id is null or actor_id <> all ((select private.unseen_members())::uuid[]))
);

-- A function rather than a grant, because a suspended member reads the reason here.
create function private.read_notifications(ids uuid[]) returns void
language plpgsql security definer set search_path = '' as $$
begin
  update public.notifications set read_at = private.now()
  where user_id = auth.uid() and read_at is null and (ids is null or id = any (ids));
  if found then perform private.publish('user:' || auth.uid(), 'notifications-read', '{}'); end if;
end $$;

create function private.with_quote(notice jsonb, words text) returns jsonb
language sql immutable set search_path = ''
return case when words is null then notice else notice || jsonb_build_object('quote', left(words, 140)) end;

create function private.withdraw_notice(notice_key text) returns void
language plpgsql set search_path = '' as $$
declare reader uuid;
begin
  for reader in delete from public.notifications where key = notice_key returning user_id loop
    perform private.publish('user:' || reader, 'notification-changed', '{}');
  end loop;
end $$;

create function private.withdraw_notices_to(page text, only_reader uuid default null) returns void
language plpgsql set search_path = '' as $$
declare reader uuid;
begin
  for reader in
    with gone as (
      delete from public.notifications
      where link = page and text is not null and user_id = coalesce(only_reader, user_id) returning user_id
    )
    select distinct user_id from gone
  loop
    perform private.publish('user:' || reader, 'notification-changed', '{}');
  end loop;
end $$;

-- For what a member can take back and do again. If the notice has rung, its repeats within the hour are silent.
create function private.take_back_notice(notice_key text, only_reader uuid default null) returns void
language plpgsql set search_path = '' as $$
declare gone public.notifications;
begin
  for gone in
    delete from public.notifications where key = notice_key and user_id = coalesce(only_reader, user_id) returning *
  loop
    insert into private.rate_counters (caller, bucket, used, resets_at)
    select md5(notice_key || gone.user_id), 'notice', 1, gone.created_at + interval '1 hour'
    where gone.push_at is null or gone.pushing
    on conflict (caller, bucket) do update set resets_at = excluded.resets_at
    where rate_counters.resets_at <= gone.created_at;
    perform private.publish('user:' || gone.user_id, 'notification-changed', '{}');
  end loop;
end $$;

-- For a table whose notices have the key '<type>:<column>:…'. The trigger's arguments are the type and those columns.
create function private.take_back_notices() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.take_back_notice(tg_argv[0] || ':' || array_to_string(array(
    select to_jsonb(old) ->> name from unnest(tg_argv[1:]) as name
  ), ':'));
  return null;
end $$;

-- For a table whose notices have the key '<type>:<id>' and quote its `body`. An edit rings nobody again.
create function private.requote_notices() returns trigger
language plpgsql security definer set search_path = '' as $$
declare reader uuid;
begin
  for reader in
    update public.notifications set text = private.with_quote(text, new.body)
    where key = tg_argv[0] || ':' || new.id and text ? 'quote' returning user_id
  loop
    perform private.publish('user:' || reader, 'notification-changed', '{}');
  end loop;
  return null;
end $$;

create function private.notify(
  member_ids uuid[], category public.notification_category, link text, text jsonb,
  actor_id uuid default null, key text default null
) returns void
language plpgsql security definer set search_path = '' as $$
#variable_conflict use_column
declare
  -- Likes and replies come in bursts, so they wait a little to share one push.
  waits boolean := notify.category in ('reactions', 'forum');
  told uuid[];
begin
  with added as (
    insert into public.notifications (user_id, category, link, text, actor_id, key, push_at)
    select id, notify.category, notify.link, notify.text, notify.actor_id, notify.key,
      case when not exists (
        select from private.rate_counters
        where (caller, bucket) = (md5(notify.key || id), 'notice') and resets_at > private.now()
      ) then private.now() + case when waits then interval '2 minutes' else interval '0' end end
    from private.recipients
    where id = any (member_ids) and id is distinct from notify.actor_id and not leaving
      and not (notify.category = 'preview' and 'preview' = any (muted))
      and not exists (
        select from public.blocks where (blocker_id, blocked_id) in ((id, notify.actor_id), (notify.actor_id, id))
      )
    on conflict do nothing
    returning user_id
  ), superseded as (
    -- A conversation has one line in the inbox: its latest message.
    delete from public.notifications
    where notify.category = 'chat' and category = 'chat' and link = notify.link
      and user_id in (select user_id from added)
  )
  select array_agg(user_id) into told from added;

  perform private.publish('user:' || member_id, 'notification-added', '{}') from unnest(told) as member_id;
  if told is not null and not waits then
    perform private.enqueue(case notify.category when 'chat' then 'notifications.push-direct' else 'notifications.push' end);
  end if;
end $$;


-- Private, because the server posts to these addresses: only the API, which checks them, adds one.
create table private.push_devices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references public.profiles on delete cascade,
  kind text not null check (kind in ('web', 'expo', 'moengage')),
  address text not null unique,
  keys jsonb,
  -- Expo's tokens do not tell it, and an app need not.
  platform text check (platform in ('ios', 'android')),
  session_id uuid,
  -- Of the latest push, where the service tells only later that the app is gone.
  receipt text,
  seen_at timestamptz not null default private.now()
);
create index on private.push_devices (user_id);

call private.declare_member_data('private.push_devices', 'user_id = $1');

-- A device belongs to whoever signed in on it last. A member keeps the ten used most recently.
create function private.add_push_device(kind text, address text, keys jsonb, platform text) returns void
language sql security definer set search_path = '' as $$
  insert into private.push_devices (user_id, kind, address, keys, platform, session_id)
  values (auth.uid(), $1, $2, $3, $4, private.session_id())
  on conflict (address) do update
    set user_id = excluded.user_id, keys = excluded.keys, platform = excluded.platform,
      session_id = excluded.session_id, seen_at = excluded.seen_at;

  delete from private.push_devices where id in (
    select id from private.push_devices where user_id = auth.uid() order by address = $2 desc, seen_at desc offset 10
  );
$$;

create function private.forget_push_device(address text) returns void
language sql security definer set search_path = '' as $$
  delete from private.push_devices where user_id = auth.uid() and address = $1
$$;

-- Leases all that waits for up to `members` members, so that each of them gets one push. In the morning, the
-- night's notices wait for the alerts that were held with them, which the next check releases.
-- Of the leases that have run out it takes only the oldest: each may have arrived, and must go again under its own id.
create function private.claim_pushes(members integer, only_chat boolean) returns setof public.notifications
language plpgsql set search_path = '' as $$
declare
  moment timestamptz := private.now();
  chosen uuid[] := array(
    select user_id from public.notification_settings
    where user_id = any (array(
      select user_id from public.notifications join private.recipients on recipients.id = user_id
      where push_at <= moment and (category = 'chat' or not only_chat) and (passes_night or not asleep and (
        suspended or not exists (select from private.held_alerts as held where held.user_id = recipients.id)
      ))
      order by push_at limit members
    ))
    for update skip locked
  );
begin
  if chosen = '{}' then return; end if;
  return query
  update public.notifications
  set pushing = true, push_at = moment + interval '1 minute', push_attempts = push_attempts + 1
  from private.recipients
  where user_id = any (chosen) and recipients.id = user_id and (passes_night or not asleep)
    and push_at is not null and (not pushing or push_at = (
      select min(leased.push_at) from public.notifications as leased
      where leased.user_id = notifications.user_id and leased.pushing and leased.push_at <= moment
        and (leased.passes_night or not asleep)
    ))
  returning notifications.*;
end $$;


-- The calls to Expo that still count towards its limit for one second, on the database's own clock.
create unlogged table private.expo_calls (
  id bigint generated always as identity primary key,
  pushes integer not null,
  counts_until timestamptz not null
);
call private.declare_shared_data('private.expo_calls');

-- Books as many of `wanted` as fit, if those are at least `fewest`. Otherwise it says when there is more room.
create function private.book_expo_call(
  wanted integer, fewest integer, allowed integer, counted_ms integer, out id bigint, out pushes integer, out wait_ms integer
) language plpgsql set search_path = '' as $$
declare room integer;
begin
  perform pg_advisory_xact_lock(hashtext('expo_calls'));
  -- Those far ahead are from a clock that has been put back.
  delete from private.expo_calls where counts_until not between clock_timestamp() and clock_timestamp() + interval '15 seconds';
  select allowed - coalesce(sum(call.pushes), 0), ceil(1000 * extract(epoch from min(counts_until) - clock_timestamp()))
  into room, wait_ms from private.expo_calls as call;
  if room < fewest then return; end if;
  insert into private.expo_calls as call (pushes, counts_until)
  values (least(wanted, room), clock_timestamp() + counted_ms * interval '1 millisecond')
  returning call.id, call.pushes, null into id, pushes, wait_ms;
end $$;
revoke execute on function private.book_expo_call from public;

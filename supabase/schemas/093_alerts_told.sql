-- What each member was last told about a movement. The history is in their notifications; these rows last two days.
-- There is no foreign key, because a scan writes them by the hundred thousand.
create table private.alert_deliveries (
  user_id uuid not null,
  sighting_id uuid not null,
  notification_id uuid not null,
  expected_at timestamptz not null,
  -- As told, or 'replaced' after a swap to an aircraft that another of their rules still matches.
  change text not null,
  registration text,
  type text,
  -- The aircraft that the rules were last known to match, which can be newer than the one told.
  checked_aircraft text not null,
  wakes boolean not null,
  -- The row as it was before, should this push never get out.
  earlier jsonb,
  primary key (user_id, sighting_id)
);

-- How a movement looked to the rules while it had each `checked_aircraft`. Only a rule that matches that look keeps
-- its notices going, and this also tells a swap from a rule that was changed.
create table private.told_flights (
  sighting_id uuid not null,
  aircraft text not null,
  registration text,
  keys text[] not null,
  marks text[] not null,
  primary key (sighting_id, aircraft)
);

-- Matches that fell due and wait: for the morning, or for another try.
create table private.held_alerts (
  user_id uuid not null references public.profiles on delete cascade,
  sighting_id uuid not null,
  retry boolean not null default false,
  primary key (user_id, sighting_id)
);

call private.declare_member_data('private.alert_deliveries', 'user_id = $1');
call private.declare_shared_data('private.told_flights');
call private.declare_member_data('private.held_alerts', 'user_id = $1');

create function private.forget_deliveries() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from private.alert_deliveries where user_id = old.id;
  return null;
end $$;

create trigger forget_deliveries after delete on public.profiles
  for each row execute function private.forget_deliveries();

-- When the scan finds that two sightings are one, whoever was told of the one that goes has heard of the other.
create function private.follow_merged_sighting() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update private.alert_deliveries as told set sighting_id = new.merged_into
  where sighting_id = new.id
    and not exists (select from private.alert_deliveries where (user_id, sighting_id) = (told.user_id, new.merged_into));
  insert into private.told_flights
  select new.merged_into, aircraft, registration, keys, marks from private.told_flights where sighting_id = new.id
  on conflict do nothing;
  insert into private.held_alerts
  select user_id, new.merged_into, retry from private.held_alerts as held
  where sighting_id = new.id
    and not exists (select from private.alert_deliveries where (user_id, sighting_id) = (held.user_id, new.merged_into))
  on conflict do nothing;
  return null;
end $$;

create trigger follow_merged_sighting after update of merged_into on public.sightings
  for each row when (new.merged_into is not null) execute function private.follow_merged_sighting();

create function private.own_held_alerts() returns integer
language sql stable security definer set search_path = ''
return (select count(*) from private.held_alerts where user_id = auth.uid());

create function private.own_alerted_sightings() returns uuid[]
language sql stable security definer set search_path = ''
return array(select sighting_id from private.alert_deliveries where user_id = auth.uid());

-- Takes back the bundles that nobody has seen and that failed or went stale, as if they had not been made.
-- They are then made again from the flights' latest state, together with whatever else is due. Returns each member's
-- first id, for the new bundle: a push that only seemed to fail is then replaced on the device, and not shown twice.
create function private.recall_alerts(member uuid) returns jsonb
language plpgsql set search_path = '' as $$
declare
  recalled uuid[];
  members uuid[];
  first_ids jsonb;
begin
  with unsent as (
    delete from public.notifications
    where push_at is not null and alerts is not null and not pushing and pushed_to = '{}' and read_at is null
      -- A take-off, which has a key, stays true.
      and key is null
      and (push_attempts > 0 or created_at <= (select private.now()) - interval '15 minutes')
      and (member is null or user_id = member)
      -- What is long past could not be made again, and would be lost to the history.
      and not exists (
        select from json_array_elements(alerts) as alert
        where (alert ->> 'expectedAt')::timestamptz < (select private.now()) - interval '12 hours'
      )
    returning id, user_id, created_at
  )
  select array_agg(id), array_agg(user_id), jsonb_object_agg(user_id, id order by created_at desc)
  into recalled, members, first_ids from unsent;
  if recalled is null then return null; end if;

  with undone as (
    select told.* from private.alert_deliveries as told
    join unnest(members, recalled) as bundle (user_id, notification_id) using (user_id, notification_id)
  ), removed as (
    delete from private.alert_deliveries as told using undone
    where (told.user_id, told.sighting_id) = (undone.user_id, undone.sighting_id) and undone.earlier is null
  ), restored as (
    update private.alert_deliveries as told
    set (notification_id, expected_at, change, registration, type, checked_aircraft, wakes, earlier) = (
      select notification_id, expected_at, change, registration, type, checked_aircraft, wakes, null::jsonb
      from jsonb_populate_record(null::private.alert_deliveries, undone.earlier)
    )
    from undone
    where (told.user_id, told.sighting_id) = (undone.user_id, undone.sighting_id) and undone.earlier is not null
  )
  insert into private.held_alerts
  select user_id, sighting_id, true from undone where change in ('new', 'missed')
  on conflict (user_id, sighting_id) do update set retry = true;
  return first_ids;
end $$;

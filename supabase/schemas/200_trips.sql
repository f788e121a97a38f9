create type public.trip_audience as enum ('nobody', 'friends', 'members');

create table public.trips (
  id uuid primary key,
  traveller_id uuid not null default auth.uid() references public.profiles on delete cascade,
  flight_no text not null check (flight_no ~ '^[A-Z0-9]{2,3}[0-9]{1,4}[A-Z]{0,3}$'),
  -- The same number as a transponder sends it, such as DLH401.
  callsign text check (callsign ~ '^[A-Z]{3}[0-9]{1,4}[A-Z]{0,3}$'),
  -- The day of departure, as on the ticket.
  day date not null,
  from_airport text not null references public.airports on delete cascade,
  to_airport text not null references public.airports on delete cascade check (to_airport <> from_airport),
  name_shown_to public.trip_audience not null default 'friends',
  moderation public.moderation_state not null default 'visible',
  unique (traveller_id, day, flight_no, from_airport)
);
create index on public.trips (day, id);
create index on public.trips (from_airport);
create index on public.trips (to_airport);

call private.declare_member_data('public.trips', 'traveller_id = $1');
call private.declare_reportable(
  'trip', 'public.trips', 'traveller_id', $$concat_ws(' ', flight_no, from_airport, to_airport, day)$$, $$'/trip/' || id$$
);

-- A name tells a burglar who is away, so no member can read traveller_id. `private.listed_trips` gives the names.
grant delete, select (id, flight_no, day, from_airport, to_airport, moderation),
  insert (id, flight_no, callsign, day, from_airport, to_airport, name_shown_to),
  update (flight_no, callsign, day, from_airport, to_airport, name_shown_to)
  on public.trips to authenticated;

-- A block hides only a flight that shows its name to all. If it hid the others, blocking would reveal whose they are.
create policy read on public.trips for select to authenticated using (
  traveller_id = (select auth.uid())
  or (select private.is_moderator())
  or (moderation in ('visible', 'cleared')
    and (name_shown_to <> 'members' or traveller_id <> all ((select private.unreachable_members())::uuid[])))
);
create policy add on public.trips for insert to authenticated with check (traveller_id = (select auth.uid()));
create policy change on public.trips for update to authenticated using (traveller_id = (select auth.uid()));
create policy remove on public.trips for delete to authenticated using (traveller_id = (select auth.uid()));

create view private.listed_trips as
select trips.id, flight_no, day, from_airport, to_airport, mine,
  case when mine then name_shown_to end as name_shown_to,
  case
    when traveller_id = any ((select private.unreachable_members())::uuid[]) then null
    when mine or name_shown_to = 'members' then traveller_id
    when name_shown_to = 'friends' and traveller_id = any ((select private.friend_ids())::uuid[]) then traveller_id
  end as traveller_id
from public.trips
join public.profiles on profiles.id = traveller_id and deletion_requested_at is null
cross join lateral (select traveller_id = (select auth.uid()) as mine) as own
where mine or (trips.moderation in ('visible', 'cleared')
  and (name_shown_to <> 'members' or traveller_id <> all ((select private.unreachable_members())::uuid[])));
grant select on private.listed_trips to authenticated;

create function private.limit_trips() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  today date := (private.now() at time zone 'Europe/Berlin')::date;
begin
  -- Yesterday counts, since a long flight from the west is still in the air.
  if new.day not between today - 1 and today + 366 and new.day is distinct from old.day then
    perform private.refuse('trip_day', 'A trip lies between yesterday and a year from now.');
  end if;
  -- Parallel requests of one member count in turn.
  perform from public.profiles where id = new.traveller_id for no key update;
  if (select count(*) from public.trips where traveller_id = new.traveller_id and day >= today - 1) > 100 then
    perform private.refuse('too_many_trips', 'A member can have 100 upcoming trips.');
  end if;
  return null;
end $$;

create trigger limit_trips after insert or update of day on public.trips
  for each row execute function private.limit_trips();


-- The take-off and the landing that the scan has found. They outlive their sightings, for photos that come late.
create table public.trip_movements (
  trip_id uuid not null references public.trips on delete cascade,
  direction public.flight_direction not null,
  sighting_id uuid references public.sightings on delete set null,
  airport text not null,
  expected_at timestamptz not null,
  registration text,
  registration_key text,
  type_icao text,
  primary key (trip_id, direction)
);
create index on public.trip_movements (sighting_id);
create index on public.trip_movements (registration_key);

call private.declare_member_data('public.trip_movements', 'trip_id in (select id from public.trips where traveller_id = $1)');
grant select on public.trip_movements to authenticated;
create policy read on public.trip_movements for select to authenticated using (trip_id in (select id from public.trips));

-- Finds the movements of one trip, or of all that are near, and tells each traveller their aircraft once.
create function private.find_trip_movements(only_trip uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  moment timestamptz := private.now();
  news record;
begin
  for news in
    with near as materialized (
      select trips.*, origin.time_zone,
        -- For a board that does not say when an arrival left: a jet takes eight minutes for a degree of the globe.
        interval '30 minutes' + interval '8 minutes' * acosd(least(1,
          sind(origin.lat) * sind(goal.lat) + cosd(origin.lat) * cosd(goal.lat) * cosd(origin.lng - goal.lng)
        )) as flight_time
      from public.trips
      join public.airports as origin on origin.code = from_airport
      join public.airports as goal on goal.code = to_airport
      where day between moment::date - 3 and moment::date + 3 and moderation in ('visible', 'cleared')
        and (only_trip is null or trips.id = only_trip)
    ), found as (
      select distinct on (near.id, s.direction)
        near.id, s.direction, s.id as sighting_id, s.airport, s.expected_at,
        -- A forecast's aircraft is not what the airline has planned.
        case when s.certainty = 'confirmed' then s.registration end as registration,
        case when s.certainty = 'confirmed' then s.registration_key end as registration_key, s.type_icao
      from near
      cross join unnest(array[near.flight_no, private.flown_callsign(near.flight_no, near.callsign, from_airport, to_airport)]) as wanted (number)
      join (
        select sightings.*, number from public.sightings, unnest(codeshares || flight_no || callsign) as number
        where expected_at > moment - interval '2 days' and (certainty = 'confirmed' or not inferred)
      ) as s using (number)
      where s.airport = case s.direction when 'dep' then from_airport else to_airport end
        and day = (
          case s.direction
            when 'dep' then s.scheduled_at
            else coalesce(s.far_at - (s.expected_at - s.scheduled_at), s.scheduled_at - flight_time)
          end at time zone near.time_zone
        )::date
      order by near.id, s.direction, s.status in ('cancelled', 'diverted'), s.scheduled_at
    ), kept as (
      insert into public.trip_movements as known select * from found
      on conflict (trip_id, direction) do update
      set (sighting_id, airport, expected_at, registration, registration_key, type_icao) = (
        excluded.sighting_id, excluded.airport, excluded.expected_at, excluded.registration, excluded.registration_key, excluded.type_icao
      )
      where known is distinct from excluded
      returning *
    )
    select trip_id, traveller_id, flight_no, registration from kept join near on near.id = trip_id
    where registration is not null and expected_at > moment and only_trip is null
  loop
    perform private.notify(
      array[news.traveller_id], 'trips', '/trip/' || news.trip_id,
      jsonb_build_object(
        'de', jsonb_build_object('title', 'Dein Flug ' || news.flight_no, 'body', 'Geplant ist ' || news.registration || '.'),
        'en', jsonb_build_object('title', 'Your flight ' || news.flight_no, 'body', news.registration || ' is planned for it.')
      ),
      null, concat('trip-aircraft:', news.trip_id, news.registration)
    );
  end loop;
end $$;

create function private.find_trips_after_scan() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.find_trip_movements(null);
  return null;
end $$;

create trigger find_trips after update of scanned_at on public.scan_state
  for each statement execute function private.find_trips_after_scan();

create function private.find_changed_trip() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if (new.flight_no, new.day, new.from_airport, new.to_airport, new.moderation)
    is distinct from (old.flight_no, old.day, old.from_airport, old.to_airport, old.moderation) then
    delete from public.trip_movements where trip_id = new.id;
    perform private.find_trip_movements(new.id);
  end if;
  return null;
end $$;

create trigger find_movements after insert or update on public.trips
  for each row execute function private.find_changed_trip();

create function private.highlight_trip() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from public.highlights where sighting_id = old.sighting_id and reason = 'trip'
    and not exists (select from public.trip_movements where sighting_id = old.sighting_id);
  insert into public.highlights select new.sighting_id, 'trip' where new.sighting_id is not null on conflict do nothing;
  return null;
end $$;

create trigger highlight_trip after insert or update of sighting_id or delete on public.trip_movements
  for each row execute function private.highlight_trip();


-- A photo shows a trip if it has that aircraft, at that airport, within two hours of the take-off or landing.
create view private.trip_photos with (security_invoker) as
select distinct trip_id, posts.id as post_id
from public.trip_movements as movement
join public.airports on airports.code = movement.airport
join public.posts on posts.registration_key = movement.registration_key and listed
  and coalesce(posts.airport, movement.airport) = movement.airport
where coalesce(
  (taken_at - make_interval(mins => taken_offset_minutes)) at time zone 'UTC', taken_at at time zone airports.time_zone
) between expected_at - interval '2 hours' and expected_at + interval '2 hours';
grant select on private.trip_photos to authenticated;

create function private.tell_travellers_of_photo() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.notify(
    array[traveller_id], 'trips', '/post/' || new.id,
    jsonb_build_object(
      'de', jsonb_build_object('title', 'Dein Flug wurde gespottet', 'body', format('%s hat %s als %s erwischt.', display_name, new.registration, flight_no)),
      'en', jsonb_build_object('title', 'Your flight was spotted', 'body', format('%s caught %s as %s.', display_name, new.registration, flight_no))
    ),
    new.author_id, 'trip-photo:' || new.id
  )
  from private.trip_photos
  join public.trips on trips.id = trip_id
  join public.profiles on profiles.id = new.author_id
  where post_id = new.id;
  return null;
end $$;

create trigger tell_travellers after update of status, registration, airport, taken_at on public.posts
  for each row when (new.listed and new.registration is not null) execute function private.tell_travellers_of_photo();

revoke execute on function private.find_trip_movements from public;

-- A spot outlives its creator's account, because the community has rated it and posted from it.
create table public.spots (
  id uuid primary key,
  creator_id uuid default auth.uid() references public.profiles on delete set null,
  airport text not null default '',
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  -- The accuracy of the GPS fix. Null if the spot was placed on the map.
  fix_metres real check (fix_metres between 0 and 50),
  -- No member has been seen to stand at this point, and no moderator has placed it.
  unconfirmed boolean not null default false,
  from_osm boolean not null default false,
  name text not null check (length(name) between 1 and 80),
  description text not null default '' check (length(description) <= 1000),
  runways text[] not null default '{}' check (array_to_string(runways, ' ', '?') ~ '^(\d\d[LCR]?( |$)){0,16}$'),
  focal_min smallint check (focal_min between 8 and 2000),
  focal_max smallint check (focal_max between 8 and 2000 and focal_max >= focal_min),
  ladder boolean not null default false,
  access_notes text not null default '' check (length(access_notes) <= 500),
  photo_id uuid references public.attachments on delete set null,
  closed_reason text check (length(closed_reason) between 1 and 300),
  rating_sum integer not null default 0,
  rating_count integer not null default 0,
  moderation public.moderation_state not null default 'visible',
  created_at timestamptz not null default private.now()
);
create index on public.spots (airport);
create index on public.spots (lat, lng);
create index on public.spots (creator_id);

call private.declare_member_data('public.spots', 'creator_id = $1');
call private.declare_attachment('public.spots', 'photo_id', 'spot');
call private.declare_reportable(
  'spot', 'public.spots', 'creator_id', $$concat_ws(E'\n', name, description, access_notes)$$, $$'/spot/' || id$$,
  'array[photo_id]'
);

grant select, delete,
  insert (id, lat, lng, fix_metres, name, description, runways, focal_min, focal_max, ladder, access_notes, photo_id),
  update (lat, lng, name, description, runways, focal_min, focal_max, ladder, access_notes, photo_id, closed_reason)
  on public.spots to authenticated;
-- A spot is a place and names no person, so a block does not hide it.
create policy read on public.spots for select to authenticated using (
  moderation in ('visible', 'cleared') or creator_id = (select auth.uid()) or (select private.is_moderator())
);
create policy add on public.spots for insert to authenticated with check (creator_id = (select auth.uid()));
create policy change on public.spots for update to authenticated
  using (creator_id = (select auth.uid()) or (select private.is_moderator()));
create policy remove on public.spots for delete to authenticated
  using (creator_id = (select auth.uid()) or (select private.is_moderator()));

-- Treats the earth as flat, which is exact enough over the few kilometres around an airport.
create function private.metres_apart(lat_a float8, lng_a float8, lat_b float8, lng_b float8) returns float8
language sql immutable parallel safe set search_path = ''
return 111195 * sqrt((lat_a - lat_b) ^ 2 + ((lng_a - lng_b) * cosd(lat_a)) ^ 2);

create function private.spot_near(at_lat float8, at_lng float8) returns uuid
language sql stable set search_path = '' as $$
  select id from public.spots
  where lat between at_lat - 0.002 and at_lat + 0.002
    and private.metres_apart(lat, lng, at_lat, at_lng) <= 150
    and moderation in ('visible', 'cleared')
  order by private.metres_apart(lat, lng, at_lat, at_lng)
  limit 1
$$;

-- A small airfield beside a large airport must be much nearer to win.
create function private.airport_near(at_lat float8, at_lng float8) returns text
language sql stable set search_path = '' as $$
  select code from public.airports
  where not closed and lat between at_lat - 0.23 and at_lat + 0.23
    and private.metres_apart(lat, lng, at_lat, at_lng) <= 25000
  order by private.metres_apart(lat, lng, at_lat, at_lng) / size
  limit 1
$$;

create function private.assign_spot_airport() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.airport := private.airport_near(new.lat, new.lng);
  if new.airport is null then
    perform private.refuse('no_airport', 'There is no airport within 25 km of this point.');
  end if;
  if (select count(*) from public.spots where airport = new.airport and id <> new.id) >= 300 then
    perform private.refuse('spot_limit', 'This airport has 300 spots already.');
  end if;
  return new;
end $$;

create trigger assign_airport before insert or update of lat, lng on public.spots
  for each row execute function private.assign_spot_airport();

create function private.guard_spot_change() returns trigger
language plpgsql set search_path = '' as $$
begin
  if not private.is_moderator() then
    perform private.refuse('forbidden', 'Only moderators close or reopen a spot.');
  end if;
  return new;
end $$;

create trigger guard_change before update on public.spots for each row
  when (current_user = 'authenticated' and new.closed_reason is distinct from old.closed_reason)
  execute function private.guard_spot_change();

-- Triggers fire in the order of their names, so the airport has been assigned.
create function private.judge_spot_position() returns trigger
language plpgsql set search_path = '' as $$
begin
  if (new.lat, new.lng) = (old.lat, old.lng) then return new; end if;
  if tg_op = 'UPDATE' then new.fix_metres := null; end if;
  new.unconfirmed := new.fix_metres is null and not private.is_moderator();
  if new.unconfirmed and new.airport <> old.airport then
    perform private.refuse('other_airport', 'A spot stays at its airport.');
  end if;
  if new.unconfirmed and (
    select count(*) from public.spots where creator_id = auth.uid() and unconfirmed and id <> new.id
  ) >= 10 then
    perform private.refuse('pin_limit', 'A member can have 10 spots that nobody has confirmed.');
  end if;
  return new;
end $$;

create trigger judge_position before insert or update of lat, lng on public.spots for each row
  when (current_user = 'authenticated') execute function private.judge_spot_position();

-- Each is offered once, so that one that a moderator has deleted stays away.
create table private.offered_viewpoints (osm_id text primary key);
call private.declare_shared_data('private.offered_viewpoints');


create table public.spot_ratings (
  spot_id uuid not null references public.spots on delete cascade,
  user_id uuid not null default auth.uid() references public.profiles on delete cascade,
  stars smallint not null check (stars between 1 and 5),
  primary key (spot_id, user_id)
);
create index on public.spot_ratings (user_id);

call private.declare_member_data('public.spot_ratings', 'user_id = $1');
grant select, delete, insert (spot_id, stars), update (stars) on public.spot_ratings to authenticated;
create policy own on public.spot_ratings to authenticated
  using (user_id = (select auth.uid()))
  with check (user_id = (select auth.uid()) and exists (select from public.spots where id = spot_id));

create function private.tally_spot_rating() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.spots
  set rating_sum = rating_sum + coalesce(new.stars, 0) - coalesce(old.stars, 0),
    rating_count = rating_count + (new.stars is not null)::int - (old.stars is not null)::int
  where id = coalesce(new.spot_id, old.spot_id);
  return null;
end $$;

create trigger tally after insert or update or delete on public.spot_ratings
  for each row execute function private.tally_spot_rating();


-- Swept once they no longer count, so that no history of a member's whereabouts builds up.
create table public.check_ins (
  spot_id uuid not null references public.spots on delete cascade,
  user_id uuid not null default auth.uid() references public.profiles on delete cascade,
  at timestamptz not null default private.now(),
  primary key (spot_id, user_id)
);
create index on public.check_ins (user_id);

create function private.check_ins_count_from() returns timestamptz
language plpgsql stable set search_path = '' as $$
begin
  return private.now() - interval '60 minutes';
end $$;

call private.declare_member_data('public.check_ins', 'user_id = $1');
grant select, delete, insert (spot_id, at), update (at) on public.check_ins to authenticated;
create policy read on public.check_ins for select to authenticated using (
  user_id = (select auth.uid())
  or (user_id = any ((select private.friend_ids())::uuid[]) and at >= (select private.check_ins_count_from()))
);
create policy add on public.check_ins for insert to authenticated with check (
  user_id = (select auth.uid()) and at <= (select private.now())
  and exists (select from public.spots where id = spot_id and closed_reason is null)
);
create policy renew on public.check_ins for update to authenticated
  using (user_id = (select auth.uid())) with check (user_id = (select auth.uid()) and at <= (select private.now()));
create policy remove on public.check_ins for delete to authenticated using (user_id = (select auth.uid()));

create function private.confirm_spot(spot uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  update public.spots set unconfirmed = false
  where id = spot and unconfirmed and exists (select from public.check_ins where spot_id = spot and user_id = auth.uid());
end $$;

-- Everyone may know how many are there; only friends may know who.
create function private.members_at_spot(spot uuid) returns integer
language plpgsql stable security definer set search_path = '' as $$
begin
  return (select count(*) from public.check_ins where spot_id = spot and at >= (select private.check_ins_count_from()));
end $$;


create table public.airport_weather (
  airport text primary key,
  report jsonb not null
);

call private.declare_shared_data('public.airport_weather');
grant select on public.airport_weather to authenticated;
create policy read on public.airport_weather for select to authenticated using (true);

create table public.airport_outlooks (
  airport text primary key,
  periods jsonb not null,
  -- The service's own `Last-Modified`, which it wants back as it was.
  last_modified text,
  checked_at timestamptz not null,
  due_at timestamptz not null
);

call private.declare_shared_data('public.airport_outlooks');
grant select on public.airport_outlooks to authenticated;
create policy read on public.airport_outlooks for select to authenticated using (true);


create table public.runway_habits (
  airport text primary key check (airport ~ '^[A-Z]{3,4}$'),
  habits jsonb not null check (jsonb_typeof(habits) = 'array')
);

call private.declare_shared_data('public.runway_habits');
grant select, insert, update (habits) on public.runway_habits to authenticated;
create policy read on public.runway_habits for select to authenticated using (true);
create policy add on public.runway_habits for insert to authenticated with check ((select private.is_admin()));
create policy change on public.runway_habits for update to authenticated using ((select private.is_admin()));

-- Other tables name airlines and types by ICAO code without a foreign key, because sources report codes that these lists lack.

-- The same as `registrationKey` in the domain, for registrations that it has already spelled.
create function private.registration_key(registration text) returns text
language sql immutable parallel safe set search_path = ''
return upper(replace(replace(registration, '-', ''), ' ', ''));

-- "Zürich", "Zuerich" and "zurich" become one, and each word follows a space.
create function private.search_words(words text) returns text
language sql immutable parallel safe set search_path = ''
return ' ' || btrim(regexp_replace(private.fold_german(words), '[^a-z0-9]+', ' ', 'g'));

create table public.airports (
  -- The IATA code, or the ICAO code of a field that has none.
  code text primary key check (code ~ '^[A-Z]{3,4}$'),
  icao text,
  name text not null,
  city text not null,
  -- Other names that people search for, separated by "/".
  aliases text not null default '',
  country text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  elevation_feet integer not null default 0,
  time_zone text not null,
  -- 3 is a large airport, 1 an airfield.
  size smallint not null default 1,
  scanned boolean not null default false,
  -- Rules can name it: a scanned airport, or a works field or air base that only positions cover.
  watched boolean not null default false,
  focus boolean not null default false,
  closed boolean not null default false,
  search text not null generated always as (private.search_words(city || ' ' || name || ' ' || aliases)) stored
);
create index on public.airports (icao);
create index on public.airports (lat, lng);
create index on public.airports (code) where scanned;

-- "Low" is the end with the lower number, such as 07C of 07C/25C. Headings are true, in degrees.
create table public.runways (
  airport text not null references public.airports on delete cascade,
  low_ident text not null,
  low_lat double precision not null,
  low_lng double precision not null,
  low_heading double precision not null,
  high_ident text not null,
  high_lat double precision not null,
  high_lng double precision not null,
  high_heading double precision not null,
  length_metres integer not null,
  primary key (airport, low_ident)
);

create table public.airlines (
  icao text primary key check (icao ~ '^[A-Z]{3}$'),
  iata text,
  name text not null,
  aliases text not null default '',
  -- Seen in the region, so listed first.
  common boolean not null default false,
  search text not null generated always as (private.search_words(name || ' ' || aliases)) stored
);

create type public.aircraft_body as enum ('jumbo', 'widebody', 'narrowbody', 'turboprop');
create type public.aircraft_category as enum ('airliner', 'business', 'light', 'military', 'other');

create table public.aircraft_types (
  icao text primary key check (icao ~ '^[A-Z0-9]{2,4}$'),
  name text not null,
  family text,
  body public.aircraft_body not null,
  category public.aircraft_category not null default 'other',
  first_flown smallint,
  search text not null generated always as (private.search_words(name)) stored
);

-- What the spellings of one construction number share, such as "MSN 0123" and "123/7" with its line number.
create function private.msn_key(msn text) returns text
language sql immutable parallel safe set search_path = ''
return nullif(ltrim(regexp_replace(upper(msn), '^(MSN|C/?N)|[/(].*|[^A-Z0-9]', '', 'g'), '0'), '');

create table public.aircraft (
  key text primary key generated always as (private.registration_key(registration)) stored,
  registration text not null check (registration ~ '^[A-Z0-9.+-]{2,12}$'),
  type text,
  airline text,
  -- The transponder's 24-bit address, in lower-case hex.
  icao24 text,
  -- The construction number and the year, from the airframe table.
  msn text,
  msn_key text generated always as (case when msn <> '' then private.msn_key(msn) end) stored,
  built smallint,
  -- A state's aircraft are watched for. Private ones, and those flagged PIA or LADD, are never followed.
  owner text check (owner in ('state', 'private'))
);
create index on public.aircraft (icao24);
create index on public.aircraft (airline, type) include (key) where airline is not null;
create index on public.aircraft (key text_pattern_ops);
-- Spotters often type only the last letters.
create index on public.aircraft (reverse(key) text_pattern_ops);

create table public.routes (
  callsign text primary key,
  airline text,
  -- ICAO codes, in the order flown.
  airports text[] not null check (cardinality(airports) >= 2)
);

call private.declare_shared_data('public.airports');
call private.declare_shared_data('public.runways');
call private.declare_shared_data('public.airlines');
call private.declare_shared_data('public.aircraft_types');
call private.declare_shared_data('public.aircraft');
call private.declare_shared_data('public.routes');

grant select on public.airports, public.runways, public.airlines, public.aircraft_types, public.aircraft, public.routes
  to authenticated;
create policy read on public.airports for select to authenticated using (true);
create policy read on public.runways for select to authenticated using (true);
create policy read on public.airlines for select to authenticated using (true);
create policy read on public.aircraft_types for select to authenticated using (true);
create policy read on public.aircraft for select to authenticated using (true);
create policy read on public.routes for select to authenticated using (true);

-- Registrations are reused. Whether a sighting was of another airframe than one that has flown since a year.
-- The construction numbers come as their keys.
create function private.is_other_airframe(known_key text, since integer, seen_key text, day date) returns boolean
language plpgsql immutable parallel safe set search_path = '' as $$
begin
  return coalesce(known_key <> seen_key, extract(year from day) < since, false);
end $$;

-- Each shipped row as `migrate` last loaded it, so that only a release's own changes are applied.
create table private.shipped_rows (
  list text not null,
  key text not null,
  shipped jsonb,
  primary key (list, key)
);
call private.declare_shared_data('private.shipped_rows');

create type public.livery_state as enum ('proposed', 'verified');
create type public.livery_kind as enum ('alliance', 'retro', 'promotion', 'art', 'decal', 'anniversary', 'other');

create table public.liveries (
  id uuid primary key default gen_random_uuid(),
  registration text not null check (registration ~ '^[A-Z0-9.+-]{2,12}$'),
  registration_key text not null generated always as (private.registration_key(registration)) stored,
  name text not null check (length(name) between 1 and 120),
  kind public.livery_kind not null default 'other',
  -- A whole scheme or only stickers. Null where that is not known.
  extent text check (extent in ('full', 'sticker')),
  -- For a shipped livery that no moderator has checked: the day or month of the public list that named it, which is no sighting.
  listed_on text check (listed_on ~ '^\d{4}-\d\d(-\d\d)?$'),
  airline text check (airline ~ '^[A-Z]{3}$'),
  type text check (type ~ '^[A-Z0-9]{2,4}$'),
  -- Both days count. Null is "since before anyone noted it" and "still worn".
  starts_on date check (private.is_plausible(starts_on)),
  ends_on date check (ends_on >= starts_on and private.is_plausible(ends_on)),
  state public.livery_state not null default 'verified',
  -- Set on a proposal that another livery has ended.
  ends_livery_id uuid references public.liveries on delete cascade,
  evidence text not null default '' check (length(evidence) <= 500),
  proposed_by uuid references public.profiles on delete cascade,
  search text not null generated always as (
    private.search_words(name || ' ' || coalesce(airline, '') || ' ' || coalesce(type, ''))
  ) stored,
  created_at timestamptz not null default private.now(),
  -- With no first day, it counts from a year before it was first listed, and not for every sighting that ever was.
  worn_from date not null generated always as (coalesce(starts_on, least(
    ends_on, (created_at at time zone 'UTC')::date, make_date(left(listed_on, 4)::integer, substr(listed_on, 6, 2)::integer, 1)
  ) - 365)) stored,
  -- Once verified, a livery belongs to the community and outlives its proposer's account.
  check (state = 'proposed' or (proposed_by is null and ends_livery_id is null and evidence = '')),
  check (ends_livery_id is null or ends_on is not null)
);
create index on public.liveries (registration_key, id);
create index on public.liveries (registration_key, starts_on desc nulls last, ends_on) where state = 'verified';
create unique index liveries_one_open on public.liveries (registration_key) where state = 'verified' and ends_on is null;
create index on public.liveries (proposed_by) where proposed_by is not null;
create index on public.liveries (ends_livery_id) where ends_livery_id is not null;

call private.declare_member_data('public.liveries', 'proposed_by = $1');

grant select, delete,
  insert (id, registration, name, kind, extent, airline, type, starts_on, ends_on, state, ends_livery_id, evidence, proposed_by),
  update (registration, name, kind, extent, listed_on, airline, type, starts_on, ends_on, state, evidence, proposed_by)
  on public.liveries to authenticated;
create policy read on public.liveries for select to authenticated
  using (state = 'verified' or proposed_by = (select auth.uid()) or (select private.is_moderator()));
create policy add on public.liveries for insert to authenticated
  with check ((state = 'proposed' and proposed_by = (select auth.uid())) or (select private.is_moderator()));
create policy change on public.liveries for update to authenticated
  using ((state = 'proposed' and proposed_by = (select auth.uid())) or (select private.is_moderator()));
create policy remove on public.liveries for delete to authenticated
  using ((state = 'proposed' and proposed_by = (select auth.uid())) or (select private.is_moderator()));

-- Of two that an aircraft wore on one day, the first counts. Long lists read this, and spare a call for each row.
create view private.worn_liveries as
  select liveries as livery, registration_key, name, worn_from, ends_on from public.liveries
  where state = 'verified' order by starts_on desc nulls last, ends_on nulls last;
grant select on private.worn_liveries to authenticated;

-- The verified livery that an aircraft wore on a day, if any.
create function private.livery_on(aircraft_key text, day date) returns setof public.liveries
language sql stable parallel safe set search_path = '' as $$
  select (livery).* from private.worn_liveries
  where registration_key = aircraft_key and day between worn_from and coalesce(ends_on, 'infinity') limit 1
$$;

create function private.list_livery_aircraft() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.aircraft as a (registration, type, airline) values (new.registration, new.type, new.airline)
  on conflict (key) do update set type = coalesce(a.type, excluded.type), airline = coalesce(a.airline, excluded.airline);
  return null;
end $$;
create trigger list_aircraft after insert or update on public.liveries
  for each row when (new.state = 'verified') execute function private.list_livery_aircraft();

create function private.limit_livery_proposals() returns trigger
language plpgsql set search_path = '' as $$
begin
  if (select count(*) from public.liveries where proposed_by = new.proposed_by) > 20 then
    perform private.refuse('proposal_limit', 'A member can have 20 open proposals.');
  end if;
  return null;
end $$;
create trigger limit_proposals after insert on public.liveries
  for each row when (new.state = 'proposed') execute function private.limit_livery_proposals();

create trigger take_back_notices after delete on public.liveries
  for each row when (old.state = 'proposed') execute function private.take_back_notices('livery-proposal', 'id');

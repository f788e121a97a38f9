create type public.flight_direction as enum ('arr', 'dep');
create type public.flight_status as enum ('scheduled', 'airborne', 'landed', 'departed', 'cancelled', 'diverted');
create type public.highlight_reason as enum ('livery', 'rare', 'trip');

-- One row is one movement, updated in place by the scan. Rows expire after seven days, as providers demand,
-- so whatever must last longer keeps its own copy.
create table public.sightings (
  id uuid primary key,
  airport text not null,
  direction public.flight_direction not null,
  scheduled_at timestamptz not null,
  estimated_at timestamptz,
  expected_at timestamptz not null generated always as (coalesce(estimated_at, scheduled_at)) stored,
  status public.flight_status not null default 'scheduled',
  flight_no text,
  codeshares text[] not null default '{}',
  callsign text,
  registration text,
  registration_key text,
  previous_registration text,
  type_icao text,
  type_family text,
  type_name text,
  airline_icao text,
  airline_name text,
  far_airport text,
  far_airport_name text,
  far_at timestamptz,
  -- The airport that it was bound for, where this one receives a diversion.
  diverted_from text,
  -- No timetable knows this movement: it is inferred from a position, a forecast or a tip.
  inferred boolean not null default false,
  -- On a timetable's flight, only the registration can be less than confirmed.
  certainty text not null default 'confirmed' check (certainty in ('confirmed', 'likely', 'tip')),
  reason jsonb,
  -- What the aircraft is to this airport, by the airport's own history.
  traits text[] not null default '{}' check (traits <@ '{state,rare,firstVisit}'),
  regular boolean not null default false,
  last_here_on date,
  position jsonb,
  source text not null,
  -- Set just before a row is deleted because it turned out to be that other movement, for triggers to follow.
  merged_into uuid,
  updated_at timestamptz not null default private.now()
);
create index on public.sightings (expected_at);
create index on public.sightings (scheduled_at);
create index on public.sightings (airport, expected_at);
create index on public.sightings (registration_key, expected_at) where registration_key is not null;

create table public.highlights (
  sighting_id uuid not null references public.sightings on delete cascade,
  reason public.highlight_reason not null,
  -- The confirmed aircraft for which it was listed.
  registration text,
  type_icao text,
  primary key (sighting_id, reason)
);

-- A single row.
create table public.scan_state (
  only_row boolean primary key default true check (only_row),
  scanned_at timestamptz,
  highlights_chosen_at timestamptz,
  -- The worker's sources as `{name, kind}`, since the API may run with other settings.
  sources jsonb not null default '[]',
  -- And its SCAN_AIRPORTS.
  airports text[]
);

create table public.flight_source_health (
  source text primary key,
  tried_at timestamptz,
  succeeded_at timestamptz,
  -- When it last had something to say, or else when it was first tried.
  heard_at timestamptz,
  paused_until timestamptz,
  flights integer not null default 0,
  with_registration integer not null default 0,
  problems text[] not null default '{}'
);

call private.declare_shared_data('public.sightings');
call private.declare_shared_data('public.highlights');
call private.declare_shared_data('public.scan_state');
call private.declare_shared_data('public.flight_source_health');

-- With the reader's rights, so that a block hides a movement for which only that member speaks.
create function private.tipped_sightings() returns uuid[]
language plpgsql stable set search_path = '' as $$
begin
  return array(select sighting_id from public.tips where stands and sighting_id is not null);
end $$;

grant select on public.sightings, public.highlights, public.scan_state, public.flight_source_health to authenticated;
create policy read on public.sightings for select to authenticated using (
  certainty <> 'tip' or not inferred or status = 'cancelled' or id = any ((select private.tipped_sightings())::uuid[])
);
create policy read on public.highlights for select to authenticated using (true);
create policy read on public.scan_state for select to authenticated using (true);
create policy read on public.flight_source_health for select to authenticated using ((select private.is_admin()));

-- The sources that alerts can no longer rely on, also because no worker reads them. One that has asked for a pause
-- after a good answer is not among them.
create function private.silent_sources() returns table (source text, since timestamptz)
language sql stable security definer set search_path = '' as $$
  select source, heard_at from public.scan_state, jsonb_to_recordset(sources) as chosen (name text, kind text)
  join public.flight_source_health on source = name
  where kind in ('timetable', 'live') and heard_at is not null
    and case when tried_at = heard_at then paused_until else heard_at end <= private.now() - interval '3 hours'
$$;

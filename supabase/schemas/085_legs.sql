-- Flights that we observed ourselves, or that an operator imported. Unlike providers' rows they are kept.
create table public.legs (
  id bigint primary key generated always as identity,
  registration text not null,
  registration_key text not null generated always as (private.registration_key(registration)) stored,
  type_icao text,
  callsign text,
  flight_no text,
  from_airport text,
  to_airport text,
  take_off timestamptz,
  landing timestamptz check (landing >= take_off),
  take_off_runway text,
  landing_runway text,
  first_at timestamptz not null generated always as (coalesce(take_off, landing)) stored,
  unique (registration_key, first_at)
);
create index on public.legs (registration_key, landing);
create index on public.legs (first_at);
create index on public.legs (from_airport, take_off);
create index on public.legs (to_airport, landing);

call private.declare_shared_data('public.legs');
grant select on public.legs to authenticated;
create policy read on public.legs for select to authenticated using (true);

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
create index on public.legs (to_airport, landing) include (id, registration_key, type_icao);

call private.declare_shared_data('public.legs');
grant select on public.legs to authenticated;
create policy read on public.legs for select to authenticated using (true);

-- The callsign that a flight number flies under, such as DLH4AB for LH1234, or else its plain form, DLH1234.
create function private.flown_callsign(number text, plain text, origin text, goal text) returns text
language sql stable set search_path = '' as $$
  with flown as (
    select callsign, flight_no, first_at, extract(epoch from (take_off at time zone 'Europe/Berlin')::time) as daytime
    from public.legs
    where from_airport = origin and to_airport = goal and take_off > private.now() - interval '30 days'
  ), of_airline as (
    select * from flown where callsign ^@ left(plain, 3)
  )
  select coalesce(
    (select callsign from flown where flight_no = number and callsign is not null order by first_at desc limit 1),
    (select plain from of_airline where callsign = plain limit 1),
    -- Imported legs name the number, observed ones the callsign, and the time of day ties them together.
    (select seen.callsign from of_airline seen join flown named on named.flight_no = number
      where seen.flight_no is null and abs(seen.daytime - named.daytime) <= 20 * 60
      group by seen.callsign order by count(*) desc, max(seen.first_at) desc limit 1),
    -- The airline's only flight on this route, as far as the route table knows too.
    (select min(callsign) from of_airline having count(distinct callsign) = 1 and count(*) >= 3 and not exists (
      select from public.routes
      where routes.callsign between left(plain, 3) and left(plain, 3) || 'Z' and routes.callsign <> min(of_airline.callsign)
        and airports = array[(select icao from public.airports where code = origin), (select icao from public.airports where code = goal)]
    )),
    plain
  )
$$;

-- An airport's own history: the week of confirmed sightings, and the legs. A movement can be in it as both.
create view private.past_movements as
select airport, direction, expected_at as at, registration_key, type_icao, airline_icao as operator, false as observed
from public.sightings where certainty = 'confirmed' and status not in ('cancelled', 'diverted')
union all
select from_airport, 'dep'::public.flight_direction, first_at, registration_key, type_icao,
  left(coalesce(callsign, flight_no), 3), true
from public.legs where take_off is not null
union all
select to_airport, 'arr'::public.flight_direction, landing, registration_key, type_icao,
  left(coalesce(callsign, flight_no), 3), true
from public.legs where landing is not null;

-- Brings the highlights of today and later in line with liveries and traits. Returns whether anything changed.
-- One whose aircraft was swapped away stays, so that whoever saw it on the list learns what became of it.
create function private.list_highlights() returns boolean
language plpgsql set search_path = '' as $$
declare
  since timestamptz := date_trunc('day', private.now(), 'Europe/Berlin');
  changes integer;
begin
  with special as materialized (
    select id, why.reason,
      case when certainty = 'confirmed' then registration end as registration,
      case when certainty = 'confirmed' then type_icao end as type_icao
    from public.sightings, lateral (
      select 'livery'::public.highlight_reason
      where registration_key in (select registration_key from public.liveries)
        and exists (select from private.livery_on(registration_key, (expected_at at time zone 'Europe/Berlin')::date))
      union all
      select 'rare' where traits <> '{}' or diverted_from is not null
    ) as why (reason)
    where expected_at >= since
  ), listed as (
    insert into public.highlights as known (sighting_id, reason, registration, type_icao)
    select * from special
    except select sighting_id, reason, registration, type_icao from public.highlights
    on conflict (sighting_id, reason) do update set registration = excluded.registration, type_icao = excluded.type_icao
    returning 1
  ), struck as (
    delete from public.highlights as known using public.sightings
    where id = sighting_id and expected_at >= since and known.reason <> 'trip'
      and (id, known.reason) not in (select id, reason from special)
      and (known.registration <> sightings.registration or known.type_icao <> sightings.type_icao) is not true
    returning 1
  )
  select (select count(*) from listed) + (select count(*) from struck) into changes;
  return changes > 0;
end $$;

-- Alerts read the livery list as it is, so Today must not wait for a scan either.
create function private.follow_liveries() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if private.list_highlights() then perform private.publish('community', 'sightings.scanned', '{}'); end if;
  return null;
end $$;

create trigger follow_liveries after insert or update or delete on public.liveries
  for each statement execute function private.follow_liveries();

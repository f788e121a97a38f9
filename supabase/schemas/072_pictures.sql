-- Copies of photos on Wikimedia Commons, one for each paint that an aircraft has worn. Only the worker writes them.
create table public.commons_photos (
  id uuid primary key,
  registration_key text not null,
  page_url text not null,
  author text not null,
  licence text not null,
  taken_on date not null,
  unique (registration_key, page_url)
);

call private.declare_shared_data('public.commons_photos');
grant select on public.commons_photos to authenticated;
create policy read on public.commons_photos for select to authenticated using (true);

create table private.photo_searches (
  registration_key text primary key,
  registration text not null,
  -- Set while the search is still to be made.
  wanted_at timestamptz,
  searched_at timestamptz,
  -- After a failure, Commons is asked for no aircraft until then.
  rests_until timestamptz
);
create index on private.photo_searches (wanted_at) where wanted_at is not null;
create index on private.photo_searches (rests_until) where rests_until is not null;

call private.declare_shared_data('private.photo_searches');

-- The days on which an aircraft wore the paint of this day. A registration may pass to another airframe, and an airline
-- changes its usual colours, so without a special livery the two days must also be near each other.
create function private.days_in_paint_of(aircraft_key text, day date) returns datemultirange
language sql stable parallel safe set search_path = '' as $$
  with changes as (
    select '-infinity'::date as since
    union select unnest(array[worn_from, ends_on + 1]) from public.liveries where registration_key = aircraft_key and state = 'verified'
  ), spans as (
    select daterange(since, lead(since) over (order by since)) as span, (select id from private.livery_on(aircraft_key, since)) as paint
    from changes where since is not null
  )
  select range_agg(case when paint is null then span * daterange(day - 6 * 365, day + 6 * 365, '[]') else span end)
  from spans where paint is not distinct from (select paint from spans where span @> day)
$$;

-- Asks the worker to search for these aircraft, each at most weekly, and gives the keys that are worth waiting for.
-- Only aircraft that our lists or flights know count, so that a member cannot have it search for anything at all.
create function private.want_photos(aircraft_keys text[]) returns text[]
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.photo_searches (registration_key, registration, wanted_at)
  select distinct on (key) key, registration, private.now() from (
    select key, registration from public.aircraft where key = any (aircraft_keys)
    union all
    select registration_key, registration from public.sightings where registration_key = any (aircraft_keys)
  ) as known
  where not exists (select from public.aircraft where aircraft.key = known.key and owner = 'private')
    and not exists (
      select from private.photo_searches
      where registration_key = known.key and (wanted_at is not null or searched_at >= private.now() - interval '7 days')
    )
  order by key
  on conflict (registration_key) do update set wanted_at = excluded.wanted_at;
  if found then perform private.enqueue('pictures.fetch', '{}'); end if;
  return array(
    select registration_key from private.photo_searches
    where registration_key = any (aircraft_keys) and wanted_at > private.now() - interval '2 minutes'
  );
end $$;

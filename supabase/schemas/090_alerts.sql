-- A rule and a flight meet on keys such as "type:B748" or "registration:DABYT", so that matching is one hash join.
create function private.match_key(kind text, value text) returns text
language sql immutable parallel safe set search_path = ''
return kind || ':' || private.registration_key(value);

create function private.match_keys(subjects jsonb) returns text[]
language sql immutable parallel safe set search_path = ''
return array(select private.match_key(each ->> 'kind', each ->> 'value') from jsonb_array_elements(subjects) as each);

-- A forecast may fill in the aircraft of a timetable's flight. That flight's type and airline are no less sure for it.
create function private.doubt_of(kind text, new_only boolean) returns text
language sql immutable parallel safe set search_path = ''
return case when kind in ('type', 'airline') and not new_only then 'guessedFlight' else 'guessedAircraft' end;

create table public.alert_rules (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null default auth.uid() references public.profiles on delete cascade,
  kind text not null check (kind in ('livery', 'registration', 'type', 'airline')),
  value text not null default '' check (length(value) <= 80),
  -- What a livery rule counts as special. `full` and `sticker` are the liveries themselves.
  specials text[] not null default '{full,sticker}'
    check (specials <@ '{full,sticker,state,rare,firstVisit,diversion}' and cardinality(specials) <= 6),
  -- Narrows a type rule to one airline's fleet.
  airline text check (airline ~ '^[A-Z]{3}$'),
  label text not null default '' check (length(label) <= 200),
  airports text[] not null default '{}' check (cardinality(airports) <= 60 and pg_column_size(airports) <= 1000),
  lead_hours integer not null default 4 check (lead_hours between 1 and 12),
  direction public.flight_direction,
  exclude jsonb not null default '[]' check (jsonb_array_length(exclude) <= 50 and length(exclude::text) <= 20000),
  wake_me boolean not null default false,
  -- Only aircraft that the member has never logged.
  new_only boolean not null default false,
  skip_regulars boolean not null default false,
  confirmed_only boolean not null default false,
  -- Also tell when the aircraft takes off, wherever that is.
  take_off boolean not null default false,
  active boolean not null default true,
  automatic boolean not null default false,
  match_key text not null generated always as (private.match_key(kind, value)) stored,
  excluded_keys text[] not null generated always as (private.match_keys(exclude)) stored,
  -- The mark of a flight that is not confirmed as far as this rule cares.
  doubt text not null generated always as (private.doubt_of(kind, new_only)) stored,
  created_at timestamptz not null default private.now(),
  constraint only_liveries_lack_a_value check ((kind = 'livery') = (value = '')),
  constraint automatic_rule_is_for_liveries check (kind = 'livery' or not automatic)
);
create index on public.alert_rules (user_id, created_at);
create index on public.alert_rules (match_key) where take_off;
create unique index one_automatic_rule on public.alert_rules (user_id) where automatic;

call private.declare_member_data('public.alert_rules', 'user_id = $1');
grant select, delete,
  insert (
    id, kind, value, airline, label, specials, airports, lead_hours, direction, exclude, wake_me, new_only, skip_regulars,
    confirmed_only, take_off
  ),
  update (
    kind, value, airline, label, specials, airports, lead_hours, direction, exclude, wake_me, new_only, skip_regulars,
    confirmed_only, take_off, active
  )
  on public.alert_rules to authenticated;
create policy own on public.alert_rules to authenticated using (user_id = (select auth.uid()));
create policy keep_automatic on public.alert_rules as restrictive for delete to authenticated using (not automatic);

create function private.limit_active_rules() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  all_rules integer;
  counted integer;
begin
  -- Parallel requests of one member count in turn.
  perform from public.profiles where id = new.user_id for no key update;
  select count(*), count(*) filter (where active and not automatic) into all_rules, counted
  from public.alert_rules where user_id = new.user_id;
  if new.active and counted > 3 and not private.is_premium(new.user_id) then
    perform private.refuse('rule_limit', 'Without premium, three rules can be active.');
  elsif tg_op = 'INSERT' and all_rules > 1000 then
    perform private.refuse('too_many_rules', 'A member can keep 1,000 rules.');
  end if;
  return null;
end $$;

create trigger limit_active_rules after insert or update of active on public.alert_rules
  for each row when (not new.automatic) execute function private.limit_active_rules();

-- After a move the rule follows, unless the member has pointed it elsewhere.
create function private.follow_home_airport() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.alert_rules as rule (user_id, kind, specials, skip_regulars, airports, automatic)
  values (new.id, 'livery', '{full,sticker,state,rare,firstVisit,diversion}', true, array[new.home_airport], true)
  on conflict (user_id) where automatic do update
  set airports = array_remove(array_remove(rule.airports, old.home_airport), new.home_airport) || new.home_airport
  where old.home_airport = any (rule.airports) or (old.home_airport is null and rule.airports <> '{}');
  -- The member who has just chosen it need not wait for the next scan.
  if found and new.id = auth.uid() then
    perform private.enqueue('alerts.check-member', jsonb_build_object('memberId', new.id));
  end if;
  return null;
end $$;

create trigger follow_home_airport after update of home_airport on public.profiles for each row
  when (new.home_airport is not null and new.home_airport is distinct from old.home_airport)
  execute function private.follow_home_airport();

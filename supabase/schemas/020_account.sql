create type public.member_role as enum ('user', 'mod', 'admin');
create type public.language as enum ('de', 'en');

-- Raises an error for a name that Postgres does not know.
create function private.is_time_zone(name text) returns boolean
language sql immutable set search_path = ''
return timezone(name, timestamptz '2000-01-01Z') is not null;

create table public.profiles (
  id uuid primary key references auth.users on delete cascade,
  display_name text not null check (length(display_name) between 1 and 50),
  folded_name text not null generated always as (private.fold(display_name)) stored,
  bio text not null default '' check (length(bio) <= 300),
  home_airport text check (home_airport ~ '^[A-Z]{3,4}$'),
  language public.language not null default 'de',
  time_zone text not null default 'Europe/Berlin' check (private.is_time_zone(time_zone)),
  -- The member's consent to show their name and photos outside the community.
  is_public boolean not null default false,
  role public.member_role not null default 'user',
  premium_until timestamptz,
  terms_accepted_at timestamptz,
  suspended_at timestamptz,
  deletion_requested_at timestamptz,
  moderation public.moderation_state not null default 'visible',
  -- The member's own words while the profile is hidden or removed. The public columns then hold stand-ins.
  withheld_name text check (length(withheld_name) between 1 and 50),
  withheld_bio text check (length(withheld_bio) <= 300),
  created_at timestamptz not null default private.now()
);
create index profiles_by_name on public.profiles using gin (folded_name extensions.gin_trgm_ops);
create index on public.profiles (created_at, id);
create index profiles_inactive on public.profiles (id) where suspended_at is not null or deletion_requested_at is not null;
create index profiles_leaving on public.profiles (id) where deletion_requested_at is not null;

call private.declare_member_data('public.profiles', 'id = $1');
call private.declare_reportable(
  'profile', 'public.profiles', 'id',
  $$concat_ws(E'\n', coalesce(withheld_name, display_name), nullif(coalesce(withheld_bio, bio), ''))$$,
  $$'/member/' || id$$
);

-- The other columns are the member's own to read, through own_profile(), and the server's to write.
grant select (id, display_name, bio, home_airport, role, moderation, created_at),
  update (display_name, bio, home_airport, language, time_zone, is_public)
  on public.profiles to authenticated;
-- Who may read a profile depends on blocks, so that policy comes with them.
create policy change on public.profiles for update to authenticated using (id = (select auth.uid()));

create function private.own_profile() returns setof public.profiles
language sql stable security definer rows 1 set search_path = '' as $$
  select * from public.profiles where id = auth.uid()
$$;

create function private.accept_terms() returns void
language sql security definer set search_path = '' as $$
  update public.profiles set terms_accepted_at = private.now() where id = auth.uid() and terms_accepted_at is null
$$;

create function private.has_standing(roles public.member_role[]) returns boolean
language plpgsql stable security definer set search_path = '' as $$
begin
  return exists (
    select from public.profiles
    where id = auth.uid() and role = any (roles) and suspended_at is null and deletion_requested_at is null
  );
end $$;

create function private.is_active() returns boolean
language sql stable set search_path = '' return private.has_standing('{user,mod,admin}');

create function private.is_moderator() returns boolean
language sql stable set search_path = '' return private.has_standing('{mod,admin}');

create function private.is_admin() returns boolean
language sql stable set search_path = '' return private.has_standing('{admin}');

create function private.is_staff(member_id uuid) returns boolean
language plpgsql stable security definer set search_path = '' as $$
begin
  return exists (
    select from public.profiles
    where id = member_id and role <> 'user' and suspended_at is null and deletion_requested_at is null
  );
end $$;

create function private.is_premium(member_id uuid) returns boolean
language plpgsql stable security definer set search_path = '' as $$
begin
  return exists (select from public.profiles where id = member_id and premium_until > private.now());
end $$;

create function private.stand_in_name(member_id uuid) returns text
language sql immutable set search_path = '' return 'Spotter ' || upper(right(member_id::text, 4));

-- Done in the row itself, so that no query, notice or direct read can show a name that was taken down.
-- The argument is the column that the update has set.
create function private.withhold_profile() returns trigger
language plpgsql set search_path = '' as $$
begin
  if new.moderation in ('visible', 'cleared') then
    new.display_name := coalesce(new.withheld_name, new.display_name);
    new.bio := coalesce(new.withheld_bio, new.bio);
    new.withheld_name := null;
    new.withheld_bio := null;
    return new;
  end if;
  if tg_argv[0] = 'display_name' or new.withheld_name is null then
    new.withheld_name := new.display_name;
    new.display_name := private.stand_in_name(new.id);
  end if;
  if tg_argv[0] = 'bio' or new.withheld_bio is null then
    new.withheld_bio := new.bio;
    new.bio := '';
  end if;
  return new;
end $$;

create trigger withhold before update of moderation on public.profiles
  for each row execute function private.withhold_profile('moderation');
create trigger withhold_name before update of display_name on public.profiles
  for each row when (old.withheld_name is not null) execute function private.withhold_profile('display_name');
create trigger withhold_bio before update of bio on public.profiles
  for each row when (old.withheld_bio is not null) execute function private.withhold_profile('bio');

-- The name never comes from the email address, which other members must not learn.
create function private.create_profile() returns trigger
language plpgsql security definer set search_path = '' as $$
declare given jsonb := new.raw_user_meta_data;
begin
  -- Anyone can sign up with any address, so only a confirmed one makes a member.
  if new.email_confirmed_at is null then return null; end if;
  insert into public.profiles (id, display_name, language, terms_accepted_at)
  values (
    new.id,
    coalesce(nullif(left(trim(given ->> 'display_name'), 50), ''), private.stand_in_name(new.id)),
    case when given ->> 'language' = 'en' then 'en' else 'de' end::public.language,
    case when given ->> 'accepted_terms' = 'true' then private.now() end
  ) on conflict do nothing;
  return null;
end $$;

create trigger create_profile after insert on auth.users for each row execute function private.create_profile();
create trigger create_confirmed_profile after update on auth.users
  for each row when (old.email_confirmed_at is null and new.email_confirmed_at is not null)
  execute function private.create_profile();

create function private.announce_standing() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.publish('user:' || new.id, 'standing-changed', '{}');
  return null;
end $$;

create trigger announce_standing after update of role, premium_until, suspended_at, deletion_requested_at
  on public.profiles for each row execute function private.announce_standing();

create table public.receivers (
  id uuid primary key,
  owner_id uuid not null default auth.uid() references public.profiles on delete cascade,
  name text not null check (length(name) between 1 and 60),
  -- The nearest airport is all that we know of its place.
  airport text not null references public.airports,
  state text not null default 'pending' check (state in ('pending', 'approved', 'revoked')),
  heard_at timestamptz,
  -- In its last push.
  aircraft integer not null default 0,
  -- The share of its recent reports that other receivers contradict.
  doubted real not null default 0,
  created_at timestamptz not null default private.now()
);
create index on public.receivers (owner_id);
create index on public.receivers (airport);

call private.declare_member_data('public.receivers', 'owner_id = $1');

grant select, delete, insert (id, name, airport), update (name, airport) on public.receivers to authenticated;
create policy read on public.receivers for select to authenticated
  using (owner_id = (select auth.uid()) or (select private.is_moderator()));
create policy add on public.receivers for insert to authenticated with check (owner_id = (select auth.uid()));
create policy change on public.receivers for update to authenticated using (owner_id = (select auth.uid()));
create policy remove on public.receivers for delete to authenticated using (owner_id = (select auth.uid()));

create function private.check_receiver() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- Parallel requests of one member count in turn.
  perform from public.profiles where id = new.owner_id for no key update;
  if (select count(*) from public.receivers where owner_id = new.owner_id and id <> new.id) >= 3 then
    perform private.refuse('receiver_limit', 'A member can have 3 receivers.');
  end if;
  -- An approval holds for one place.
  if new.airport <> old.airport and old.state = 'approved' then
    new.state := 'pending';
  end if;
  return new;
end $$;
create trigger check_receiver before insert or update of airport on public.receivers
  for each row execute function private.check_receiver();

create table private.receiver_tokens (
  receiver_id uuid primary key references public.receivers on delete cascade,
  digest text not null unique
);

-- Each receiver's pushes of the last minutes, one for every ten seconds. The slots are used in turn.
create unlogged table private.receiver_pushes (
  receiver_id uuid not null references public.receivers on delete cascade,
  slot smallint not null,
  received_at timestamptz not null,
  -- The domain's `Report`s.
  reports json not null,
  primary key (receiver_id, slot)
);

-- How low the receivers hear at each airport. It names none of them.
create table public.reception (
  airport text not null references public.airports on delete cascade,
  level text not null check (level in ('ground', 'approach', 'overhead')),
  heard_at timestamptz not null,
  primary key (airport, level)
);

call private.declare_shared_data('private.receiver_tokens');
call private.declare_shared_data('private.receiver_pushes');
call private.declare_shared_data('public.reception');
grant select on public.reception to authenticated;
create policy read on public.reception for select to authenticated using (true);

create trigger take_back_notices after delete on public.receivers
  for each row execute function private.take_back_notices('receiver', 'id', 'airport');

create table public.blocks (
  blocker_id uuid not null default auth.uid() references public.profiles on delete cascade,
  blocked_id uuid not null references public.profiles on delete cascade,
  created_at timestamptz not null default private.now(),
  primary key (blocker_id, blocked_id),
  constraint not_oneself check (blocker_id <> blocked_id)
);
create index on public.blocks (blocked_id, blocker_id);

call private.declare_member_data('public.blocks', 'blocker_id = $1');
grant select, delete, insert (blocked_id) on public.blocks to authenticated;
create policy own on public.blocks to authenticated using (blocker_id = (select auth.uid()));

-- Whom a block hides from whom. Nobody gets out of the staff's sight by blocking them.
create view private.hidden_by_block (reader_id, hidden_id) as
  select blocker_id, blocked_id from public.blocks
  union all select blocked_id, blocker_id from public.blocks where not private.is_staff(blocked_id);

-- Whose public items the caller must not see: blocked in either direction, or awaiting deletion.
create function private.unseen_members() returns uuid[]
language plpgsql stable security definer set search_path = '' as $$
declare caller uuid := auth.uid();
begin
  return array(
    select hidden_id from private.hidden_by_block where reader_id = caller
    union all select id from public.profiles where deletion_requested_at is not null and id <> caller
  );
end $$;

-- Whom the caller must not approach or locate. Here a block holds against the staff too.
create function private.unreachable_members() returns uuid[]
language plpgsql stable security definer set search_path = '' as $$
begin
  return private.unseen_members() || array(select blocker_id from public.blocks where blocked_id = auth.uid());
end $$;

create policy read on public.profiles for select to authenticated
  using (id <> all ((select private.unseen_members())::uuid[]));

-- For the search, because row security would keep a text match from its index. Join it to the caller's own profiles.
create view private.member_names as select id, folded_name from public.profiles where moderation in ('visible', 'cleared');
grant select on private.member_names to authenticated;

-- The one place where a member sees the names of those they blocked.
create function private.blocked_members() returns table (id uuid, display_name text)
language sql stable security definer set search_path = '' as $$
  select profiles.id, profiles.display_name
  from public.blocks join public.profiles on profiles.id = blocks.blocked_id
  where blocks.blocker_id = auth.uid() and profiles.deletion_requested_at is null
  order by blocks.created_at desc
$$;


create table public.friendships (
  requester_id uuid not null default auth.uid() references public.profiles on delete cascade,
  addressee_id uuid not null references public.profiles on delete cascade,
  accepted boolean not null default false,
  created_at timestamptz not null default private.now(),
  primary key (requester_id, addressee_id),
  constraint not_oneself check (requester_id <> addressee_id)
);
create index on public.friendships (addressee_id, requester_id);
create unique index one_per_pair
  on public.friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));

call private.declare_member_data('public.friendships', '$1 in (requester_id, addressee_id)');
grant select, delete, insert (addressee_id), update (accepted) on public.friendships to authenticated;
create policy read on public.friendships for select to authenticated
  using (requester_id = (select auth.uid()) or addressee_id = (select auth.uid()));
create policy request on public.friendships for insert to authenticated
  with check (requester_id = (select auth.uid()) and addressee_id <> all ((select private.unreachable_members())::uuid[]));
create policy accept on public.friendships for update to authenticated
  using (addressee_id = (select auth.uid()) and requester_id <> all ((select private.unreachable_members())::uuid[]))
  with check (addressee_id = (select auth.uid()) and accepted);
create policy dissolve on public.friendships for delete to authenticated
  using (requester_id = (select auth.uid()) or addressee_id = (select auth.uid()));

-- A friendship rests while either side is suspended or leaving: one who is leaving cannot be seen, and so
-- cannot be unfriended, yet would still get every position.
create function private.friends_of(member_id uuid) returns uuid[]
language plpgsql stable security definer set search_path = '' as $$
begin
  return array(
    select friend from (
      select addressee_id from public.friendships where requester_id = member_id and accepted
      union all select requester_id from public.friendships where addressee_id = member_id and accepted
    ) as friends (friend)
    where not exists (
      select from public.profiles
      where id = friend and (suspended_at is not null or deletion_requested_at is not null)
    )
  );
end $$;

create function private.friend_ids() returns uuid[]
language sql stable set search_path = ''
return case when private.is_active() then private.friends_of(auth.uid()) else '{}' end;

create function private.end_blocked_friendship() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from public.friendships
  where (requester_id, addressee_id) in ((new.blocker_id, new.blocked_id), (new.blocked_id, new.blocker_id));
  return null;
end $$;

create trigger end_friendship after insert on public.blocks
  for each row execute function private.end_blocked_friendship();

create function private.announce_friendship() returns trigger
language plpgsql security definer set search_path = '' as $$
declare pair public.friendships := coalesce(new, old);
begin
  perform private.publish('user:' || member_id, 'friends-changed', '{}')
  from unnest(array[pair.requester_id, pair.addressee_id]) as member_id;
  return null;
end $$;

create trigger announce after insert or update or delete on public.friendships
  for each row execute function private.announce_friendship();

-- Also at a new request, which a notice left from an earlier friendship would keep silent.
create function private.take_back_friendship_notices() returns trigger
language plpgsql security definer set search_path = '' as $$
declare pair public.friendships := coalesce(new, old);
begin
  perform private.take_back_notice('friendship:sent:' || pair.requester_id, pair.addressee_id);
  perform private.take_back_notice('friendship:friends:' || pair.addressee_id, pair.requester_id);
  return null;
end $$;

create trigger take_back_notices after insert or delete on public.friendships
  for each row execute function private.take_back_friendship_notices();

-- Following only chooses a feed. No other policy may read this table: access comes with friendship alone.
create table public.follows (
  follower_id uuid not null default auth.uid() references public.profiles on delete cascade,
  followed_id uuid not null references public.profiles on delete cascade,
  created_at timestamptz not null default private.now(),
  primary key (follower_id, followed_id),
  constraint not_oneself check (follower_id <> followed_id)
);
create index on public.follows (followed_id, created_at);

call private.declare_member_data('public.follows', 'follower_id = $1');
grant select, delete, insert (followed_id) on public.follows to authenticated;
create policy read on public.follows for select to authenticated
  using (follower_id = (select auth.uid()) or followed_id = (select auth.uid()));
create policy follow on public.follows for insert to authenticated
  with check (follower_id = (select auth.uid()) and followed_id <> all ((select private.unreachable_members())::uuid[]));
create policy unfollow on public.follows for delete to authenticated using (follower_id = (select auth.uid()));

-- Each followed member costs the feed one look into an index.
create function private.limit_follows() returns trigger
language plpgsql set search_path = '' as $$
begin
  if (select count(*) from public.follows where follower_id = new.follower_id) > 2000 then
    perform private.refuse('follow_limit', 'A member can follow 2,000 others.');
  end if;
  return null;
end $$;

create trigger limit_follows after insert on public.follows for each row execute function private.limit_follows();

-- Others learn how many follow a member, but not who.
create function private.follower_count(member_id uuid) returns integer
language sql stable security definer set search_path = '' as $$
  select count(*)::integer from public.follows
  where followed_id = member_id and follower_id <> all ((select private.unseen_members())::uuid[])
$$;

create function private.end_blocked_follows() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from public.follows
  where (follower_id, followed_id) in ((new.blocker_id, new.blocked_id), (new.blocked_id, new.blocker_id));
  return null;
end $$;

create trigger end_follows after insert on public.blocks for each row execute function private.end_blocked_follows();

-- One row a member, overwritten by each update and deleted when sharing ends: there is no trail.
create table public.live_locations (
  user_id uuid primary key default auth.uid() references public.profiles on delete cascade,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  updated_at timestamptz not null default private.now(),
  sharing_until timestamptz not null,
  constraint at_most_eight_hours check (sharing_until <= updated_at + interval '8 hours')
) with (fillfactor = 50);

call private.declare_member_data('public.live_locations', 'user_id = $1');
grant select, delete, insert (lat, lng, sharing_until), update (lat, lng, updated_at, sharing_until)
  on public.live_locations to authenticated;
-- A closed app sends nothing more, and its last position does not stay up for the rest of the share.
create policy read on public.live_locations for select to authenticated using (
  user_id = (select auth.uid())
  or (
    user_id = any ((select private.friend_ids())::uuid[]) and sharing_until > (select private.now())
    and updated_at > (select private.now()) - interval '10 minutes'
  )
);
create policy add on public.live_locations for insert to authenticated with check (user_id = (select auth.uid()));
create policy change on public.live_locations for update to authenticated
  using (user_id = (select auth.uid())) with check (updated_at = (select private.now()));
create policy remove on public.live_locations for delete to authenticated using (user_id = (select auth.uid()));

-- The recipients are worked out for each position, so an open connection gets nothing once its rights end.
create function private.announce_location() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  sharer uuid := coalesce(new.user_id, old.user_id);
  event text := 'location.gone';
  payload jsonb := jsonb_build_object('memberId', sharer);
begin
  if new.sharing_until > private.now() then
    event := 'location.moved';
    payload := payload || jsonb_build_object(
      'lat', new.lat, 'lng', new.lng, 'updatedAt', new.updated_at, 'sharingUntil', new.sharing_until
    );
  end if;
  perform private.publish('user:' || friend, event, payload) from unnest(private.friends_of(sharer)) as friend;
  return null;
end $$;

create trigger announce after insert or update or delete on public.live_locations
  for each row execute function private.announce_location();

-- The row lock puts this after any position that is on its way, so that none follows the withdrawal.
create function private.withdraw_location() returns trigger
language plpgsql security definer set search_path = '' as $$
declare sharer uuid;
begin
  for sharer in
    select user_id from public.live_locations
    where user_id in (old.requester_id, old.addressee_id) order by user_id for update
  loop
    perform private.publish(
      'user:' || case sharer when old.requester_id then old.addressee_id else old.requester_id end,
      'location.gone',
      jsonb_build_object('memberId', sharer)
    );
  end loop;
  return null;
end $$;

create trigger withdraw_location after delete on public.friendships
  for each row when (old.accepted) execute function private.withdraw_location();

create function private.end_sharing() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from public.live_locations where user_id = new.id;
  delete from public.check_ins where user_id = new.id;
  return null;
end $$;

create trigger end_sharing after update of suspended_at, deletion_requested_at on public.profiles
  for each row when (new.suspended_at is not null or new.deletion_requested_at is not null)
  execute function private.end_sharing();

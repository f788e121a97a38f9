create table public.events (
  id uuid primary key,
  author_id uuid not null default auth.uid() references public.profiles on delete cascade,
  title text not null check (length(title) between 1 and 120),
  description text not null default '' check (length(description) <= 4000),
  starts_at timestamptz not null check (private.is_plausible(starts_at)),
  ends_at timestamptz not null,
  location text not null check (length(location) between 1 and 200),
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  cancelled boolean not null default false,
  -- Counts the changes. Calendars replace an entry by it.
  revision integer not null default 0,
  moderation public.moderation_state not null default 'visible',
  created_at timestamptz not null default private.now(),
  constraint ends_after_start check (ends_at > starts_at and ends_at <= starts_at + interval '31 days'),
  constraint whole_point check ((lat is null) = (lng is null))
);
create index on public.events (starts_at, id);
create index on public.events (ends_at);
create index on public.events (author_id);

call private.declare_member_data('public.events', 'author_id = $1');
call private.declare_reportable(
  'event', 'public.events', 'author_id', $$concat_ws(E'\n', title, location, description)$$, $$'/event/' || id$$
);

grant select, delete, insert (id, title, description, starts_at, ends_at, location, lat, lng),
  update (title, description, starts_at, ends_at, location, lat, lng, cancelled) on public.events to authenticated;
create policy read on public.events for select to authenticated using (
  author_id = (select auth.uid())
  or (
    (moderation in ('visible', 'cleared') or (select private.is_moderator()))
    and author_id <> all ((select private.unseen_members())::uuid[])
  )
);
create policy add on public.events for insert to authenticated with check (author_id = (select auth.uid()));
create policy change on public.events for update to authenticated using (author_id = (select auth.uid()));
-- One that is still on must be cancelled first, so that nobody travels to it unwarned.
create policy remove on public.events for delete to authenticated
  using (author_id = (select auth.uid()) and (cancelled or ends_at <= (select private.now())));

create function private.revise_event() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.revision := old.revision + 1;
  return new;
end $$;

create trigger revise before update on public.events for each row
  when (to_jsonb(new) - 'moderation' <> to_jsonb(old) - 'moderation') execute function private.revise_event();

-- An event vanishes when a moderator removes it or its organiser leaves. Its attendees must still hear of that.
create function private.withdraw_event() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.enqueue('events.withdrawn', jsonb_build_object('id', id)) from public.events
  where ((tg_table_name = 'events' and id = new.id) or (tg_table_name = 'profiles' and author_id = new.id))
    and ends_at > private.now() and not cancelled;
  return null;
end $$;

create trigger withdraw after update of moderation on public.events for each row
  when (new.moderation = 'removed' and old.moderation <> 'removed')
  execute function private.withdraw_event();
create trigger withdraw_events after update of deletion_requested_at on public.profiles for each row
  when (new.deletion_requested_at is not null and old.deletion_requested_at is null)
  execute function private.withdraw_event();


-- An event's notices go with it, but whoever has not read of its cancellation would still travel to it.
create function private.keep_cancellation() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.notifications set link = '/events' where key = 'event:' || old.id || ':cancelled';
  return old;
end $$;

create trigger keep_cancellation before delete on public.events
  for each row when (old.cancelled) execute function private.keep_cancellation();


create type public.rsvp_answer as enum ('going', 'maybe', 'no');

create table public.rsvps (
  event_id uuid not null references public.events on delete cascade,
  member_id uuid not null default auth.uid() references public.profiles on delete cascade,
  answer public.rsvp_answer not null,
  primary key (event_id, member_id)
);
create index on public.rsvps (member_id);

call private.declare_member_data('public.rsvps', 'member_id = $1');
grant select, insert (event_id, answer), update (answer) on public.rsvps to authenticated;
create policy read on public.rsvps for select to authenticated using (
  member_id = (select auth.uid())
  or (
    answer <> 'no' and member_id <> all ((select private.unreachable_members())::uuid[])
    and (select true from public.events where id = event_id)
  )
);
create policy add on public.rsvps for insert to authenticated
  with check (member_id = (select auth.uid()) and exists (select from public.events where id = event_id));
create policy change on public.rsvps for update to authenticated using (member_id = (select auth.uid()))
  with check (answer = 'no' or exists (select from public.events where id = event_id));

-- For the organiser's notices and the server's. Those `apart` have a block with the organiser, and cannot see the event.
create function private.attendees_to_tell(event uuid) returns table (member_id uuid, apart boolean)
language sql stable security definer set search_path = '' as $$
  select member_id, exists (
    select from public.blocks where (blocker_id, blocked_id) in ((member_id, author_id), (author_id, member_id))
  )
  from public.rsvps join public.events on events.id = event_id
  where event_id = event and answer <> 'no' and member_id <> author_id and author_id = coalesce(auth.uid(), author_id)
$$;


-- The planning chat has the event's id and title. Whoever is going, or may be, is in it.
create function private.follow_event() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  case tg_op
    when 'INSERT' then insert into public.conversations (id, kind, title) values (new.id, 'event', new.title);
    when 'UPDATE' then update public.conversations set title = new.title where id = new.id;
    else delete from public.conversations where id = old.id;
  end case;
  return null;
end $$;

create trigger follow after insert or delete or update of title on public.events
  for each row execute function private.follow_event();

create function private.follow_rsvp() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.answer = 'no' then
    delete from public.conversation_members where (conversation_id, member_id) = (new.event_id, new.member_id);
  else
    insert into public.conversation_members (conversation_id, member_id) values (new.event_id, new.member_id)
    on conflict do nothing;
  end if;
  return null;
end $$;

create trigger follow after insert or update on public.rsvps for each row execute function private.follow_rsvp();

-- The way out of the chat of an event that is over, or that a block or a moderator has put out of reach.
create function private.decline_event() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.rsvps set answer = 'no' where (event_id, member_id) = (old.conversation_id, old.member_id) and answer <> 'no';
  return null;
end $$;

create trigger decline_event after delete on public.conversation_members
  for each row when (old.member_id = auth.uid() and pg_trigger_depth() = 0) execute function private.decline_event();

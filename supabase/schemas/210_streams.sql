create type public.stream_state as enum ('scheduled', 'live', 'ended');

create table public.streams (
  id uuid primary key default gen_random_uuid(),
  title text not null check (length(title) between 1 and 120),
  starts_at timestamptz not null check (private.is_plausible(starts_at)),
  video_id text not null unique check (video_id ~ '^[A-Za-z0-9_-]{11}$'),
  state public.stream_state not null default 'scheduled',
  -- What YouTube said last. Only a change of it moves the state, so an admin's word stands until then.
  reported_state public.stream_state,
  embeddable boolean not null default true
);
create index on public.streams (starts_at);

call private.declare_shared_data('public.streams');
grant select, delete, insert (id, title, starts_at, video_id, state), update (title, starts_at, video_id, state)
  on public.streams to authenticated;
create policy read on public.streams for select to authenticated using (true);
create policy add on public.streams for insert to authenticated with check ((select private.is_admin()));
create policy change on public.streams for update to authenticated using ((select private.is_admin()));
create policy remove on public.streams for delete to authenticated using ((select private.is_admin()));

create function private.announce_stream() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new is not distinct from old then return null; end if;
  perform private.publish('community', 'streams-changed', '{}');
  if new.state = 'live' and old.state is distinct from 'live' then
    perform private.enqueue('live.remind', jsonb_build_object('streamId', new.id));
  end if;
  return null;
end $$;

create trigger announce after insert or update or delete on public.streams
  for each row execute function private.announce_stream();


create table public.stream_reminders (
  stream_id uuid not null references public.streams on delete cascade,
  member_id uuid not null default auth.uid() references public.profiles on delete cascade,
  primary key (stream_id, member_id)
);
create index on public.stream_reminders (member_id);

call private.declare_member_data('public.stream_reminders', 'member_id = $1');
grant select, delete, insert (stream_id) on public.stream_reminders to authenticated;
create policy own on public.stream_reminders to authenticated using (member_id = (select auth.uid()));

create trigger take_back_notices after delete on public.streams
  for each row execute function private.take_back_notices('stream', 'id');

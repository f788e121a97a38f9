-- A frame waits here until the worker has read its lettering, and the answer until the app has fetched it.
-- Unlogged, so that no frame reaches the write-ahead log and the archives and replicas made from it.
create unlogged table public.readings (
  member_id uuid not null default auth.uid() references public.profiles on delete cascade,
  id uuid not null,
  -- A JPEG, and null from the moment that it has been read.
  frame bytea check (octet_length(frame) <= 3145728),
  -- Stays null if the frame was no picture.
  inscriptions jsonb,
  created_at timestamptz not null default private.now(),
  primary key (member_id, id)
);

call private.declare_member_data('public.readings', 'member_id = $1');
grant select, insert (id, frame) on public.readings to authenticated;
create policy own on public.readings to authenticated using (member_id = (select auth.uid()));

create function private.queue_reading() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.frame is null then perform private.refuse('invalid_input', 'A reading needs a frame.'); end if;
  perform pg_advisory_xact_lock(hashtextextended('readings ' || new.member_id, 0));
  if (select count(*) from public.readings where member_id = new.member_id and frame is not null) > 8 then
    perform private.refuse('rate_limited', 'Eight of your frames are waiting to be read.');
  end if;
  perform private.enqueue('reading.frame', jsonb_build_object('memberId', new.member_id, 'id', new.id));
  return null;
end $$;

create trigger queue after insert on public.readings for each row execute function private.queue_reading();

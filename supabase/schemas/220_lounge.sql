-- The loop and the music that admins upload.
create table public.lounge_items (
  id uuid primary key,
  attachment_id uuid not null references public.attachments on delete cascade,
  author_id uuid not null default auth.uid() references public.profiles on delete cascade,
  title text not null check (length(title) between 1 and 120),
  created_at timestamptz not null default private.now()
);
create index on public.lounge_items (author_id);

call private.declare_member_data('public.lounge_items', 'author_id = $1');
call private.declare_attachment('public.lounge_items', 'attachment_id', 'lounge');
grant select, delete, insert (id, attachment_id, title) on public.lounge_items to authenticated;
create policy manage on public.lounge_items to authenticated using ((select private.is_admin()));

create function private.remix_lounge() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.enqueue('lounge.mix');
  return null;
end $$;

create trigger remix after insert or delete on public.lounge_items for each row execute function private.remix_lounge();

-- Both in one file, because a TV fetches a single address. There is one row at most.
create table public.lounge_shows (
  id uuid primary key,
  item_ids uuid[] not null,
  duration_ms integer not null,
  tracks jsonb not null
);

call private.declare_shared_data('public.lounge_shows');
grant select on public.lounge_shows to authenticated;
create policy read on public.lounge_shows for select to authenticated
  using ((select opens_at <= private.now() or private.is_admin() from private.lounge_hours()));


create table public.spotter_questions (
  id uuid primary key,
  member_id uuid not null default auth.uid() references public.profiles on delete cascade,
  question text not null check (length(question) between 1 and 500),
  answer text,
  created_at timestamptz not null default private.now()
);
create index on public.spotter_questions (member_id, created_at);

call private.declare_member_data('public.spotter_questions', 'member_id = $1');
grant select, insert (id, question) on public.spotter_questions to authenticated;
create policy own on public.spotter_questions to authenticated using (member_id = (select auth.uid()));

-- Null for premium. A question with no answer after a minute was lost with its server, and does not count.
create function private.questions_left() returns integer
language sql set search_path = '' as $$
  select case when not private.is_premium(auth.uid()) then greatest(10 - count(*), 0) end
  from public.spotter_questions
  where member_id = auth.uid() and created_at >= date_trunc('day', private.now(), 'Europe/Berlin')
    and (answer is not null or created_at > private.now() - interval '1 minute')
$$;

create function private.limit_questions() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform pg_advisory_xact_lock(hashtext('questions ' || new.member_id));
  if private.questions_left() = 0 then
    perform private.refuse('question_limit', 'Free members can ask ten questions a day.');
  end if;
  return new;
end $$;

create trigger limit_questions before insert on public.spotter_questions
  for each row execute function private.limit_questions();

create function private.are_poll_options(options text[]) returns boolean
language sql immutable set search_path = ''
return array_ndims(options) = 1 and array_lower(options, 1) = 1 and cardinality(options) between 2 and 6
  and (select count(distinct option) from unnest(options) as option where length(option) between 1 and 80) = cardinality(options);

create table public.polls (
  id uuid primary key,
  author_id uuid not null default auth.uid() references public.profiles on delete cascade,
  question text not null check (length(question) between 1 and 200),
  options text[] not null check (private.are_poll_options(options) is true),
  -- Votes by option. Each is its voter's secret, so a block takes none out: that would show how they voted.
  counts integer[] not null default '{0,0,0,0,0,0}',
  closes_at timestamptz not null check (private.is_plausible(closes_at)),
  moderation public.moderation_state not null default 'visible',
  created_at timestamptz not null default private.now()
);
create index on public.polls (created_at, id);
create index on public.polls (author_id);

call private.declare_member_data('public.polls', 'author_id = $1');
call private.declare_reportable(
  'poll', 'public.polls', 'author_id', $$question || E'\n' || array_to_string(options, ' / ')$$, $$'/poll/' || id$$
);

grant select, delete, insert (id, question, options, closes_at), update (question, options, closes_at)
  on public.polls to authenticated;
create policy read on public.polls for select to authenticated using (
  author_id = (select auth.uid())
  or (
    (moderation in ('visible', 'cleared') or (select private.is_moderator()))
    and author_id <> all ((select private.unseen_members())::uuid[])
  )
);
create policy add on public.polls for insert to authenticated
  with check (author_id = (select auth.uid()) and closes_at <= (select private.now()) + interval '90 days');
create policy change on public.polls for update to authenticated using (author_id = (select auth.uid()))
  with check (author_id = (select auth.uid()) and closes_at <= (select private.now()) + interval '90 days');
create policy remove on public.polls for delete to authenticated using (author_id = (select auth.uid()));

create function private.guard_poll() returns trigger
language plpgsql set search_path = '' as $$
begin
  if (new.question, new.options) <> (old.question, old.options) and 0 < any (old.counts) then
    perform private.refuse('poll_has_votes', 'Question and options are fixed once somebody has voted.');
  elsif new.closes_at <> old.closes_at and old.closes_at <= private.now() then
    perform private.refuse('poll_closed', 'This poll has closed.');
  end if;
  return new;
end $$;

create trigger guard before update of question, options, closes_at on public.polls
  for each row execute function private.guard_poll();

-- Only numbers go to the shared topic.
create function private.announce_poll() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.publish('community', 'poll-changed', jsonb_build_object(
    'id', new.id, 'counts', new.counts[1:cardinality(new.options)],
    'closesAt', new.closes_at, 'closed', new.closes_at <= private.now()
  ));
  return null;
end $$;

create trigger announce after update of counts, closes_at on public.polls
  for each row execute function private.announce_poll();


create table public.poll_votes (
  poll_id uuid not null references public.polls on delete cascade,
  member_id uuid not null default auth.uid() references public.profiles on delete cascade,
  option_index smallint not null check (option_index >= 0),
  primary key (poll_id, member_id)
);
create index on public.poll_votes (member_id);

call private.declare_member_data('public.poll_votes', 'member_id = $1');
grant select, insert (poll_id, option_index), update (option_index) on public.poll_votes to authenticated;
create policy own on public.poll_votes to authenticated using (member_id = (select auth.uid()));

-- Runs with the voter's rights, so a poll that they cannot see is not found.
create function private.guard_vote() returns trigger
language plpgsql set search_path = '' as $$
declare poll public.polls;
begin
  select * into poll from public.polls where id = new.poll_id;
  if not found then
    perform private.refuse('not_found', 'There is no such poll.');
  elsif poll.closes_at <= private.now() then
    perform private.refuse('poll_closed', 'This poll has closed.');
  elsif new.option_index >= cardinality(poll.options) then
    perform private.refuse('invalid_input', format('This poll has %s options.', cardinality(poll.options)));
  end if;
  return new;
end $$;

create trigger guard before insert or update on public.poll_votes for each row execute function private.guard_vote();

create function private.count_vote() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.polls set counts = array(
    select votes + coalesce(place - 1 = new.option_index, false)::integer - coalesce(place - 1 = old.option_index, false)::integer
    from unnest(counts) with ordinality as option (votes, place) order by place
  )
  where id = coalesce(new.poll_id, old.poll_id);
  return null;
end $$;

create trigger count_vote after insert or update or delete on public.poll_votes
  for each row execute function private.count_vote();

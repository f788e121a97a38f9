create table public.forum_categories (
  id uuid primary key default gen_random_uuid(),
  name_de text not null check (length(name_de) between 1 and 40),
  name_en text not null check (length(name_en) between 1 and 40),
  position integer not null
);

call private.declare_shared_data('public.forum_categories');
grant select, insert, update, delete on public.forum_categories to authenticated;
create policy read on public.forum_categories for select to authenticated using (true);
create policy add on public.forum_categories for insert to authenticated with check ((select private.is_moderator()));
create policy change on public.forum_categories for update to authenticated using ((select private.is_moderator()));
create policy remove on public.forum_categories for delete to authenticated using ((select private.is_moderator()));


create table public.threads (
  id uuid primary key,
  category_id uuid not null references public.forum_categories,
  -- Null, with no title and body, once the author has deleted a topic that others replied to.
  author_id uuid default auth.uid() references public.profiles on delete cascade,
  title text not null check (length(title) <= 120 and (title = '') = (author_id is null)),
  body text not null check (length(body) <= 10000),
  image_id uuid references public.attachments on delete set null,
  pinned boolean not null default false,
  locked boolean not null default false,
  upvote_count integer not null default 0,
  reply_count integer not null default 0,
  moderation public.moderation_state not null default 'visible',
  created_at timestamptz not null default private.now(),
  folded_text text not null generated always as (private.fold_german(title || ' ' || body)) stored,
  edited_at timestamptz
);
create index on public.threads (created_at, id);
create index on public.threads (pinned, created_at, id);
create index on public.threads (pinned, upvote_count, created_at, id);
create index on public.threads (category_id, pinned, created_at, id);
create index on public.threads (author_id);
create index threads_by_words on public.threads using gin (folded_text extensions.gin_trgm_ops);

call private.declare_member_data('public.threads', 'author_id = $1');
call private.declare_attachment('public.threads', 'image_id', 'forum');
call private.declare_reportable(
  'thread', 'public.threads', 'author_id', $$title || E'\n' || body$$, $$'/thread/' || id$$, 'array[image_id]'
);

grant select, delete, insert (id, category_id, title, body, image_id), update (category_id, title, body, image_id)
  on public.threads to authenticated;
create policy read on public.threads for select to authenticated using (
  author_id = (select auth.uid())
  or (
    (moderation in ('visible', 'cleared') or (select private.is_moderator()))
    and (author_id is null or author_id <> all ((select private.unseen_members())::uuid[]))
  )
);
create policy add on public.threads for insert to authenticated with check (author_id = (select auth.uid()));
create policy change on public.threads for update to authenticated using (author_id = (select auth.uid()))
  with check (author_id = (select auth.uid()) and (not locked or (select private.is_moderator())));
create policy remove on public.threads for delete to authenticated using (author_id = (select auth.uid()));

create function private.manage_thread(thread_id uuid, pin boolean, lock boolean, move_to uuid) returns void
language sql security definer set search_path = '' as $$
  update public.threads
  set pinned = coalesce(pin, pinned), locked = coalesce(lock, locked), category_id = coalesce(move_to, category_id)
  where id = thread_id and private.is_moderator()
$$;

create function private.keep_used_category() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if exists (select from public.threads where category_id = old.id) then
    perform private.refuse('category_in_use', 'Move the topics of this category first.');
  end if;
  return old;
end $$;

create trigger keep_used before delete on public.forum_categories
  for each row execute function private.keep_used_category();


create table public.replies (
  id uuid primary key,
  thread_id uuid not null references public.threads on delete cascade,
  author_id uuid not null default auth.uid() references public.profiles on delete cascade,
  body text not null check (length(body) <= 10000),
  image_id uuid references public.attachments on delete set null,
  moderation public.moderation_state not null default 'visible',
  created_at timestamptz not null default private.now(),
  folded_text text not null generated always as (private.fold_german(body)) stored,
  edited_at timestamptz
);
create index on public.replies (thread_id, created_at, id);
create index on public.replies (author_id) include (thread_id, moderation);
create index replies_by_words on public.replies using gin (folded_text extensions.gin_trgm_ops);

call private.declare_member_data('public.replies', 'author_id = $1');
call private.declare_attachment('public.replies', 'image_id', 'forum');
call private.declare_reportable(
  'reply', 'public.replies', 'author_id', 'body', $$'/thread/' || thread_id$$, 'array[image_id]'
);

grant select, delete, insert (id, thread_id, body, image_id), update (body, image_id) on public.replies to authenticated;
create policy read on public.replies for select to authenticated using (
  author_id = (select auth.uid())
  or (
    (moderation in ('visible', 'cleared') or (select private.is_moderator()))
    and author_id <> all ((select private.unseen_members())::uuid[])
    and (select true from public.threads where id = thread_id)
  )
);
create policy add on public.replies for insert to authenticated with check (
  author_id = (select auth.uid()) and (select not locked or (select private.is_moderator()) from public.threads where id = thread_id)
);
create policy change on public.replies for update to authenticated using (
  author_id = (select auth.uid()) and (select not locked or (select private.is_moderator()) from public.threads where id = thread_id)
);
create policy remove on public.replies for delete to authenticated using (author_id = (select auth.uid()));

create trigger mark_edited before update of title, body on public.threads
  for each row when ((new.title, new.body) <> (old.title, old.body)) execute function private.mark_edited();
create trigger mark_edited before update of body on public.replies
  for each row when (new.body <> old.body) execute function private.mark_edited();
create trigger requote_notices after update of body on public.replies
  for each row when (new.body <> old.body) execute function private.requote_notices('reply');

create function private.count_reply() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.threads set reply_count = reply_count
    + coalesce(new.moderation in ('visible', 'cleared'), false)::integer
    - coalesce(old.moderation in ('visible', 'cleared'), false)::integer
  where id = coalesce(new.thread_id, old.thread_id);
  return null;
end $$;

create trigger count_reply after insert or delete or update of moderation on public.replies
  for each row execute function private.count_reply();

-- The topic of each row that `reply_count` holds and the reader cannot see.
create function private.unseen_replies() returns uuid[]
language plpgsql stable security definer set search_path = '' as $$
begin
  return array(
    select thread_id from public.replies
    where author_id = any ((select private.unseen_members())::uuid[]) and moderation in ('visible', 'cleared')
  );
end $$;

-- Deleting a topic, or purging its author, must not take what others wrote under it.
create function private.keep_others_replies() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if not exists (select from public.replies where thread_id = old.id and author_id is distinct from old.author_id) then
    return old;
  end if;
  update public.threads set author_id = null, title = '', body = '', image_id = null, pinned = false where id = old.id;
  return null;
end $$;

create trigger keep_others_replies before delete on public.threads
  for each row execute function private.keep_others_replies();

create function private.drop_emptied_thread() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from public.threads
  where id = old.thread_id and author_id is null and not exists (select from public.replies where thread_id = old.thread_id);
  return null;
end $$;

create trigger drop_emptied_thread after delete on public.replies
  for each row execute function private.drop_emptied_thread();


create table public.thread_upvotes (
  thread_id uuid not null references public.threads on delete cascade,
  member_id uuid not null default auth.uid() references public.profiles on delete cascade,
  primary key (thread_id, member_id)
);
create index on public.thread_upvotes (member_id) include (thread_id);

call private.declare_member_data('public.thread_upvotes', 'member_id = $1');
grant select, delete, insert (thread_id) on public.thread_upvotes to authenticated;
create policy own on public.thread_upvotes to authenticated using (member_id = (select auth.uid()))
  with check (member_id = (select auth.uid()) and exists (select from public.threads where id = thread_id));

create function private.count_upvote() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.threads set upvote_count = upvote_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.thread_id, old.thread_id);
  return null;
end $$;

create trigger count_upvote after insert or delete on public.thread_upvotes
  for each row execute function private.count_upvote();


-- The topic of each row that `upvote_count` holds and a block hides from the reader.
create function private.unseen_upvotes() returns uuid[]
language plpgsql stable security definer set search_path = '' as $$
declare caller uuid := auth.uid();
begin
  return array(
    select thread_id from public.thread_upvotes
    where member_id = any (array(select hidden_id from private.hidden_by_block where reader_id = caller))
  );
end $$;

-- Each word's stem, longest first, to look for inside words: "Lackierungen" finds "Sonderlackierung".
create function private.forum_patterns(words text) returns text[]
language sql immutable set search_path = '' as $$
  select array_agg(private.containing(private.fold_german(stem)) order by length(stem) desc)
  from tsvector_to_array(to_tsvector('german', regexp_replace(words, '[^[:alnum:]]+', ' ', 'g'))) as stems,
    unnest(case when stems = '{}' then array[words] else stems end) as stem
$$;

-- For the search, because row security would keep a text match from its index.
create view private.forum_texts as
  select thread_id, folded_text from (
    select id as thread_id, folded_text, author_id, moderation from public.threads
    union all select thread_id, folded_text, author_id, moderation from public.replies
  ) as texts
  where moderation in ('visible', 'cleared') and author_id <> all ((select private.unseen_members())::uuid[]);
grant select on private.forum_texts to authenticated;

create table public.albums (
  id uuid primary key,
  author_id uuid not null default auth.uid() references public.profiles on delete cascade,
  title text not null check (length(title) between 1 and 80),
  description text not null default '' check (length(description) <= 500),
  moderation public.moderation_state not null default 'visible',
  created_at timestamptz not null default private.now()
);
create index on public.albums (author_id, created_at);

call private.declare_member_data('public.albums', 'author_id = $1');
call private.declare_reportable(
  'album', 'public.albums', 'author_id', $$concat_ws(E'\n', title, nullif(description, ''))$$, $$'/album/' || id$$
);

grant select, delete, insert (id, title, description), update (title, description) on public.albums to authenticated;
create policy read on public.albums for select to authenticated using (
  author_id = (select auth.uid())
  or (
    (moderation in ('visible', 'cleared') or (select private.is_moderator()))
    and author_id <> all ((select private.unseen_members())::uuid[])
  )
);
create policy add on public.albums for insert to authenticated with check (author_id = (select auth.uid()));
create policy change on public.albums for update to authenticated using (author_id = (select auth.uid()));
create policy remove on public.albums for delete to authenticated using (author_id = (select auth.uid()));

create function private.limit_albums() returns trigger
language plpgsql set search_path = '' as $$
begin
  if (select count(*) from public.albums where author_id = new.author_id) > 200 then
    perform private.refuse('album_limit', 'A member can have 200 albums.');
  end if;
  return null;
end $$;

create trigger limit_albums after insert on public.albums for each row execute function private.limit_albums();

create table public.album_posts (
  album_id uuid not null references public.albums on delete cascade,
  post_id uuid not null references public.posts on delete cascade,
  primary key (album_id, post_id)
);
create index on public.album_posts (post_id);

call private.declare_member_data('public.album_posts', 'album_id in (select id from public.albums where author_id = $1)');
grant select, delete, insert (album_id, post_id) on public.album_posts to authenticated;
create policy read on public.album_posts for select to authenticated using (
  (select true from public.albums where id = album_id) and (select true from public.posts where id = post_id)
);
create policy add on public.album_posts for insert to authenticated with check (
  (select author_id from public.albums where id = album_id) = (select auth.uid())
  and (select author_id from public.posts where id = post_id) = (select auth.uid())
);
create policy remove on public.album_posts for delete to authenticated
  using ((select author_id from public.albums where id = album_id) = (select auth.uid()));

create table public.posts (
  id uuid primary key,
  author_id uuid not null default auth.uid() references public.profiles on delete cascade,
  caption text not null default '' check (length(caption) <= 2000),
  airport text references public.airports on delete set null,
  registration text check (registration ~ '^[A-Z0-9.+-]{2,12}$'),
  registration_key text generated always as (private.registration_key(registration)) stored,
  aircraft_type text check (aircraft_type ~ '^[A-Z0-9]{2,4}$'),
  airline text check (airline ~ '^[A-Z]{3}$'),
  -- The author's log line that it joins on publishing.
  line_id uuid,
  -- The camera's clock. Many cameras store no offset.
  taken_at timestamp(0) not null check (taken_at between '1900-01-01' and '9999-12-31'),
  taken_offset_minutes smallint check (taken_offset_minutes between -840 and 840),
  -- All that others learn of post_locations.
  spot_id uuid references public.spots on delete set null,
  shared_lat double precision,
  shared_lng double precision,
  status text not null default 'uploading' check (status in ('uploading', 'processing', 'published', 'failed')),
  published_at timestamptz check ((published_at is not null) = (status = 'published')),
  -- The files as private.attachment gave them on publishing. They never change, so no list needs a join.
  media jsonb not null default '[]',
  like_count integer not null default 0,
  comment_count integer not null default 0,
  moderation public.moderation_state not null default 'visible',
  -- What every list asks for, and what its indexes hold.
  listed boolean not null generated always as (status = 'published' and moderation in ('visible', 'cleared')) stored,
  words tsvector not null generated always as (strip(to_tsvector('simple', private.search_words(caption)))) stored,
  created_at timestamptz not null default private.now()
) with (fillfactor = 90);
create index on public.posts (published_at desc, id desc) where listed;
create index on public.posts (author_id, published_at desc, id desc) include (listed);
create index on public.posts (registration_key, published_at desc, id desc) where listed;
create index on public.posts (registration_key, taken_at, published_at) where listed;
-- For a search by a registration's first or last letters.
create index posts_by_first_letters on public.posts (registration_key text_pattern_ops) where listed;
create index posts_by_last_letters on public.posts (reverse(registration_key) text_pattern_ops) where listed;
create index on public.posts (aircraft_type, published_at desc, id desc) where listed;
create index on public.posts (airline, published_at desc, id desc) where listed;
create index on public.posts (airport, published_at desc, id desc) where listed;
create index on public.posts (spot_id, published_at desc, id desc) where spot_id is not null;
create index on public.posts using gin (words) where listed;
create index posts_unfinished on public.posts (created_at) where status <> 'published';

call private.declare_member_data('public.posts', 'author_id = $1');
call private.declare_reportable(
  'post', 'public.posts', 'author_id', 'caption', $$'/post/' || id$$,
  $$array(select (file ->> 'id')::uuid from jsonb_array_elements(media) as file)$$
);

grant select, delete,
  insert (id, line_id, caption, airport, registration, aircraft_type, airline, taken_at, taken_offset_minutes),
  update (caption, airport, registration, aircraft_type, airline, taken_at, taken_offset_minutes)
  on public.posts to authenticated;
create policy read on public.posts for select to authenticated using (
  (listed and author_id <> all ((select private.unseen_members())::uuid[]))
  or author_id = (select auth.uid())
  or (not listed and status = 'published' and (select private.is_moderator()))
);
create policy add on public.posts for insert to authenticated with check (author_id = (select auth.uid()));
create policy change on public.posts for update to authenticated using (author_id = (select auth.uid()));
create policy remove on public.posts for delete to authenticated using (author_id = (select auth.uid()));

-- The first rule of the read policy, for what row security would slow down: it keeps a text match from its index.
create view private.listed_posts as
  select * from public.posts where listed and author_id <> all ((select private.unseen_members())::uuid[]);
grant select on private.listed_posts to authenticated;


-- Files

alter table public.attachments
  add foreign key (post_id) references public.posts on delete cascade,
  add position smallint check (position between 0 and case kind when 'image' then 4 else 0 end),
  add format text check (format in ('original', '4:5', '1:1', '3:2', '16:9')),
  add check ((position is null) = (post_id is null)),
  add unique (post_id, position) deferrable initially deferred;

create function private.is_own_draft(post_id uuid) returns boolean
language sql stable set search_path = '' as $$
  select exists (
    select from public.posts where id = post_id and author_id = auth.uid() and status in ('uploading', 'failed')
  )
$$;

grant delete, insert (post_id, position, format, camera), update (position, cover_time_ms)
  on public.attachments to authenticated;
create policy add_to_draft on public.attachments as restrictive for insert to authenticated
  with check (post_id is null or private.is_own_draft(post_id));
create policy change_in_draft on public.attachments for update to authenticated using (private.is_own_draft(post_id));
create policy take_back on public.attachments for delete to authenticated using (
  owner_id = (select auth.uid()) and uses = 0 and (post_id is null or private.is_own_draft(post_id))
);

-- Publishes a post once all its files are ready, or fails it with the first that fails.
create function private.settle_post(settled_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  author uuid;
  outcome text;
  files jsonb;
begin
  -- Two workers can finish its last two files at once. With the lock, the second sees the first's work.
  select author_id into author from public.posts where id = settled_id and status = 'processing' for no key update;
  if not found then return; end if;
  select case when bool_or(status = 'failed') then 'failed' when bool_and(status = 'ready') then 'published' end,
    jsonb_agg(private.attachment(id) - 'withheld' order by position)
  into outcome, files from public.attachments where post_id = settled_id;

  if outcome = 'published' then
    update public.posts set status = outcome, published_at = private.now(), media = files where id = settled_id;
  elsif outcome = 'failed' then
    update public.posts set status = outcome where id = settled_id;
  else
    return;
  end if;
  perform private.publish('user:' || author, 'post.processed', jsonb_build_object('id', settled_id, 'status', outcome));
end $$;

create function private.settle_post_of_file() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform private.settle_post(new.post_id);
  return null;
end $$;

create trigger settle_post after update of status on public.attachments for each row
  when (new.post_id is not null and new.status in ('ready', 'failed')) execute function private.settle_post_of_file();

create function private.withhold_post_files() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.attachments set withheld = new.moderation in ('hidden', 'removed') where post_id = new.id;
  return null;
end $$;

create trigger withhold_files after update of moderation on public.posts
  for each row execute function private.withhold_post_files();

-- Call it only for a post that the caller can read.
create function private.post_cameras(post_id uuid) returns jsonb
language sql stable security definer set search_path = '' as $$
  select coalesce(jsonb_agg(camera order by position), '[]') from public.attachments where attachments.post_id = $1
$$;


-- The exact point has a table of its own, because a policy guards rows and not columns.

create table public.post_locations (
  post_id uuid primary key references public.posts on delete cascade,
  author_id uuid not null default auth.uid() references public.profiles on delete cascade,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  source text not null check (source in ('exif', 'manual')),
  shared boolean not null default false
);
create index on public.post_locations (author_id);

call private.declare_member_data('public.post_locations', 'author_id = $1');
grant select, delete, insert (post_id, lat, lng, source, shared), update (lat, lng, source, shared)
  on public.post_locations to authenticated;
create policy own on public.post_locations to authenticated
  using (author_id = (select auth.uid()))
  with check (exists (select from public.posts where id = post_id and posts.author_id = (select auth.uid())));

-- The spot is looked up only when the point is set. Otherwise anyone could find a point by adding spots.
create function private.show_post_location() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.posts set
    spot_id = case when (new.lat, new.lng) = (old.lat, old.lng) then spot_id else private.spot_near(new.lat, new.lng) end,
    shared_lat = case when new.shared then new.lat end,
    shared_lng = case when new.shared then new.lng end
  where id = coalesce(new.post_id, old.post_id);
  return null;
end $$;

create trigger show_location after insert or update or delete on public.post_locations
  for each row execute function private.show_post_location();

-- An original keeps the camera's coordinates only as long as its post does.
create function private.forget_place() returns trigger
language plpgsql security definer set search_path = '' as $$
declare post uuid := to_jsonb(old) ->> tg_argv[0];
begin
  perform private.enqueue('attachments.forget-place', jsonb_build_object('id', id), member_id => owner_id)
  from public.attachments where post_id = post and status = 'ready' and may_hold_place
    and not exists (select from public.post_locations where post_id = post and source = 'exif');
  return null;
end $$;

create trigger forget_place after delete on public.post_locations
  for each row execute function private.forget_place('post_id');
create trigger forget_place after update of status on public.posts
  for each row when (new.status = 'published') execute function private.forget_place('id');


-- Likes and comments

create table public.post_likes (
  post_id uuid not null references public.posts on delete cascade,
  user_id uuid not null default auth.uid() references public.profiles on delete cascade,
  created_at timestamptz not null default private.now(),
  primary key (post_id, user_id)
);
create index on public.post_likes (user_id) include (post_id);

call private.declare_member_data('public.post_likes', 'user_id = $1');
grant select, delete, insert (post_id) on public.post_likes to authenticated;
create policy own on public.post_likes to authenticated
  using (user_id = (select auth.uid()))
  with check (user_id = (select auth.uid()) and exists (select from public.posts where id = post_id and listed));

create function private.count_post_like() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.posts set like_count = like_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.post_id, old.post_id);
  return null;
end $$;

create trigger count_like after insert or delete on public.post_likes
  for each row execute function private.count_post_like();
-- The post of each row that `like_count` holds and a block hides from the reader.
create function private.unseen_likes() returns uuid[]
language plpgsql stable security definer set search_path = '' as $$
declare caller uuid := auth.uid();
begin
  return array(
    select post_id from public.post_likes
    where user_id = any (array(select hidden_id from private.hidden_by_block where reader_id = caller))
  );
end $$;

create trigger take_back_notices after delete on public.post_likes
  for each row execute function private.take_back_notices('like', 'post_id', 'user_id');

create table public.comments (
  id uuid primary key,
  post_id uuid not null references public.posts on delete cascade,
  author_id uuid not null default auth.uid() references public.profiles on delete cascade,
  body text not null check (length(body) between 1 and 1000),
  moderation public.moderation_state not null default 'visible',
  created_at timestamptz not null default private.now(),
  edited_at timestamptz
);
create index on public.comments (post_id, created_at, id);
create index on public.comments (author_id) include (post_id, moderation);

call private.declare_member_data('public.comments', 'author_id = $1');
call private.declare_reportable('comment', 'public.comments', 'author_id', 'body', $$'/post/' || post_id$$);

grant select, delete, insert (id, post_id, body), update (body) on public.comments to authenticated;
create policy read on public.comments for select to authenticated using (
  author_id = (select auth.uid())
  or (
    (moderation in ('visible', 'cleared') or (select private.is_moderator()))
    and author_id <> all ((select private.unseen_members())::uuid[])
    and (select true from public.posts where id = post_id)
  )
);
create policy add on public.comments for insert to authenticated
  with check (author_id = (select auth.uid()) and exists (select from public.posts where id = post_id and listed));
create policy change on public.comments for update to authenticated
  using (author_id = (select auth.uid()) and (select listed from public.posts where id = post_id));
create policy remove on public.comments for delete to authenticated
  using ((select auth.uid()) in (author_id, (select posts.author_id from public.posts where id = post_id)));

create trigger mark_edited before update of body on public.comments
  for each row when (new.body <> old.body) execute function private.mark_edited();
create trigger requote_notices after update of body on public.comments
  for each row when (new.body <> old.body) execute function private.requote_notices('comment');

create function private.count_comment() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.posts set comment_count = comment_count
    + coalesce(new.moderation in ('visible', 'cleared'), false)::integer
    - coalesce(old.moderation in ('visible', 'cleared'), false)::integer
  where id = coalesce(new.post_id, old.post_id);
  return null;
end $$;

create trigger count_comment after insert or delete or update of moderation on public.comments
  for each row execute function private.count_comment();

-- The post of each row that `comment_count` holds and the reader cannot see.
create function private.unseen_comments() returns uuid[]
language plpgsql stable security definer set search_path = '' as $$
begin
  return array(
    select post_id from public.comments
    where author_id = any ((select private.unseen_members())::uuid[]) and moderation in ('visible', 'cleared')
  );
end $$;

-- All that the world outside may see of members. The public pages read these views, and no table of members' data.
create view private.public_members as
  select id, display_name, bio, avatar_id from public.profiles
  where is_public and moderation in ('visible', 'cleared') and suspended_at is null and deletion_requested_at is null;

-- With the day and the airport, but no spot, point or time of day.
create view private.public_posts as
  select posts.id, author_id, display_name as author_name, avatar_id, caption, airport, registration, registration_key,
    aircraft_type, airline, taken_at::date as taken_on, published_at, media, like_count
  from public.posts join private.public_members on public_members.id = author_id
  where listed;

create view private.public_pictures as
  select id, folder, kind, complete from public.attachments
  where status = 'ready' and not withheld and (
    exists (select from private.public_posts where public_posts.id = post_id)
    or exists (select from private.public_members where public_members.id = owner_id and avatar_id = attachments.id)
  );

create index profiles_public on public.profiles (id) where is_public;

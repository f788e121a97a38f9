-- A member's word on whether a post shows the livery that the list has for its aircraft.
create table public.livery_checks (
  post_id uuid not null references public.posts on delete cascade,
  member_id uuid not null default auth.uid() references public.profiles on delete cascade,
  livery_id uuid not null references public.liveries on delete cascade,
  confirms boolean not null,
  primary key (post_id, member_id)
);
create index on public.livery_checks (livery_id);
create index on public.livery_checks (member_id);

call private.declare_member_data('public.livery_checks', 'member_id = $1');

-- Of a post that the caller can read.
create function private.livery_of_post(post_id uuid) returns uuid
language sql stable set search_path = '' as $$
  select (private.livery_on(registration_key, taken_at::date)).id from public.posts where id = post_id and listed
$$;

grant select, delete, insert (post_id, livery_id, confirms) on public.livery_checks to authenticated;
create policy read on public.livery_checks for select to authenticated
  using (member_id = (select auth.uid()) or (select private.is_moderator()));
create policy add on public.livery_checks for insert to authenticated
  with check (member_id = (select auth.uid()) and livery_id = private.livery_of_post(post_id));
create policy remove on public.livery_checks for delete to authenticated
  using (member_id = (select auth.uid()) or (select private.is_moderator()));

-- What most members say of the latest photo that still counts. It names nobody, so it is the same for every reader.
create function private.latest_livery_check(checked_id uuid) returns table (confirms boolean, day date)
language sql stable security definer set search_path = '' as $$
  select avg(confirms::integer) > 0.5, taken_at::date
  from public.livery_checks join public.posts on posts.id = post_id
    join public.liveries on liveries.id = livery_id and liveries.registration_key = posts.registration_key
  where livery_id = checked_id and listed and daterange(worn_from, ends_on, '[]') @> taken_at::date
  group by posts.id order by taken_at desc limit 1
$$;

create function private.questioned_liveries() returns uuid[]
language sql stable security definer set search_path = '' as $$
  select array(
    select livery_id from (select distinct livery_id from public.livery_checks where not confirms) as doubted,
      private.latest_livery_check(livery_id) as latest
    where not latest.confirms
  )
$$;

create function private.withdraw_livery_question() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.withdraw_notice('livery-question:' || old.post_id || ':' || old.member_id);
  return null;
end $$;
create trigger withdraw_question after delete on public.livery_checks
  for each row when (not old.confirms) execute function private.withdraw_livery_question();

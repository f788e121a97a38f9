-- A member's word that an aircraft is coming. The worker lays it into `sightings`, and it expires with that movement.
create table public.tips (
  id uuid primary key,
  author_id uuid not null default auth.uid() references public.profiles on delete cascade,
  airport text not null,
  direction public.flight_direction not null,
  expected_at timestamptz not null,
  registration text check (registration ~ '^[A-Z0-9.+-]{2,12}$'),
  type text check (type ~ '^[A-Z0-9]{2,4}$'),
  airline text check (airline ~ '^[A-Z]{3}$'),
  body text not null default '' check (length(body) <= 140),
  -- Its author lets the note be shown outside the community, without their name.
  body_public boolean not null default false,
  sighting_id uuid references public.sightings on delete cascade,
  confirmations integer not null default 0,
  disputes integer not null default 0,
  -- A new account's tip pushes to nobody, until its first confirmation.
  held boolean not null default true,
  announced boolean not null default false,
  moderation public.moderation_state not null default 'visible',
  stands boolean not null generated always as (
    moderation in ('visible', 'cleared') and (disputes < 2 or disputes <= confirmations)
  ) stored,
  created_at timestamptz not null default private.now(),
  edited_at timestamptz,
  constraint names_aircraft check (registration is not null or type is not null)
);
create index on public.tips (airport, expected_at, id);
create index on public.tips (author_id);
create index on public.tips (sighting_id);

call private.declare_member_data('public.tips', 'author_id = $1');
call private.declare_reportable(
  'tip', 'public.tips', 'author_id', $$concat_ws(' ', registration, type, airport, body)$$, $$'/tip/' || id$$
);

-- Others have vouched for this aircraft at this airport, so only the time and the note can change.
grant select, delete,
  insert (id, airport, direction, expected_at, registration, type, airline, body, body_public),
  update (expected_at, body, body_public)
  on public.tips to authenticated;
create policy read on public.tips for select to authenticated using (
  author_id = (select auth.uid())
  or (
    (moderation in ('visible', 'cleared') or (select private.is_moderator()))
    and author_id <> all ((select private.unseen_members())::uuid[])
  )
);
create policy add on public.tips for insert to authenticated with check (author_id = (select auth.uid()));
create policy change on public.tips for update to authenticated using (author_id = (select auth.uid()));
create policy remove on public.tips for delete to authenticated using (author_id = (select auth.uid()));

create function private.is_new_account(member_id uuid) returns boolean
language sql stable security definer set search_path = '' as $$
  select created_at > private.now() - interval '24 hours' and role = 'user' from public.profiles where id = member_id
$$;

create function private.check_tip() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.expected_at not between private.now() - interval '1 hour' and private.now() + interval '30 days' then
    perform private.refuse('tip_time', 'A tip is for a time from an hour ago to 30 days ahead.');
  elsif not exists (select from public.airports where code = new.airport and watched) then
    perform private.refuse('tip_airport', 'Tips are for the airports of the region.');
  elsif exists (select from public.aircraft where key = private.registration_key(new.registration) and owner = 'private') then
    perform private.refuse('private_aircraft', 'Private aircraft are not followed.');
  end if;
  if tg_op = 'INSERT' then
    new.held := private.is_new_account(new.author_id);
  elsif abs(extract(epoch from new.expected_at - old.expected_at)) >= 30 * 60 then
    new.announced := false;
  end if;
  return new;
end $$;

-- Each tip and each new time can ring many phones. A counter, because withdrawing a tip must not give it back.
create function private.count_tip() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  allowed integer := case when private.is_new_account(new.author_id) then 3 else 20 end;
  given integer;
begin
  delete from private.rate_counters where (caller, bucket) = (new.author_id::text, 'tips') and resets_at <= private.now();
  insert into private.rate_counters as counter (caller, bucket, used, resets_at)
  values (new.author_id::text, 'tips', 1, private.now() + interval '24 hours')
  on conflict (caller, bucket) do update set used = counter.used + 1
  returning used into given;
  if given > allowed then
    perform private.refuse('tip_limit', format('At most %s tips and changes of their time in 24 hours.', allowed));
  end if;
  return null;
end $$;

-- Hands each change to the worker. A notice that no longer holds goes, and whoever has had its push is named.
create function private.queue_tip() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  tip public.tips := coalesce(new, old);
  told uuid[];
begin
  if old.announced and (new.announced and new.stands) is not true then
    told := array(
      select user_id from public.notifications where key = 'tip:' || tip.id and (push_at is null or push_attempts > 0)
    );
    -- A notice that counted as an alert, and never went out.
    delete from private.alert_deliveries as alerted using public.notifications as notice
    where key = 'tip:' || tip.id and notice.user_id <> all (told)
      and (alerted.user_id, sighting_id, notification_id) = (notice.user_id, tip.sighting_id, notice.id);
    perform private.withdraw_notice('tip:' || tip.id);
  end if;
  perform private.enqueue('tips.settle', jsonb_strip_nulls(jsonb_build_object(
    'tipId', tip.id, 'sightingId', tip.sighting_id, 'moved', new.expected_at <> old.expected_at, 'told', told
  )));
  return null;
end $$;

create trigger check_new before insert on public.tips for each row execute function private.check_tip();
create trigger check_time before update of expected_at on public.tips
  for each row when (new.expected_at <> old.expected_at) execute function private.check_tip();
create trigger count_new after insert on public.tips for each row execute function private.count_tip();
create trigger count_time after update of expected_at on public.tips
  for each row when (new.expected_at <> old.expected_at) execute function private.count_tip();
create trigger mark_edited before update of expected_at, body on public.tips
  for each row when ((new.expected_at, new.body) <> (old.expected_at, old.body)) execute function private.mark_edited();
create trigger queue after insert or delete or update of expected_at, body, confirmations, moderation on public.tips
  for each row execute function private.queue_tip();
create trigger requote_notices after update of body on public.tips
  for each row when (new.body <> old.body) execute function private.requote_notices('tip');

-- They would go on ringing phones, with nobody to answer for them.
create function private.withdraw_tips() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from public.tips where author_id = new.id and expected_at > private.now();
  return null;
end $$;

create trigger withdraw_tips after update of suspended_at, deletion_requested_at on public.profiles
  for each row when (new.suspended_at is not null or new.deletion_requested_at is not null)
  execute function private.withdraw_tips();

create function private.move_merged_tips() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.tips set sighting_id = new.merged_into where sighting_id = new.id;
  return null;
end $$;

create trigger move_tips after update of merged_into on public.sightings
  for each row when (new.merged_into is not null) execute function private.move_merged_tips();

-- Who gets no alert of a movement that only tips speak for: each of those is their own, or across a block.
create view private.unheard_tips as
with standing as (
  select tips.id, author_id, sighting_id, count(*) over (partition by sighting_id) as tips
  from public.tips join public.sightings on sightings.id = sighting_id
  where stands and not held and certainty = 'tip' and inferred
)
select user_id, sighting_id from standing, lateral (
  select author_id
  union select blocker_id from public.blocks where blocked_id = author_id
  union select blocked_id from public.blocks where blocker_id = author_id
) as deaf (user_id)
group by user_id, sighting_id, tips having count(*) = tips;


create table public.tip_votes (
  tip_id uuid not null references public.tips on delete cascade,
  member_id uuid not null default auth.uid() references public.profiles on delete cascade,
  confirms boolean not null,
  primary key (tip_id, member_id)
);
create index on public.tip_votes (member_id);

call private.declare_member_data('public.tip_votes', 'member_id = $1');
grant select, delete, insert (tip_id, confirms), update (confirms) on public.tip_votes to authenticated;
create policy own on public.tip_votes to authenticated using (member_id = (select auth.uid())) with check (
  member_id = (select auth.uid())
  and exists (select from public.tips where id = tip_id and author_id <> all ((select private.unreachable_members())::uuid[]))
);

-- Accounts cost nothing, so a new one has no vote, and each mailbox has one. The author's has none.
create function private.tally_tip_vote() returns trigger
language plpgsql security definer set search_path = '' as $$
declare tip public.tips;
begin
  select * into tip from public.tips where id = coalesce(new.tip_id, old.tip_id) for no key update;
  if tip.author_id = new.member_id then
    perform private.refuse('own_tip', 'Others confirm or dispute your tip.');
  elsif private.is_new_account(new.member_id) then
    perform private.refuse('account_too_new', 'An account can confirm or dispute tips once it is a day old.');
  end if;
  update public.tips set confirmations = tally.confirmations, disputes = tally.disputes, held = held and tally.confirmations = 0
  from (
    select count(distinct mailbox) filter (where confirms) as confirmations,
      count(distinct mailbox) filter (where not confirms) as disputes
    from public.tip_votes join auth.users on users.id = member_id, private.mailbox(email) as mailbox
    where tip_id = tip.id and mailbox is distinct from (select private.mailbox(email) from auth.users where id = tip.author_id)
  ) as tally
  where id = tip.id;
  return null;
end $$;

create trigger tally after insert or update or delete on public.tip_votes
  for each row execute function private.tally_tip_vote();


create table public.channel_follows (
  member_id uuid not null default auth.uid() references public.profiles on delete cascade,
  airport text not null references public.airports on delete cascade,
  primary key (member_id, airport)
);
create index on public.channel_follows (airport);

call private.declare_member_data('public.channel_follows', 'member_id = $1');
grant select, delete, insert (airport) on public.channel_follows to authenticated;
create policy own on public.channel_follows to authenticated using (member_id = (select auth.uid()))
  with check (member_id = (select auth.uid()) and exists (select from public.airports where code = airport and watched));

-- Everyone may know how many, and nobody who.
create function private.channel_counts(code text, out followers integer, out out_now integer)
language sql stable security definer set search_path = '' as $$
  select (select count(*) from public.channel_follows where airport = code), (
    select count(distinct user_id) from public.check_ins join public.spots on spots.id = spot_id
    where airport = code and at >= (select private.check_ins_count_from())
  )
$$;

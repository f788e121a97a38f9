create type public.report_reason as enum ('spam', 'abuse', 'privacy', 'copyright', 'illegal', 'other');

-- One case per reported item, or per suspended account (target_type 'account').
create table public.moderation_cases (
  id uuid primary key default gen_random_uuid(),
  target_type text not null,
  target_id uuid not null,
  author_id uuid references public.profiles on delete cascade,
  -- As it was when last reported, so that an edit does not hide what the report was about.
  excerpt text not null,
  -- Of its whole text and its files at that time.
  fingerprint text,
  link text not null,
  state public.moderation_state not null default 'visible',
  -- Set while the case waits in the queue.
  waiting_since timestamptz,
  reason text check (length(reason) between 1 and 1000),
  appeal text check (length(appeal) between 1 and 1000),
  updated_at timestamptz not null default private.now(),
  unique (target_type, target_id)
);
create index on public.moderation_cases (author_id);
create index on public.moderation_cases (updated_at, id) where waiting_since is null;
create index on public.moderation_cases (waiting_since, id) where waiting_since is not null;

-- An author learns of a case only once it affects them.
call private.declare_member_data('public.moderation_cases', $$author_id = $1 and state <> 'visible'$$);
grant select on public.moderation_cases to authenticated;
create policy read on public.moderation_cases for select to authenticated
  using ((select private.is_moderator()) or (author_id = (select auth.uid()) and state <> 'visible'));

create table public.reports (
  target_type text not null,
  target_id uuid not null,
  reporter_id uuid not null default auth.uid() references public.profiles on delete cascade,
  reason public.report_reason not null,
  note text not null default '' check (length(note) <= 1000),
  -- It was about a version that a moderator kept and the author has replaced since.
  outdated boolean not null default false,
  created_at timestamptz not null default private.now(),
  primary key (target_type, target_id, reporter_id),
  foreign key (target_type, target_id) references public.moderation_cases (target_type, target_id) on delete cascade
);
create index on public.reports (reporter_id);

call private.declare_member_data('public.reports', 'reporter_id = $1');
grant select, insert (target_type, target_id, reason, note) on public.reports to authenticated;
create policy read on public.reports for select to authenticated
  using (reporter_id = (select auth.uid()) or (select private.is_moderator()));
create policy file on public.reports for insert to authenticated with check (reporter_id = (select auth.uid()));


create function private.reportable(target_type text) returns private.reportables
language sql stable security definer set search_path = '' as $$
  select * from private.reportables where reportables.target_type = reportable.target_type
$$;

-- Runs with the reporter's rights: nobody reports, and so shows a moderator, what they cannot see.
create function private.check_reported_item() returns trigger
language plpgsql set search_path = '' as $$
declare
  kind private.reportables := private.reportable(new.target_type);
  seen boolean;
begin
  if kind.table_name is not null then
    execute format('select true from %s where id = $1', kind.table_name) into seen using new.target_id;
  end if;
  if seen is null then
    perform private.refuse('not_found', 'This does not exist, or you cannot see it.');
  end if;
  return new;
end $$;

-- The lock makes reports that arrive together count one after another.
create function private.open_case() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  kind private.reportables := private.reportable(new.target_type);
  item record;
  known public.moderation_cases;
  earlier public.reports;
  rewritten boolean;
begin
  execute format(
    'select %1$s as author_id, left(coalesce(%2$s, ''''), 4000) as excerpt, md5(concat(%2$s, %3$s)) as fingerprint,
       %4$s as link from %5$s where id = $1',
    kind.author, kind.excerpt, coalesce(kind.attachment_ids, 'null'), kind.link, kind.table_name
  ) into item using new.target_id;
  if item.author_id = new.reporter_id then
    perform private.refuse('own_item', 'Your own items can be edited or deleted, not reported.');
  end if;

  insert into public.moderation_cases (target_type, target_id, author_id, excerpt, link)
  values (new.target_type, new.target_id, item.author_id, item.excerpt, item.link) on conflict do nothing;
  select * into known from public.moderation_cases
  where (target_type, target_id) = (new.target_type, new.target_id) for update;
  rewritten := coalesce(known.fingerprint <> item.fingerprint, known.excerpt <> item.excerpt);

  -- A moderator kept what they saw, not what it has become.
  if rewritten and known.state = 'cleared' then
    update public.reports set outdated = true where (target_type, target_id) = (new.target_type, new.target_id);
    update public.moderation_cases set state = 'visible', reason = null, appeal = null where id = known.id;
  end if;

  select * into earlier from public.reports
  where (target_type, target_id, reporter_id) = (new.target_type, new.target_id, new.reporter_id);
  if not (rewritten or coalesce(earlier.outdated, true)) then return null; end if;

  update public.moderation_cases
  set excerpt = item.excerpt, fingerprint = item.fingerprint, waiting_since = coalesce(waiting_since, private.now())
  where id = known.id;
  update public.reports set reason = new.reason, note = new.note, outdated = false, created_at = new.created_at
  where (target_type, target_id, reporter_id) = (new.target_type, new.target_id, new.reporter_id);
  if found then return null; end if;
  return new;
end $$;

-- What all aliases of an address share: no +tag, and at Gmail no dots.
create function private.mailbox(email text) returns text
language sql immutable set search_path = '' as $$
  select case when domain in ('gmail.com', 'googlemail.com') then replace(name, '.', '') || '@gmail.com'
    else name || '@' || domain end
  from split_part(split_part(lower(email), '@', 1), '+', 1) as name, split_part(lower(email), '@', 2) as domain
$$;

-- Accounts cost nothing, so a report counts only from one that was a day old, and once for each mailbox.
create function private.hide_at_third_report() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.moderation_cases set state = 'hidden', updated_at = private.now()
  where (target_type, target_id) = (new.target_type, new.target_id) and state = 'visible'
    and not private.is_staff(author_id)
    and 3 <= (
      select count(distinct private.mailbox(users.email))
      from public.reports join public.profiles on profiles.id = reporter_id join auth.users on users.id = reporter_id
      where (target_type, target_id) = (new.target_type, new.target_id) and not outdated
        and profiles.created_at <= reports.created_at - interval '24 hours'
    );
  return null;
end $$;

-- Only for those who reported the item.
create function private.is_queued(reported_type text, reported_id uuid) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (
    select from public.moderation_cases join public.reports using (target_type, target_id)
    where (target_type, target_id, reporter_id) = (reported_type, reported_id, auth.uid()) and waiting_since is not null
  )
$$;

-- Triggers fire in the order of their names.
create trigger check_item before insert on public.reports for each row execute function private.check_reported_item();
create trigger open_case before insert on public.reports for each row execute function private.open_case();
create trigger hide after insert or update of created_at on public.reports
  for each row execute function private.hide_at_third_report();

-- The case's state is the one source: the item follows it, and its author is told.
create function private.apply_case() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.target_type = 'account' then
    update public.profiles set suspended_at = case when new.state = 'removed' then new.updated_at end
    where id = new.target_id;
  else
    execute format('update %s set moderation = $1 where id = $2', (private.reportable(new.target_type)).table_name)
    using new.state, new.target_id;
  end if;
  if new.state in ('hidden', 'removed') or old.state in ('hidden', 'removed') then
    perform private.enqueue('moderation.tell-author', jsonb_build_object('caseId', new.id));
  end if;
  return null;
end $$;

create trigger apply after update of state on public.moderation_cases for each row execute function private.apply_case();

create function private.announce_case() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if old.waiting_since is null then
    perform private.enqueue('moderation.announce-case', jsonb_build_object('caseId', new.id));
  end if;
  return null;
end $$;

create trigger announce after insert or update of waiting_since on public.moderation_cases
  for each row when (new.waiting_since is not null) execute function private.announce_case();


-- Nobody judges their own case, and only an admin may judge the staff's accounts.
create function private.decide_case(case_id uuid, decision public.moderation_state, given_reason text) returns void
language plpgsql security definer set search_path = '' as $$
declare known public.moderation_cases;
begin
  select * into known from public.moderation_cases where id = case_id and private.is_moderator() for update;
  if not found then
    perform private.refuse('not_found', 'There is no such case.');
  elsif known.author_id = auth.uid() and (known.target_type = 'account' or not private.is_admin()) then
    perform private.refuse('own_case', 'Somebody else must decide this.');
  elsif known.target_type = 'account' and not private.is_admin()
    and (select role from public.profiles where id = known.target_id) <> 'user' then
    perform private.refuse('forbidden', 'Only an admin can suspend a moderator or an admin.');
  end if;
  if (known.state, known.reason, known.waiting_since) is not distinct from (decision, given_reason, null::timestamptz) then
    return;
  end if;
  update public.moderation_cases
  set state = decision, reason = given_reason, waiting_since = null, updated_at = private.now(),
    -- A removal can be appealed once. After a restoration, the next removal is a new one.
    appeal = case when decision = 'removed' and state = 'removed' then appeal end
  where id = case_id;
  perform private.enqueue('moderation.tell-reporters', jsonb_build_object('caseId', case_id));
end $$;

create function private.account_case(member_id uuid) returns uuid
language sql security definer set search_path = '' as $$
  insert into public.moderation_cases (target_type, target_id, author_id, excerpt, link)
  select 'account', id, id, coalesce(withheld_name, display_name), '/member/' || id
  from public.profiles where id = member_id and private.is_moderator()
  on conflict (target_type, target_id) do update set excerpt = excluded.excerpt
  returning id
$$;

create function private.appeal_case(case_id uuid, words text) returns void
language plpgsql security definer set search_path = '' as $$
declare known public.moderation_cases;
begin
  select * into known from public.moderation_cases
  where id = case_id and author_id = auth.uid() and state in ('hidden', 'removed') for update;
  if not found then
    perform private.refuse('not_found', 'There is no such decision to appeal.');
  elsif known.appeal is null then
    update public.moderation_cases set appeal = words, waiting_since = coalesce(waiting_since, private.now())
    where id = case_id;
  elsif known.appeal <> words then
    perform private.refuse('already_appealed', 'A decision can be appealed once.');
  end if;
end $$;

-- The files of a reported item, which a moderator may have no other right to see.
create function private.case_attachment_ids(case_id uuid) returns uuid[]
language plpgsql stable security definer set search_path = '' as $$
declare
  known public.moderation_cases;
  kind private.reportables;
  ids uuid[];
begin
  select * into known from public.moderation_cases where id = case_id and private.is_moderator();
  kind := private.reportable(known.target_type);
  if kind.attachment_ids is not null then
    execute format('select %s from %s where id = $1', kind.attachment_ids, kind.table_name) into ids using known.target_id;
  end if;
  return array_remove(coalesce(ids, '{}'), null);
end $$;


create function private.set_role(member_id uuid, new_role public.member_role) returns void
language plpgsql security definer set search_path = '' as $$
begin
  -- Two admins who demote each other at once must not leave the community with none.
  perform pg_advisory_xact_lock(hashtext('roles'));
  if not private.is_admin() then
    perform private.refuse('forbidden', 'This needs the role admin.');
  elsif member_id = auth.uid() then
    perform private.refuse('own_role', 'Another admin must change your role.');
  end if;
  update public.profiles set role = new_role where id = member_id;
  if not found then
    perform private.refuse('not_found', 'There is no such member.');
  end if;
end $$;

-- Blocks do not hide anyone from the staff's own list.
create view private.members_for_staff as
  select id, coalesce(withheld_name, display_name) as display_name, folded_name, role,
    coalesce(premium_until > (select private.now()), false) as premium,
    suspended_at is not null as suspended, created_at
  from public.profiles where (select private.is_moderator()) and deletion_requested_at is null;
grant select on private.members_for_staff to authenticated;

create function private.name_for_staff(member_id uuid) returns text
language sql stable security definer set search_path = '' as $$
  select coalesce(withheld_name, display_name) from public.profiles where id = member_id and private.is_moderator()
$$;


create table public.staff_actions (
  id bigint generated always as identity primary key,
  actor_id uuid references public.profiles on delete set null,
  -- The endpoint, such as "PUT /admin/members/:id/role", and the id in its path.
  action text not null,
  target text,
  -- The choice that was made, such as "removed" or "mod".
  outcome text,
  created_at timestamptz not null default private.now()
);
create index on public.staff_actions (actor_id);

call private.declare_member_data('public.staff_actions', 'actor_id = $1 or target = $1::text');
grant select on public.staff_actions to authenticated;
create policy read on public.staff_actions for select to authenticated using ((select private.is_moderator()));

create function private.log_staff_action(action text, target text, outcome text) returns void
language sql security definer set search_path = '' as $$
  insert into public.staff_actions (actor_id, action, target, outcome) values (auth.uid(), action, target, outcome)
$$;

-- pg-boss makes its tables when a worker first starts.
create function private.failed_jobs() returns table (id uuid, name text, failed_at timestamptz, error text)
language plpgsql stable security definer set search_path = '' as $$
begin
  if private.is_admin() and to_regclass('pgboss.job') is not null then
    return query execute $query$
      select id, name, completed_on, left(coalesce(output ->> 'message', output #>> '{value,message}', ''), 300)
      from pgboss.job where state = 'failed' order by completed_on desc limit 100
    $query$;
  end if;
end $$;

create function private.retry_failed_job(job_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  if exists (select from private.failed_jobs() where id = job_id) then
    execute $query$
      with failed as (delete from pgboss.job where id = $1 and state = 'failed' returning name, data)
      select private.enqueue(name, coalesce(data, '{}')) from failed
    $query$ using job_id;
  end if;
end $$;

create table public.data_exports (
  member_id uuid primary key default auth.uid() references public.profiles on delete cascade,
  id uuid not null unique,
  -- Both are set once the archive is stored.
  bytes bigint,
  expires_at timestamptz,
  failure text check (failure in ('storage_full', 'internal')),
  requested_at timestamptz not null default private.now()
);

call private.declare_member_data('public.data_exports', 'member_id = $1');
grant select on public.data_exports to authenticated;
create policy read on public.data_exports for select to authenticated using (member_id = (select auth.uid()));

-- These rights hold for a suspended member too, so they go past the guard on writers.
create function private.request_export(export_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.data_exports as known (id) values (export_id)
  on conflict (member_id) do update
    set id = excluded.id, bytes = null, expires_at = null, failure = null, requested_at = excluded.requested_at
    where known.id <> excluded.id and (known.bytes is not null or known.failure is not null);
  if found then
    perform private.enqueue('data-rights.export', jsonb_build_object('exportId', export_id));
  end if;
end $$;

create function private.request_deletion() returns void
language plpgsql security definer set search_path = '' as $$
begin
  -- The lock of set_role(): two admins who leave at once must not both find the other.
  perform pg_advisory_xact_lock(hashtext('roles'));
  if private.is_admin()
    and not exists (select from public.profiles where role = 'admin' and id <> auth.uid() and private.is_staff(id)) then
    perform private.refuse('last_admin', 'Make another member an admin first.');
  end if;
  update public.profiles set deletion_requested_at = private.now() where id = auth.uid() and deletion_requested_at is null;
end $$;

create function private.withdraw_deletion(grace interval) returns void
language plpgsql security definer set search_path = '' as $$
begin
  update public.profiles set deletion_requested_at = null
  where id = auth.uid() and (deletion_requested_at is null or deletion_requested_at + grace > private.now());
  if not found then
    perform private.refuse('too_late', 'The time to withdraw the deletion has passed.');
  end if;
end $$;

-- What is left to erase outside the database for a purged member. The row goes with its last step.
create table private.erasures (
  member_id uuid primary key,
  steps text[] not null,
  created_at timestamptz not null default private.now()
);
call private.declare_shared_data('private.erasures');

create procedure private.purge_member(member_id uuid, steps text[])
language plpgsql set search_path = '' as $$
declare entry private.data_catalogue;
begin
  -- A hosted project's Auth refers to a user from these without a foreign key.
  if to_regclass('auth.audit_log_entries') is not null then
    delete from auth.audit_log_entries where strpos(payload::text, member_id::text) > 0;
    delete from auth.refresh_tokens where user_id::text = member_id::text;
    delete from auth.flow_state where user_id::text = member_id::text;
  end if;
  delete from auth.users where id = member_id;
  -- The cascade has taken most rows and kept some without their author. This takes the rest.
  for entry in select * from private.data_catalogue where member_rows is not null loop
    execute format('delete from %s where %s', entry.table_name, entry.member_rows) using member_id;
  end loop;
  insert into private.erasures values (member_id, steps);
end $$;
revoke execute on procedure private.purge_member from public;

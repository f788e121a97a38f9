-- The writes that came with a `change-id`, so that none is made twice.
create table private.made_changes (
  member_id uuid not null references public.profiles on delete cascade,
  id text not null check (length(id) <= 100),
  created_at timestamptz not null default private.now(),
  primary key (member_id, id)
);
create index on private.made_changes (member_id, created_at);

call private.declare_member_data('private.made_changes', 'member_id = $1');

-- Whether the id is new. A repeat that arrives while the first is at work waits for its outcome.
create function private.note_change(change_id text) returns boolean
language plpgsql security definer set search_path = '' as $$
begin
  delete from private.made_changes where member_id = auth.uid() and created_at < private.now() - interval '90 days';
  insert into private.made_changes (member_id, id) values (auth.uid(), change_id) on conflict do nothing;
  return found;
end $$;
